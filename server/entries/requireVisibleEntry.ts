import {and, eq, or} from 'drizzle-orm';
import type {Database} from '../db/database';
import {entries} from '../db/schema/entries';
import {notFound} from '../http/refusals';

type Visibility = Pick<typeof entries.$inferSelect, 'ownerId' | 'isPublic'>;

/** Another member's private entry is refused just like one that does not exist. A lock keeps the entry until the commit. */
export async function requireVisibleEntry(tx: Database, readerId: string, id: string, lock?: 'key share'): Promise<Visibility> {
  const query = tx.select({ownerId: entries.ownerId, isPublic: entries.isPublic})
    .from(entries).where(and(eq(entries.id, id), or(eq(entries.ownerId, readerId), eq(entries.isPublic, true))));
  const [entry] = await (lock ? query.for(lock) : query);
  if (!entry) throw notFound('entry');
  return entry;
}
