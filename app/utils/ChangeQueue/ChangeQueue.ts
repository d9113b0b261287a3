import type {Change, PendingChange} from '@journal/core/history/pendingChange';
import {keepList} from '@journal/core/history/keepIdentity';
import {remainderOf} from '@journal/core/history/queueRules';
import {and, eq, isNotNull} from 'drizzle-orm';
import {atom, type Atom} from 'jotai/vanilla';
import type {LocalDatabase, LocalTransaction} from '@/db/createLocalDatabase';
import {isAmong} from '@/db/isAmong';
import {oneAtATime} from '@/db/oneAtATime';
import {pendingChanges} from '@/db/schema/outbox';
import type {AtomStore} from '@/types/Device';

export type QueuedChange = PendingChange & {memberId: string};

/** More writes that commit with a change to the queue, or not at all. */
export type Alongside = (tx: LocalTransaction) => Promise<unknown>;

/** The stored queue of every member on this device. Memory follows SQLite, and only after a commit. */
export class ChangeQueue {
  private readonly allAtom = atom<QueuedChange[]>([]);
  private readonly inTurn = oneAtATime();

  /** The current member's changes, oldest first. */
  readonly currentAtom: Atom<QueuedChange[]>;

  constructor(private readonly db: LocalDatabase, private readonly store: AtomStore, memberIdAtom: Atom<string | null>) {
    let shown: QueuedChange[] = [];
    this.currentAtom = atom((get) => {
      const memberId = get(memberIdAtom);
      return shown = keepList(shown, get(this.allAtom).filter((queued) => queued.memberId === memberId));
    });
  }

  get all(): QueuedChange[] {
    return this.store.get(this.allAtom);
  }

  of(memberId: string): QueuedChange[] {
    return this.all.filter((queued) => queued.memberId === memberId);
  }

  load(): Promise<void> {
    return this.replace(() => this.db.select().from(pendingChanges).orderBy(pendingChanges.seq));
  }

  add(memberId: string, targetId: string, change: Change, alongside?: Alongside): Promise<void> {
    return this.replace(() => this.db.transaction(async (tx) => {
      const queue: QueuedChange[] = [];
      for (const earlier of this.all) {
        const isRelated = earlier.memberId === memberId && earlier.targetId === targetId && !earlier.isDelivered;
        const remainder = isRelated ? remainderOf(earlier.change, change) : earlier.change;
        if (remainder === earlier.change) {
          queue.push(earlier);
        } else if (remainder) {
          await tx.update(pendingChanges).set({change: remainder}).where(eq(pendingChanges.seq, earlier.seq));
          queue.push({...earlier, change: remainder});
        } else {
          await tx.delete(pendingChanges).where(eq(pendingChanges.seq, earlier.seq));
        }
      }
      const {seq} = await tx.insert(pendingChanges).values({memberId, targetId, change}).returning({seq: pendingChanges.seq}).get();
      await alongside?.(tx);
      return [...queue, {seq, memberId, targetId, change, refusal: null, isDelivered: false}];
    }));
  }

  mark(seq: number, outcome: Partial<Pick<PendingChange, 'change' | 'refusal' | 'isDelivered'>>): Promise<void> {
    return this.replace(async () => {
      await this.db.update(pendingChanges).set(outcome).where(eq(pendingChanges.seq, seq));
      return this.all.map((queued) => queued.seq === seq ? {...queued, ...outcome} : queued);
    });
  }

  clearRefusals(memberId: string): Promise<void> {
    return this.replace(async () => {
      await this.db.update(pendingChanges).set({refusal: null})
        .where(and(eq(pendingChanges.memberId, memberId), isNotNull(pendingChanges.refusal)));
      return this.all.map((queued) => queued.memberId === memberId && queued.refusal !== null ? {...queued, refusal: null} : queued);
    });
  }

  /** Drops delivered changes, once the cache shows them without the queue's help. */
  settle(delivered: QueuedChange[]): Promise<void> {
    const seqs = new Set(delivered.map(({seq}) => seq));
    if (seqs.size === 0) return Promise.resolve();
    return this.replace(async () => {
      await this.db.delete(pendingChanges).where(isAmong(pendingChanges.seq, [...seqs]));
      return this.all.filter(({seq}) => !seqs.has(seq));
    });
  }

  private replace(write: () => Promise<QueuedChange[]>): Promise<void> {
    return this.inTurn(async () => this.store.set(this.allAtom, await write()));
  }
}
