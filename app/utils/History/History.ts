import {NO_RECORDS, type HistoryRecords, type HistorySnapshot} from '@journal/core/history/historyView';
import {layOverPending} from '@journal/core/history/layOverPending';
import {atom, type Atom} from 'jotai/vanilla';
import type {LocalDatabase} from '@/db/createLocalDatabase';
import {getEntry} from '@/openapi-client/sdk.gen';
import type {AtomStore} from '@/types/Device';
import type {ApiGateway} from '@/utils/ApiGateway/ApiGateway';
import type {ChangeQueue, QueuedChange} from '@/utils/ChangeQueue/ChangeQueue';
import {Chore} from '@/utils/Chore/Chore';
import type {Gatekeeper} from '@/utils/Gatekeeper/Gatekeeper';
import type {Track, TrackShelf} from '@/utils/TrackShelf/TrackShelf';
import {fetchHistory} from './utils/fetchHistory';
import {HistoryCache} from './utils/HistoryCache';

type Status = 'loading' | 'ready' | 'failed';

/** Until `isComplete`, the records are only those in the queue. */
export type HistoryView = HistoryRecords & {isComplete: boolean; status: Status};

type Loaded = {cache: HistoryCache; snapshot: HistorySnapshot | null; status: Status};

type Dependencies = {db: LocalDatabase; store: AtomStore; api: ApiGateway; gatekeeper: Gatekeeper; queue: ChangeQueue; tracks: TrackShelf};

/** The current member's whole history: the last complete one from the server, with the queue laid over it. */
export class History {
  private readonly loadedAtom = atom<Loaded | null>(null);

  readonly viewAtom: Atom<HistoryView>;
  readonly fetching = new Chore(() => this.update());

  constructor(private readonly deps: Dependencies) {
    let shown: HistoryView = {...NO_RECORDS, isComplete: false, status: 'loading'};
    this.viewAtom = atom((get) => {
      const loaded = get(this.loadedAtom);
      const {snapshot = null, status = 'loading'} = loaded?.cache.memberId === get(deps.gatekeeper.memberIdAtom) ? loaded : {};
      const view = {...layOverPending(snapshot ?? NO_RECORDS, get(deps.queue.currentAtom), shown), isComplete: snapshot !== null, status};
      const isSame = (Object.keys(view) as (keyof HistoryView)[]).every((key) => view[key] === shown[key]);
      return shown = isSame ? shown : view;
    });
  }

  get view(): HistoryView {
    return this.deps.store.get(this.viewAtom);
  }

  /** Fetches what has changed. A failure shows in `status`, and is retried. */
  refresh(): Promise<void> {
    const loaded = this.deps.store.get(this.loadedAtom);
    if (loaded?.status === 'failed') this.deps.store.set(this.loadedAtom, {...loaded, status: 'loading'});
    return this.fetching.run();
  }

  /** The points and tags of one of the member's entries; kept for use offline. */
  async trackOf(entryId: string): Promise<Track> {
    const {api, gatekeeper, tracks} = this.deps;
    const memberId = gatekeeper.requireMemberId();
    const kept = await tracks.read(memberId, entryId);
    if (kept) return kept;
    const {data: entry} = await getEntry({...api.using((await gatekeeper.pass())?.token ?? null), path: {id: entryId}});
    const track = 'points' in entry ? {points: entry.points, tags: entry.tags} : {points: [], tags: []};
    // A full disk should not keep the entry from being shown.
    await tracks.put(memberId, entryId, track).catch(() => undefined);
    return track;
  }

  private async update(): Promise<void> {
    const {api, gatekeeper, queue, store} = this.deps;
    const loaded = await this.load();
    const pass = await gatekeeper.pass();
    if (!loaded || pass?.memberId !== loaded.cache.memberId) return;
    // Only what was delivered before the fetch began is sure to be in its answer.
    const delivered = queue.of(pass.memberId).filter(({isDelivered, change}) => isDelivered && change.kind !== 'editAccount');
    const {snapshot, deletedIds} = await fetchHistory(api.using(pass.token), loaded.snapshot).catch((error: unknown) => {
      // After a 401 the member signs in again, and that is the retry.
      if (store.get(gatekeeper.tokenAtom) === pass.token) store.set(this.loadedAtom, {...loaded, status: 'failed'});
      throw error;
    });
    store.set(this.loadedAtom, {...loaded, snapshot, status: 'ready'});
    await loaded.cache.write(snapshot);
    await this.dropTracks(pass.memberId, deletedIds, delivered);
    await queue.settle(delivered);
  }

  private async load(): Promise<Loaded | null> {
    const {db, gatekeeper: {memberId}, store} = this.deps;
    if (store.get(this.loadedAtom)?.cache.memberId !== memberId) {
      const cache = memberId ? new HistoryCache(db, memberId) : null;
      // An unreadable cache is replaced from the server.
      const snapshot = await cache?.read().catch(() => null) ?? null;
      store.set(this.loadedAtom, cache && {cache, snapshot, status: snapshot ? 'ready' : 'loading'});
    }
    return store.get(this.loadedAtom);
  }

  private dropTracks(memberId: string, deletedIds: string[], delivered: QueuedChange[]): Promise<void> {
    const deletedHere = delivered.filter(({change}) => change.kind === 'deleteEntry').map(({targetId}) => targetId);
    const unsent = new Set(this.deps.queue.of(memberId).filter(({isDelivered}) => !isDelivered).map(({targetId}) => targetId));
    return this.deps.tracks.drop(memberId, [...deletedIds, ...deletedHere].filter((id) => !unsent.has(id)));
  }
}
