import type {Byline} from '@journal/core/people/peopleSchemas';
import {eq, inArray} from 'drizzle-orm';
import type {Database} from '../db/database';
import {entries} from '../db/schema/entries';
import {members} from '../db/schema/members';
import {tallyReactions} from '../reactions/reactionQueries';
import {AUTHOR_COLUMNS} from './peopleQueries';

/** The current name and photo of each entry's author, and its reactions, by entry id. */
export async function readBylines(tx: Database, readerId: string, entryIds: string[]): Promise<Map<string, Byline>> {
  const rows = await tx.select({entryId: entries.id, author: AUTHOR_COLUMNS})
    .from(entries).innerJoin(members, eq(members.id, entries.ownerId)).where(inArray(entries.id, entryIds));
  const reactionsOf = await tallyReactions(tx, readerId, entryIds);
  return new Map(rows.map(({entryId, author}) => [entryId, {ownerId: author.id, author, reactions: reactionsOf(entryId)}]));
}
