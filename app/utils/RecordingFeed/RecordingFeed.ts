import type {Fix} from '@journal/core/tracking/fixRules';
import {atom} from 'jotai/vanilla';
import {oneAtATime} from '@/db/oneAtATime';
import type {AtomStore} from '@/types/Device';
import type {LocationDevice} from '@/utils/Locator/types/LocationDevice';
import type {Recorder} from '@/utils/Recorder/Recorder';

/** Runs the device's location updates for exactly as long as a session needs them, and hands them to the recorder. */
export class RecordingFeed {
  /** The device refused to start its updates. */
  readonly hasFailedAtom = atom(false);
  private readonly inTurn = oneAtATime();
  /** Updates run through pauses, since Android cannot start them in the background. They restart on Resume, for a prompt fix. */
  private readonly demandAtom = atom((get) => {
    const session = get(this.recorder.sessionAtom);
    return session && session.type !== 'gym' && session.state !== 'finishing' ? `${session.id} ${session.segment}` : null;
  });

  constructor(
    private readonly store: AtomStore,
    private readonly recorder: Recorder,
    private readonly device: LocationDevice,
    private readonly ready: Promise<unknown>,
  ) {
    device.onUpdates((fixes) => this.deliver(fixes));
    store.sub(this.demandAtom, () => void this.align());
  }

  /** A task that is still registered may have stopped delivering, so updates are always started afresh. */
  align(): Promise<void> {
    return this.inTurn(async () => {
      await this.ready;
      const aligned = this.store.get(this.demandAtom) ? this.device.startUpdates() : this.device.stopUpdates();
      this.store.set(this.hasFailedAtom, await aligned.then(() => false, () => true));
    });
  }

  private async deliver(fixes: Fix[]): Promise<void> {
    await this.ready;
    this.store.set(this.hasFailedAtom, false);
    await this.recorder.record(fixes);
    if (!this.store.get(this.demandAtom)) await this.align();
  }
}
