import type {FeedPage} from '@journal/core/people/peopleSchemas';
import {takeFeedPage} from '@journal/core/people/takeFeedPage';
import {trimSummary} from '@journal/core/people/trimEntry';
import {inArray, type SQL, sql} from 'drizzle-orm';
import {memberExists} from '../accounts/accountQueries';
import {type Database, SNAPSHOT} from '../db/database';
import {entries} from '../db/schema/entries';
import {follows} from '../db/schema/people';
import {readSummaries} from '../entries/readSummaries';
import {notFound} from '../http/refusals';
import {readBylines} from '../people/readBylines';
import {decodeCursor, encodeCursor} from './feedCursor';
import {readUnserved} from './readUnserved';

/** The public entries of some authors. */
type EntryList = {id: string; authorIds: SQL};

function readPage(db: Database, readerId: string, list: EntryList, cursor?: string): Promise<FeedPage> {
  const progress = cursor ? decodeCursor(list.id, cursor) : undefined;
  return db.transaction(async (tx) => {
    const {page, next} = takeFeedPage(await readUnserved(tx, list.authorIds, progress), progress);
    const ids = page.map(({id}) => id);
    const summaries = new Map((await readSummaries(tx, inArray(entries.id, ids))).map((summary) => [summary.id, summary]));
    const bylines = await readBylines(tx, readerId, ids);
    return {
      items: ids.map((id) => ({...trimSummary(summaries.get(id)!), ...bylines.get(id)!})),
      nextCursor: next ? encodeCursor(list.id, next) : null,
    };
  }, SNAPSHOT);
}

export function readFeed(db: Database, readerId: string, cursor?: string): Promise<FeedPage> {
  const authorIds = sql`select ${follows.followeeId} from ${follows} where ${follows.followerId} = ${readerId}`;
  return readPage(db, readerId, {id: `feed ${readerId}`, authorIds}, cursor);
}

/** Members get their own trimmed too, so their profile shows them what others see. */
export async function readPublicEntries(db: Database, readerId: string, authorId: string, cursor?: string): Promise<FeedPage> {
  if (!await memberExists(db, authorId)) throw notFound('member');
  return readPage(db, readerId, {id: `profile ${authorId}`, authorIds: sql`select ${authorId}::uuid`}, cursor);
}
