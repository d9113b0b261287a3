import {QueryClient} from '@tanstack/react-query';
import {createStore} from 'jotai/vanilla';
import {createLocalDatabase, type LocalDatabase} from '@/db/createLocalDatabase';
import type {AtomStore, Device} from '@/types/Device';
import {ApiGateway} from '@/utils/ApiGateway/ApiGateway';
import {Bookmarks} from '@/utils/Bookmarks/Bookmarks';
import {ChangeQueue} from '@/utils/ChangeQueue/ChangeQueue';
import {Courier} from '@/utils/Courier/Courier';
import {FavouriteShelf} from '@/utils/FavouriteShelf/FavouriteShelf';
import {Gatekeeper} from '@/utils/Gatekeeper/Gatekeeper';
import {History} from '@/utils/History/History';
import {Logbook} from '@/utils/Logbook/Logbook';
import {Membership} from '@/utils/Membership/Membership';
import {Outbox} from '@/utils/Outbox/Outbox';
import {PhotoVault} from '@/utils/PhotoVault/PhotoVault';
import {releaseUnusedPhotos} from '@/utils/PhotoVault/utils/releaseUnusedPhotos';
import {TrackShelf} from '@/utils/TrackShelf/TrackShelf';

export type DataServices = {
  store: AtomStore;
  db: LocalDatabase;
  api: ApiGateway;
  queryClient: QueryClient;
  membership: Membership;
  history: History;
  logbook: Logbook;
  outbox: Outbox;
  photos: PhotoVault;
  bookmarks: Bookmarks;
  favourites: FavouriteShelf;
  /** The database is open, and the member and the queue are known. */
  ready: Promise<void>;
  /** Sends and fetches now, and resolves when that has succeeded or failed. */
  sync: () => Promise<void>;
  /** Begins to sync by itself. A launch in the background for location fixes never does. */
  start: () => void;
  stop: () => void;
};

/** Wires up the services that keep a member's data, for any device. */
export function createDataServices(device: Device): DataServices {
  const store = createStore();
  const db = createLocalDatabase(device.openDatabase);
  // A failed read shows its error with Retry at once, online or not.
  const queryClient = new QueryClient({defaultOptions: {queries: {retry: false, networkMode: 'always'}, mutations: {networkMode: 'always'}}});
  const gatekeeper = new Gatekeeper(db, store, device.secrets);
  const api = new ApiGateway(device, gatekeeper);
  const queue = new ChangeQueue(db, store, gatekeeper.memberIdAtom);
  const tracks = new TrackShelf(db);
  const photos = new PhotoVault(db, device, gatekeeper);
  const outbox = new Outbox(queue, new Courier(api, tracks, device.photoFiles), gatekeeper, fetchDelivered);
  const history = new History({db, store, api, gatekeeper, queue, tracks});
  const bookmarks = new Bookmarks(db, gatekeeper);
  const membership = new Membership({store, api, gatekeeper, queue, outbox, photos, bookmarks});
  const chores = [outbox.sending, history.fetching, membership.fetching];
  const ready = queue.load().then(() => gatekeeper.load());
  let unsubscribes: (() => void)[] = [];
  photos.addHolder(() => outbox.heldPhotos());

  function fetchDelivered(): void {
    const delivered = store.get(queue.currentAtom).filter(({isDelivered}) => isDelivered);
    for (const isAccount of new Set(delivered.map(({change}) => change.kind === 'editAccount'))) {
      void (isAccount ? membership : history).fetching.run();
    }
  }

  async function sync(): Promise<void> {
    await Promise.all(chores.map((chore) => chore.run()));
    await Promise.all(chores.map((chore) => chore.idle()));
  }

  function start(): void {
    if (unsubscribes.length > 0) return;
    unsubscribes = [
      store.sub(gatekeeper.memberIdAtom, () => queryClient.clear()),
      store.sub(gatekeeper.tokenAtom, sync),
      device.watchForChances(sync),
      releaseUnusedPhotos({store, history, membership, tracks, photos}),
    ];
    void sync();
    // What cannot be removed now is tried again at the next launch.
    photos.sweep().catch(() => undefined);
  }

  function stop(): void {
    for (const unsubscribe of unsubscribes) unsubscribe();
    for (const chore of chores) chore.stop();
    queryClient.clear();
  }

  const logbook = new Logbook(outbox, tracks, gatekeeper);
  const favourites = new FavouriteShelf({gatekeeper, bookmarks, queryClient});
  return {store, db, api, queryClient, membership, history, logbook, outbox, photos, bookmarks, favourites, ready, sync, start, stop};
}
