import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import type {Stores} from './context';
import type {OpenDatabase} from './db/database';
import {openEmbedded} from './db/openEmbedded';
import {openPostgres} from './db/openPostgres';
import {MediaFiles} from './media/MediaFiles';
import type {Settings} from './settings';
import {StartupError} from './StartupError';

export type OpenStores = Stores & OpenDatabase;

/** The migrated database and the media folder. */
export async function openStores({DATA_DIR, DATABASE_URL}: Settings): Promise<OpenStores> {
  const mediaDir = join(DATA_DIR, 'media');
  await mkdir(mediaDir, {recursive: true, mode: 0o700}).catch((error: Error) => {
    throw new StartupError(`Could not create DATA_DIR: ${error.message}`);
  });
  return {...await (DATABASE_URL ? openPostgres(DATABASE_URL) : openEmbedded(DATA_DIR)), files: new MediaFiles(mediaDir)};
}
