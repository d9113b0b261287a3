import {type Background, backgroundOf} from '@journal/core/members/newcomer';
import {atom, type Atom} from 'jotai/vanilla';
import type {DataServices} from '@/utils/createDataServices';
import type {Recorder} from '@/utils/Recorder/Recorder';

/** 'checking' lasts until it is known whether the member is new. */
export type Area = 'guest' | 'checking' | 'onboarding' | 'member';

type Dependencies = Pick<DataServices, 'store' | 'membership' | 'history'> & {recorder: Recorder};

/** Decides which part of the app is shown. Only a member with an empty journal and no recording is new. */
export class Doorway {
  readonly areaAtom: Atom<Area>;
  private readonly backgroundAtom: Atom<Background | null>;
  /** Once let in, a member stays in for this launch, whatever is learnt later. */
  private readonly letInAtom = atom<string | null>(null);

  constructor(private readonly deps: Dependencies) {
    const {store, membership, history, recorder} = deps;
    this.backgroundAtom = atom((get) => {
      const account = get(membership.accountAtom);
      return !account || account.onboardingDone ? null : backgroundOf(get(history.viewAtom), get(recorder.sessionAtom) !== null);
    });
    this.areaAtom = atom((get) => {
      if (get(membership.stateAtom) !== 'signedIn') return 'guest';
      const background = get(this.letInAtom) === get(membership.memberIdAtom) ? null : get(this.backgroundAtom);
      if (background === 'loading') return 'checking';
      return background === 'blank' ? 'onboarding' : 'member';
    });
    // What cannot be stored now is worked out again at the next launch.
    store.sub(this.backgroundAtom, () => void this.review().catch(console.warn));
  }

  private async review(): Promise<void> {
    const {store, membership, recorder} = this.deps;
    // Just after a sign-in, the open session may still be someone else's.
    await recorder.followMember();
    const background = store.get(this.backgroundAtom);
    if (background === null || background === 'loading' || background === 'blank') return;
    store.set(this.letInAtom, membership.memberId);
    if (background === 'hasEntries') await membership.edit({onboardingDone: true, tourDone: true});
  }
}
