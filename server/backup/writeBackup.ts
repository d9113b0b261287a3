import {existsSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {dirname} from 'node:path';
import type {Stores} from '../context';
import {SNAPSHOT} from '../db/database';
import {schemaVersionOf} from '../db/schemaVersions';
import {StartupError} from '../StartupError';
import {syncToDisk} from '../syncToDisk';
import {type AddFile, writeArchive} from './archive';
import {FORMAT, FORMAT_VERSION, type Manifest, MANIFEST_NAME, nameOfPhoto, nameOfRows, type PhotoFile} from './backupFormat';
import {photosInUse} from './photosInUse';
import {dumpRows} from './tableRows';

/** Adds the photos that are not yet in `added`, and returns those that have no file. */
async function addPhotos({db, files}: Stores, add: AddFile, added: Set<string>): Promise<PhotoFile[]> {
  const missing: PhotoFile[] = [];
  for (const photo of await photosInUse(db)) {
    if (added.has(photo.fileId)) continue;
    const jpeg = await files.readIfPresent(photo.ownerId, photo.fileId);
    if (jpeg) await add(nameOfPhoto(photo), jpeg).then(() => added.add(photo.fileId));
    else missing.push(photo);
  }
  return missing;
}

async function addEverything({db, files}: Stores, add: AddFile): Promise<PhotoFile[]> {
  const schema = await schemaVersionOf(db);
  const manifest: Manifest = {format: FORMAT, version: FORMAT_VERSION, schema: schema.name, createdAt: new Date().toISOString()};
  await add(MANIFEST_NAME, `${JSON.stringify(manifest, null, 2)}\n`);
  // A snapshot keeps rows but not files. So photos go in before it is taken, and after it only the few that came meanwhile.
  const added = new Set<string>();
  await addPhotos({db, files}, add, added);
  return db.transaction(async (tx) => {
    const missing = await addPhotos({db: tx, files}, add, added);
    for (const table of schema.tables) {
      let part = 0;
      for await (const rows of dumpRows(tx, table)) await add(nameOfRows(table, ++part), rows);
    }
    return missing;
  }, SNAPSHOT);
}

/** Every table as of one moment, with the photos. `path` appears only when whole. Returns the photos that had no file. */
export async function writeBackup(stores: Stores, path: string): Promise<PhotoFile[]> {
  if (existsSync(path)) throw new StartupError(`${path} already exists. Choose another name for the backup.`);
  if (!existsSync(dirname(path))) throw new StartupError(`The folder ${dirname(path)} does not exist.`);
  const draft = `${path}.${process.pid}.partial`;
  let missing: PhotoFile[] = [];
  try {
    await writeArchive(draft, async (add) => {
      missing = await addEverything(stores, add);
    });
    await rename(draft, path);
  } finally {
    await rm(draft, {force: true});
  }
  await syncToDisk(dirname(path));
  return missing;
}
