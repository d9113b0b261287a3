import {MASCOT} from '@journal/core/people/mascot';
import {ne, sql} from 'drizzle-orm';
import type {Stores} from '../context';
import type {Database} from '../db/database';
import {members} from '../db/schema/members';
import {type SchemaVersion, schemaVersionOf, schemaVersions} from '../db/schemaVersions';
import {loggable} from '../http/replyWithError';
import type {MediaFiles} from '../media/MediaFiles';
import {StartupError} from '../StartupError';
import {readArchive} from './archive';
import {type PhotoFile, photoOfName, tableOfName} from './backupFormat';
import type {CheckedBackup} from './checkBackup';
import {photosInUse} from './photosInUse';
import {loadRows, withoutForeignKeys} from './tableRows';

async function dropEmptyTables(tx: Database): Promise<void> {
  // Nobody signs up between the count and the drop.
  await tx.execute(sql`lock table ${members}`);
  if (await tx.$count(members, ne(members.id, MASCOT.id)) > 0) {
    throw new StartupError('This install already has members, and a restore never overwrites them. Name an empty DATA_DIR or DATABASE_URL.');
  }
  const {tables} = await schemaVersionOf(tx);
  await tx.execute(sql`drop table ${sql.join(tables.map(sql.identifier), sql`, `)}`);
}

async function migrateThrough(tx: Database, versions: SchemaVersion[]): Promise<void> {
  for (const statement of versions.flatMap(({statements}) => statements)) await tx.execute(sql.raw(statement));
}

async function unpack({db, files}: Stores, path: string, written: PhotoFile[]): Promise<void> {
  for await (const {name, content} of readArchive(path)) {
    const [table, photo] = [tableOfName(name), photoOfName(name)];
    if (table) await loadRows(db, table, content.toString());
    // On a move to PostgreSQL the photos are in place already, and the embedded install must keep them if this fails.
    if (!photo || (await files.readIfPresent(photo.ownerId, photo.fileId))?.equals(content)) continue;
    written.push(photo);
    await files.write(photo.ownerId, content, photo.fileId);
  }
}

/** The tables are built as they were when the backup was made, filled, and then migrated like any other install's. */
async function rebuild(stores: Stores, {path, schema}: CheckedBackup, written: PhotoFile[]): Promise<void> {
  const {db} = stores;
  const versions = schemaVersions();
  const index = versions.findIndex(({name}) => name === schema);
  await migrateThrough(db, versions.slice(0, index + 1));
  await withoutForeignKeys(db, versions[index]!.tables, () => unpack(stores, path, written));
  await migrateThrough(db, versions.slice(index + 1));
  await db.update(members).set({restoreId: sql`gen_random_uuid()`});
}

async function removePhotos(files: MediaFiles, photos: PhotoFile[]): Promise<void> {
  for (const {ownerId, fileId} of photos) await files.remove(ownerId, [fileId]);
}

/** Fills a migrated install that has no members, in one transaction. */
export const restoreBackup = ({db, files}: Stores, backup: CheckedBackup): Promise<void> => db.transaction(async (tx) => {
  await dropEmptyTables(tx);
  const written: PhotoFile[] = [];
  await rebuild({db: tx, files}, backup, written).catch(async (error: unknown) => {
    await removePhotos(files, written);
    throw new StartupError(`Could not restore ${backup.path}: ${loggable(error).reason}. Nothing was restored.`);
  });
  // A backup also holds the photos that were deleted while it was being made.
  const inUse = new Set((await photosInUse(tx)).map(({fileId}) => fileId));
  await removePhotos(files, written.filter(({fileId}) => !inUse.has(fileId)));
});
