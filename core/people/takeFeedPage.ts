export const FEED_PAGE_SIZE = 20;
const MOST_IN_A_ROW = 3;

/** An entry's place in a feed, which runs from the latest start to the earliest and breaks ties by id. */
export type FeedPlace = {startedMs: number; id: string};

export type FeedCandidate = FeedPlace & {ownerId: string};

/**
 * What has been served: every entry down to `reached`, except that the entries of one author, who was held back,
 * are served only down to `heldBack`. Others overtake only the author of the newest unserved entry, so there is never a second.
 */
export type FeedProgress = {reached: FeedPlace; heldBack?: FeedCandidate};

const newestFirst = (a: FeedPlace, b: FeedPlace): number => b.startedMs - a.startedMs || (a.id < b.id ? 1 : -1);

/**
 * Takes the newest unserved entry, unless its author has just had three in a row and another author has any left.
 * `unserved` must hold the first FEED_PAGE_SIZE + 1 entries of each of the first FEED_PAGE_SIZE + 1 authors, where there are so many.
 */
export function takeFeedPage(unserved: readonly FeedCandidate[], before?: FeedProgress): {page: FeedCandidate[]; next?: FeedProgress} {
  const waiting = [...unserved].sort(newestFirst);
  const page: FeedCandidate[] = [];
  let progress = before;
  while (waiting[0] && page.length < FEED_PAGE_SIZE) {
    const {ownerId} = waiting[0];
    const run = page.slice(-MOST_IN_A_ROW).filter((served) => served.ownerId === ownerId);
    const overtaker = run.length === MOST_IN_A_ROW ? waiting.findIndex((entry) => entry.ownerId !== ownerId) : -1;
    const entry = waiting.splice(Math.max(0, overtaker), 1)[0]!;
    if (overtaker > 0) progress = {reached: entry, heldBack: page[page.length - 1]};
    else if (progress && newestFirst(entry, progress.reached) < 0) progress = {reached: progress.reached, heldBack: entry};
    else progress = {reached: entry};
    page.push(entry);
  }
  return {page, next: waiting.length ? progress : undefined};
}
