import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {type EntryEdit, type Tag, tagSchema} from '@journal/core/entries/entrySchemas';
import {type GymSet, gymSetSchema} from '@journal/core/gym/gymSchemas';
import {LIMITS} from '@journal/core/limits';
import type {Fix} from '@journal/core/tracking/fixRules';
import {extendPath} from '@journal/core/tracking/livePath';
import {
  finishSession, markAlive, pauseIfDead, pauseSession, resumeSession, type Session, type SessionType, startSession,
} from '@journal/core/tracking/session';
import {takeFixes} from '@journal/core/tracking/takeFixes';
import {type Atom, atom} from 'jotai/vanilla';
import type {LocalDatabase, LocalTransaction} from '@/db/createLocalDatabase';
import {oneAtATime} from '@/db/oneAtATime';
import type {AtomStore} from '@/types/Device';
import type {Alongside} from '@/utils/ChangeQueue/ChangeQueue';
import type {Logbook} from '@/utils/Logbook/Logbook';
import type {LiveSession} from './types/LiveSession';
import {entryOf} from './utils/entryOf';
import * as queries from './utils/sessionQueries';

type RecorderNeeds = {
  store: AtomStore;
  db: LocalDatabase;
  memberIdAtom: Atom<string | null>;
  logbook: Pick<Logbook, 'saveEntry'>;
  newId: () => string;
};

const checkRoom = (count: number, limit: number, nouns: string): void => {
  if (count >= limit) throw new Error(`An entry can have at most ${limit} ${nouns}.`);
};

/** The member's one open session. Calls take turns, and each is in SQLite before it shows. */
export class Recorder {
  readonly sessionAtom = atom<LiveSession | null>(null);
  private readonly queue = oneAtATime();
  /** The last call in the queue, if it is a batch that has not begun: new fixes join it, so slow storage builds no backlog. */
  private waiting: {fixes: Fix[]; stored: Promise<void>} | null = null;
  private memberId: string | null = null;
  /** The session was read from SQLite, and nothing has shown yet whether it was still recording. */
  private isInherited = false;
  private unstored: Fix[] = [];
  private lastSavedId: string | null = null;

  constructor(private readonly needs: RecorderNeeds) {}

  /** Shows the current member's session. Another member's is paused and kept for their return. */
  followMember(): Promise<void> {
    return this.inTurn(async () => {
      const memberId = this.needs.store.get(this.needs.memberIdAtom);
      if (memberId === this.memberId) return;
      const left = this.session && this.afterRelaunch(this.session);
      this.publish(null);
      this.memberId = memberId;
      this.unstored = [];
      this.isInherited = true;
      // If this fails, the session is found dead at its member's return, and paused then.
      if (left) await this.needs.db.transaction((tx) => queries.updateSession(tx, {...left, ...pauseSession(left, Date.now())})).catch(console.warn);
      if (memberId) this.publish(await queries.readSession(this.needs.db, memberId));
    });
  }

  start(type: SessionType): Promise<void> {
    return this.inTurn(async () => {
      const open = this.session;
      if (open && open.type !== type) throw new Error(`Finish your ${ENTRY_KINDS[open.type].noun} first.`);
      if (open) return;
      const session = startSession(this.needs.newId(), type, Date.now());
      await this.needs.db.transaction((tx) => this.insert(tx, session));
      this.isInherited = false;
      this.publish(queries.emptyLiveSession(session));
    });
  }

  /** Called while the app is in front, since standing still brings no fixes. */
  keepAlive = (): Promise<void> => this.change(markAlive);
  pause = (): Promise<void> => this.change(pauseSession);
  resume = (): Promise<void> => this.change((session, now) => ({...resumeSession(session, now), signal: 'waiting'}));
  finish = (): Promise<void> => this.change(finishSession);
  /** Keeps the summary's draft. It is checked on saving. */
  annotate = (draft: EntryEdit): Promise<void> => this.change(() => draft);

  async addTag(input: Omit<Tag, 'id'>): Promise<void> {
    const tag = tagSchema.parse({...input, id: this.needs.newId()});
    return this.change(({tags}) => {
      checkRoom(tags.length, LIMITS.tagsPerEntry, 'tags');
      return {tags: [...tags, tag]};
    }, (tx, sessionId) => queries.insertTag(tx, sessionId, tag));
  }

  async addSet(input: GymSet): Promise<void> {
    const set = {...gymSetSchema.parse(input), id: this.needs.newId()};
    return this.change((session, now) => {
      checkRoom(session.sets.length, LIMITS.setsPerEntry, 'sets');
      return {...resumeSession(session, now), sets: [...session.sets, set]};
    }, (tx, sessionId) => queries.insertSet(tx, sessionId, set));
  }

  async correctSet(id: string, input: GymSet): Promise<void> {
    const set = {...gymSetSchema.parse(input), id};
    return this.change(({sets}) => ({sets: sets.map((old) => old.id === id ? set : old)}), (tx) => queries.updateSet(tx, set));
  }

  removeSet(id: string): Promise<void> {
    return this.change(({sets}) => ({sets: sets.filter((set) => set.id !== id)}), (tx) => queries.deleteSet(tx, id));
  }

  /** Never rejects: fixes that could not be stored go in with the next batch. */
  record(fixes: Fix[]): Promise<void> {
    const batch: NonNullable<typeof this.waiting> = this.waiting ??= {fixes: [], stored: this.queue(async () => {
      if (this.waiting === batch) this.waiting = null;
      if (!this.session || this.session.type === 'gym') return;
      this.unstored = this.unstored.concat(batch.fixes);
      await this.storeFixes().catch(() => this.publish({...this.open(), signal: 'unstored'}));
    })};
    batch.fixes = batch.fixes.concat(fixes);
    return batch.stored;
  }

  /** Resolves with the entry's id. One transaction adds the entry and removes the session. */
  save({routeImageUrl, ...draft}: EntryEdit & {routeImageUrl?: string} = {}): Promise<string> {
    return this.inTurn(async () => {
      if (!this.session && this.lastSavedId) return this.lastSavedId;
      await this.storeFixes();
      const session = {...this.afterRelaunch(this.open()), ...draft};
      await this.handOver(session, null, routeImageUrl);
      return this.lastSavedId = session.id;
    });
  }

  discard(): Promise<void> {
    return this.inTurn(async () => {
      const id = this.session?.id;
      if (id) await this.needs.db.transaction((tx) => queries.deleteSession(tx, id));
      this.unstored = [];
      this.publish(null);
    });
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    this.waiting = null;
    return this.queue(task);
  }

  get session(): LiveSession | null {
    return this.needs.store.get(this.sessionAtom);
  }

  private open(): LiveSession {
    if (!this.session) throw new Error('Nothing is being recorded.');
    return this.session;
  }

  private publish(session: LiveSession | null): void {
    this.needs.store.set(this.sessionAtom, session);
  }

  private afterRelaunch(session: LiveSession): LiveSession {
    return this.isInherited ? {...session, ...pauseIfDead(session, Date.now())} : session;
  }

  private async insert(tx: LocalTransaction, session: Session): Promise<void> {
    if (!this.memberId) throw new Error('Sign in to record.');
    await queries.insertSession(tx, this.memberId, session);
  }

  private async commit(session: LiveSession, write?: Alongside): Promise<void> {
    await this.needs.db.transaction(async (tx) => {
      await write?.(tx);
      await queries.updateSession(tx, session);
    });
    this.isInherited = false;
    this.publish(session);
  }

  private change(
    edit: (session: LiveSession, now: number) => Partial<LiveSession>,
    write?: (tx: LocalTransaction, sessionId: string) => Promise<void>,
  ): Promise<void> {
    const now = Date.now();
    return this.inTurn(async () => {
      // A late tap or tick after Save changes nothing, but a tag or set must never vanish without a word.
      if (!this.session && !write) return;
      await this.storeFixes();
      const found = this.afterRelaunch(this.open());
      const session = {...found, ...markAlive(found, now)};
      await this.commit({...session, ...edit(session, now)}, write && ((tx) => write(tx, session.id)));
    });
  }

  private async storeFixes(): Promise<void> {
    const [first] = this.unstored;
    if (!first) return;
    const before = this.open();
    // The system woke the app with fixes, so the outing goes on. A gap before them counts as a pause.
    const going = this.isInherited && before.state === 'running' ? resumeSession(pauseIfDead(before, first.t), first.t) : before;
    const {session, points, signal = before.signal, overflow} = takeFixes(markAlive(going, Date.now()), this.unstored);
    const firstSeq = session.pointCount - points.length;
    const replacesLast = firstSeq < before.pointCount;
    const path = extendPath(replacesLast ? before.path.slice(0, -1) : before.path, points);
    await this.commit({...before, ...session, distanceM: session.meter.distanceM, path, signal}, async (tx) => {
      if (replacesLast) await queries.deletePointsFrom(tx, session.id, firstSeq);
      await queries.insertPoints(tx, session.id, firstSeq, points);
    });
    this.unstored = session.state === 'running' ? overflow : [];
    if (!this.unstored[0]) return;
    // The entry is full: it is saved, and the outing goes on in a new one.
    const {t} = this.unstored[0];
    await this.handOver({...this.open(), state: 'finishing', aliveAt: t}, startSession(this.needs.newId(), session.type, t));
    await this.storeFixes();
  }

  private async handOver(session: LiveSession, next: Session | null, routeImageUrl?: string): Promise<void> {
    const {db, logbook} = this.needs;
    await logbook.saveEntry(entryOf(session, await queries.readPoints(db, session.id), routeImageUrl), async (tx) => {
      await queries.deleteSession(tx, session.id);
      if (next) await this.insert(tx, next);
    });
    this.publish(next && queries.emptyLiveSession(next));
  }
}
