import {FEED_PAGE_SIZE, type FeedCandidate, type FeedPlace, type FeedProgress} from '@journal/core/people/takeFeedPage';
import {type SQL, sql} from 'drizzle-orm';
import type {Database} from '../db/database';

// One more than a page tells whether another page follows.
const DEPTH = sql.raw(String(FEED_PAGE_SIZE + 1));
const BEFORE_ALL: FeedPlace = {startedMs: Number.MAX_SAFE_INTEGER, id: '00000000-0000-0000-0000-000000000000'};

/**
 * The entries that the next page can be made of. `authorIds` selects one column. It costs an index probe for each author
 * and a short scan for the few who can be on the page, however many entries they have and however deep the page is.
 */
export async function readUnserved(tx: Database, authorIds: SQL, progress?: FeedProgress): Promise<FeedCandidate[]> {
  const {reached = BEFORE_ALL, heldBack} = progress ?? {};
  const servedTo = (field: keyof FeedPlace, type: SQL): SQL =>
    sql`case when author.id = ${heldBack?.ownerId ?? null} then ${heldBack?.[field] ?? null}::${type} else ${reached[field]}::${type} end`;
  const newestOfAuthor = (limit: SQL): SQL => sql`lateral (
    select started_at, id from entries
    where owner_id = author.id and is_public and (started_at, id) < (${servedTo('startedMs', sql`bigint`)}, ${servedTo('id', sql`uuid`)})
    order by started_at desc, id desc limit ${limit}
  ) entry`;

  const [found] = await tx.select({rows: sql<[number, string, string][] | null>`json_agg(json_build_array(entry.started_at, entry.id, author.id))`})
    .from(sql`(
      select author.id from (${authorIds}) author(id), ${newestOfAuthor(sql`1`)} order by entry.started_at desc, entry.id desc limit ${DEPTH}
    ) author, ${newestOfAuthor(DEPTH)}`);
  return (found!.rows ?? []).map(([startedMs, id, ownerId]) => ({startedMs, id, ownerId}));
}
