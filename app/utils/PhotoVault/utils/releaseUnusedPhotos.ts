import type {HistoryEntry} from '@journal/core/history/historyView';
import {differenceOf} from '@journal/core/history/keepIdentity';
import {photoUrlsOf} from '@journal/core/media/photoUrlsOf';
import {atom} from 'jotai/vanilla';
import type {AtomStore} from '@/types/Device';
import type {History} from '@/utils/History/History';
import type {Membership} from '@/utils/Membership/Membership';
import type {PhotoVault} from '@/utils/PhotoVault/PhotoVault';
import type {TrackShelf} from '@/utils/TrackShelf/TrackShelf';

type Dependencies = {store: AtomStore; history: History; membership: Membership; tracks: TrackShelf; photos: PhotoVault};

function goneFrom(before: HistoryEntry[], now: HistoryEntry[]): HistoryEntry[] {
  if (before === now || before.length === 0) return [];
  const {removed, added} = differenceOf(before, now, (a, b) => a.id === b.id);
  const left = new Set(added.map(({id}) => id));
  return removed.filter(({id}) => !left.has(id));
}

/** Removes the copies of a deleted entry's photos and of a replaced profile photo, on whichever device that was done. */
export function releaseUnusedPhotos({store, history, membership, tracks, photos}: Dependencies): () => void {
  const shownAtom = atom((get) => ({account: get(membership.accountAtom), entries: get(history.viewAtom).entries}));
  let shown = store.get(shownAtom);

  async function release(before: typeof shown, now: typeof shown): Promise<void> {
    if (!before.account || before.account.id !== now.account?.id) return;
    const {id: memberId, photoUrl} = before.account;
    // All the reads are queued at once, ahead of History dropping the tracks.
    const urls = await Promise.all(goneFrom(before.entries, now.entries).map(async (entry) =>
      photoUrlsOf(entry, (await tracks.read(memberId, entry.id))?.tags)));
    if (photoUrl && photoUrl !== now.account.photoUrl) urls.push([photoUrl]);
    if (urls.length > 0) await photos.release(urls.flat());
  }

  // What cannot be removed now is left to the sweep.
  return store.sub(shownAtom, () => void release(shown, shown = store.get(shownAtom)).catch(() => undefined));
}
