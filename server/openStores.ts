import {existsSync} from 'node:fs';
import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import type {Stores} from './context';
import type {OpenDatabase, OpenOptions} from './db/database';
import {clusterFolderOf, openEmbedded} from './db/openEmbedded';
import {openPostgres} from './db/openPostgres';
import {schemaVersionOf} from './db/schemaVersions';
import {MediaFiles} from './media/MediaFiles';
import type {Settings} from './settings';
import {StartupError} from './StartupError';

export type OpenStores = Stores & OpenDatabase;

const mediaDirOf = (dataDir: string): string => join(dataDir, 'media');

async function open({DATA_DIR, DATABASE_URL}: Settings, options?: OpenOptions): Promise<OpenStores> {
  const database = await (DATABASE_URL ? openPostgres(DATABASE_URL, options) : openEmbedded(DATA_DIR, options));
  return {...database, files: new MediaFiles(mediaDirOf(DATA_DIR))};
}

/** The migrated database and the media folder, both made if they are new. */
export async function openStores(settings: Settings): Promise<OpenStores> {
  await mkdir(mediaDirOf(settings.DATA_DIR), {recursive: true, mode: 0o700}).catch((error: Error) => {
    throw new StartupError(`Could not create DATA_DIR: ${error.message}`);
  });
  return open(settings);
}

/** For an operator's command: nothing is made or migrated, so it is safe before an update and with a mistyped setting. */
export async function openExistingStores(settings: Settings): Promise<OpenStores> {
  if (!settings.DATABASE_URL && !existsSync(clusterFolderOf(settings.DATA_DIR))) {
    throw new StartupError(`There is no database in ${settings.DATA_DIR}. Give this command the server's DATA_DIR or DATABASE_URL.`);
  }
  const stores = await open(settings, {migrates: false});
  await schemaVersionOf(stores.db).catch((error: Error) => stores.close().then(() => Promise.reject(error)));
  return stores;
}
