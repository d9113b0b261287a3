import type {SyncState} from '@journal/core/history/historyView';
import {isSameValue, keepValue} from '@journal/core/history/keepIdentity';
import {accountWithPending, syncStateAfter} from '@journal/core/history/layOverPending';
import {
  accountEditSchema, signInSchema, signUpSchema, type Account, type AccountEdit, type Credentials,
} from '@journal/core/members/memberSchemas';
import {atom, type Atom} from 'jotai/vanilla';
import {deleteAccount, getAccount, memberExists, register, signIn, signOut} from '@/openapi-client/sdk.gen';
import type {AtomStore} from '@/types/Device';
import type {ApiGateway} from '@/utils/ApiGateway/ApiGateway';
import {parseEdit, parseInput} from '@/utils/ApiGateway/parseInput';
import type {Bookmarks} from '@/utils/Bookmarks/Bookmarks';
import type {ChangeQueue} from '@/utils/ChangeQueue/ChangeQueue';
import {Chore} from '@/utils/Chore/Chore';
import type {Gatekeeper, SignInState} from '@/utils/Gatekeeper/Gatekeeper';
import type {Outbox} from '@/utils/Outbox/Outbox';
import type {PhotoVault} from '@/utils/PhotoVault/PhotoVault';

type Dependencies = {
  store: AtomStore;
  api: ApiGateway;
  gatekeeper: Gatekeeper;
  queue: ChangeQueue;
  outbox: Outbox;
  photos: PhotoVault;
  bookmarks: Bookmarks;
};

/** Set from just before the call that deletes the account until it is known whether that went through. */
const DELETION_IN_DOUBT = 'deletionInDoubt';

/** Signing in and out, and the member's account. */
export class Membership {
  /** With the edits that are still in the queue. It stays after a 401. */
  readonly accountAtom: Atom<Account | null>;
  readonly accountSyncAtom: Atom<SyncState | undefined>;
  readonly memberIdAtom: Atom<string | null>;
  readonly tokenAtom: Atom<string | null>;
  readonly stateAtom: Atom<SignInState>;
  readonly fetching = new Chore(() => this.update());
  private isDeleting = false;

  constructor(private readonly deps: Dependencies) {
    const {gatekeeper, queue} = deps;
    let shown: Account | null = null;
    this.accountAtom = atom((get) => {
      const account = get(gatekeeper.accountAtom);
      return shown = keepValue(shown, account && accountWithPending(account, get(queue.currentAtom)));
    });
    this.accountSyncAtom = atom((get) =>
      get(queue.currentAtom).filter(({change}) => change.kind === 'editAccount').reduce(syncStateAfter, undefined));
    this.memberIdAtom = gatekeeper.memberIdAtom;
    this.tokenAtom = gatekeeper.tokenAtom;
    this.stateAtom = gatekeeper.stateAtom;
  }

  get memberId(): string | null {
    return this.deps.gatekeeper.memberId;
  }

  get account(): Account | null {
    return this.deps.store.get(this.accountAtom);
  }

  async register(credentials: Credentials): Promise<void> {
    const {data} = await register({...this.deps.api.using(null), body: parseInput(signUpSchema, credentials)});
    await this.adopt(data);
  }

  async signIn(credentials: Credentials): Promise<void> {
    const {data} = await signIn({...this.deps.api.using(null), body: parseInput(signInSchema, credentials)});
    await this.adopt(data);
  }

  /** Takes up a session, however it was obtained. */
  adopt({token, user}: {token: string; user: Account}): Promise<void> {
    return this.deps.gatekeeper.admit(user, token);
  }

  /** Works offline. Pending changes stay on the device for this member's next sign-in. */
  async signOut(): Promise<void> {
    const {api, gatekeeper} = this.deps;
    const pass = await gatekeeper.pass();
    if (gatekeeper.memberId) await gatekeeper.dismiss(gatekeeper.memberId, {wipe: false});
    if (pass) signOut(api.using(pass.token)).catch(() => undefined);
  }

  /** Deletes the account on the server, and then all that this device holds of it. */
  async deleteAccount(): Promise<void> {
    const {gatekeeper} = this.deps;
    const memberId = gatekeeper.requireMemberId();
    this.isDeleting = true;
    try {
      await this.askForDeletion().finally(() => this.isDeleting = false);
      await this.wipe(memberId);
    } catch (error) {
      // It wipes the device if only the reply was lost.
      await this.fetching.run();
      if (gatekeeper.memberId === memberId) throw error;
    }
  }

  async edit(edit: AccountEdit): Promise<void> {
    await this.deps.outbox.add(this.deps.gatekeeper.requireMemberId(), {kind: 'editAccount', edit: parseEdit(accountEditSchema, edit)});
  }

  private async askForDeletion(): Promise<void> {
    const {api, bookmarks, gatekeeper} = this.deps;
    await bookmarks.write(DELETION_IN_DOUBT, true);
    await deleteAccount(api.using((await gatekeeper.pass())?.token ?? null));
  }

  /** A dead token proves nothing, as a password reset kills it too. */
  private async wipeIfDeleted(memberId: string): Promise<void> {
    const {data} = await memberExists({...this.deps.api.using(null), path: {id: memberId}});
    if (!data.exists) await this.wipe(memberId);
  }

  private async wipe(memberId: string): Promise<void> {
    const {gatekeeper, photos, queue} = this.deps;
    await photos.removeAllOf(memberId);
    await gatekeeper.dismiss(memberId, {wipe: true});
    await queue.load();
  }

  private async update(): Promise<void> {
    const {api, bookmarks, gatekeeper, queue, store} = this.deps;
    const {memberId} = gatekeeper;
    const isInDoubt = await bookmarks.read<boolean>(DELETION_IN_DOUBT) && !this.isDeleting && memberId === gatekeeper.memberId;
    if (memberId && isInDoubt && store.get(this.stateAtom) === 'expired') return this.wipeIfDeleted(memberId);
    const pass = await gatekeeper.pass();
    if (!pass) return;
    const delivered = queue.of(pass.memberId).filter(({isDelivered, change}) => isDelivered && change.kind === 'editAccount');
    const {data: account} = await getAccount(api.using(pass.token));
    if (isInDoubt && !this.isDeleting) await bookmarks.write(DELETION_IN_DOUBT, false);
    if (!isSameValue(account, store.get(gatekeeper.accountAtom))) await gatekeeper.updateAccount(account);
    await queue.settle(delivered);
  }
}
