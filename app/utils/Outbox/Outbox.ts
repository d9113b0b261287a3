import type {Change} from '@journal/core/history/pendingChange';
import {nextToSend} from '@journal/core/history/queueRules';
import {atom, type Atom} from 'jotai/vanilla';
import {RequestFailure} from '@/utils/ApiGateway/RequestFailure';
import type {Alongside, ChangeQueue, QueuedChange} from '@/utils/ChangeQueue/ChangeQueue';
import {Chore} from '@/utils/Chore/Chore';
import type {Courier} from '@/utils/Courier/Courier';
import type {Gatekeeper} from '@/utils/Gatekeeper/Gatekeeper';

/** Takes the member's changes, and sends them one by one whenever it can. */
export class Outbox {
  private readonly failures = new Map<number, number>();

  readonly sending = new Chore(() => this.sendAll());

  /** How many entries, routes and settings have changes that are only on this device. */
  readonly pendingCountAtom: Atom<number>;

  constructor(
    private readonly queue: ChangeQueue,
    private readonly courier: Courier,
    private readonly gatekeeper: Gatekeeper,
    /** Called after each round of sending, delivered or not. */
    private readonly afterSending: () => void,
  ) {
    this.pendingCountAtom = atom((get) =>
      new Set(get(queue.currentAtom).filter(({isDelivered}) => !isDelivered).map(({targetId}) => targetId)).size);
  }

  /** Resolves once the change is in SQLite. */
  async add(targetId: string, change: Change, alongside?: Alongside): Promise<void> {
    await this.queue.add(this.gatekeeper.requireMemberId(), targetId, change, alongside).catch((cause: unknown) => {
      throw new Error("Couldn't save on this device. Free some space and try again.", {cause});
    });
    void this.sending.run();
  }

  /** For a tap: also tries again what the server refused. */
  async retry(): Promise<void> {
    await this.queue.clearRefusals(this.gatekeeper.requireMemberId());
    await this.sending.run();
  }

  async heldPhotos(): Promise<string[]> {
    const urls: string[] = [];
    for (const queued of this.queue.all) if (!queued.isDelivered) urls.push(...await this.courier.photosOf(queued));
    return urls;
  }

  private async sendAll(): Promise<void> {
    try {
      for (;;) {
        const pass = await this.gatekeeper.pass();
        const next = pass && nextToSend(this.queue.of(pass.memberId), this.failures);
        if (!next) return;
        await this.send(next, pass.token);
      }
    } finally {
      this.afterSending();
    }
  }

  private async send(queued: QueuedChange, token: string): Promise<void> {
    const {seq} = queued;
    try {
      await this.queue.mark(seq, {change: await this.courier.deliver(queued, token), isDelivered: true});
    } catch (error) {
      if (!(error instanceof RequestFailure && error.isRefusal)) {
        this.failures.set(seq, (this.failures.get(seq) ?? 0) + 1);
        throw error;
      }
      await this.queue.mark(seq, {refusal: error.message});
    }
    this.failures.delete(seq);
    this.courier.forgetUploads();
  }
}
