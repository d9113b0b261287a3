import {completeEntry} from '@journal/core/entries/completeEntry';
import type {EntryEdit, EntrySummary, FullEntry, NewEntry} from '@journal/core/entries/entrySchemas';
import type {SharedEntry} from '@journal/core/people/peopleSchemas';
import {trimEntry} from '@journal/core/people/trimEntry';
import {and, eq, type SQL} from 'drizzle-orm';
import {withMemberLocked} from '../accounts/withMemberLocked';
import type {Stores} from '../context';
import {type Database, SNAPSHOT} from '../db/database';
import {entries, tags, tracks} from '../db/schema/entries';
import {mediaUses} from '../db/schema/media';
import {buryRecord, isNewRecord, nextRevision} from '../history/revisions';
import {notFound} from '../http/refusals';
import {dropUnusedMedia} from '../media/mediaQueries';
import {readBylines} from '../people/readBylines';
import {insertEntries} from './insertEntries';
import {readSummaries} from './readSummaries';
import {requireVisibleEntry} from './requireVisibleEntry';

const ENTRY = {table: entries, noun: 'entry'};

const ownEntry = (memberId: string, id: string): SQL | undefined => and(eq(entries.id, id), eq(entries.ownerId, memberId));

async function readSummary(tx: Database, memberId: string, id: string): Promise<EntrySummary> {
  const [summary] = await readSummaries(tx, ownEntry(memberId, id));
  if (!summary) throw notFound(ENTRY.noun);
  return summary;
}

export function saveEntry(db: Database, memberId: string, entry: NewEntry): Promise<EntrySummary> {
  const {full} = completeEntry(entry);
  return withMemberLocked(db, memberId, async (tx, member) => {
    if (await isNewRecord(tx, member, ENTRY, entry.id)) await insertEntries(tx, member, [full]);
    return readSummary(tx, memberId, entry.id);
  });
}

async function readFullEntry(tx: Database, ownerId: string, id: string): Promise<FullEntry> {
  const summary = await readSummary(tx, ownerId, id);
  if (!('line' in summary)) return summary;
  const [track] = await tx.select({points: tracks.points}).from(tracks).where(eq(tracks.entryId, id));
  const tagRows = await tx.select().from(tags).where(eq(tags.entryId, id)).orderBy(tags.order);
  return {
    ...summary,
    points: track!.points,
    tags: tagRows.map((tag) => ({id: tag.id, lat: tag.lat, lng: tag.lng, label: tag.label, photoUrl: tag.photoUrl ?? undefined})),
  };
}

export const readEntry = (db: Database, readerId: string, id: string): Promise<FullEntry | SharedEntry> => db.transaction(async (tx) => {
  const {ownerId} = await requireVisibleEntry(tx, readerId, id);
  const entry = await readFullEntry(tx, ownerId, id);
  return ownerId === readerId ? entry : {...trimEntry(entry), ...(await readBylines(tx, readerId, [id])).get(id)!};
}, SNAPSHOT);

export const editEntry = (db: Database, memberId: string, id: string, edit: EntryEdit): Promise<EntrySummary> =>
  withMemberLocked(db, memberId, async (tx, member) => {
    await tx.update(entries).set({...edit, revision: await nextRevision(tx, member)}).where(ownEntry(memberId, id));
    return readSummary(tx, memberId, id);
  });

export async function deleteEntry({db, files}: Stores, memberId: string, id: string): Promise<void> {
  const unusedFiles = await withMemberLocked(db, memberId, async (tx, member) => {
    const uses = await tx.select({mediaId: mediaUses.mediaId}).from(mediaUses).where(eq(mediaUses.entryId, id));
    await buryRecord(tx, member, ENTRY, id);
    return dropUnusedMedia(tx, uses.map(({mediaId}) => mediaId));
  });
  await files.remove(memberId, unusedFiles);
}
