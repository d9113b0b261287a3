import {resolve} from 'node:path';
import {nameOfPhoto} from '../backup/backupFormat';
import {checkBackup} from '../backup/checkBackup';
import {restoreBackup} from '../backup/restoreBackup';
import {writeBackup} from '../backup/writeBackup';
import {openExistingStores, openStores} from '../openStores';
import type {Settings} from '../settings';
import {StartupError} from '../StartupError';

export async function backUp(settings: Settings, file: string): Promise<void> {
  const path = resolve(file);
  const stores = await openExistingStores(settings);
  const missing = await writeBackup(stores, path).finally(stores.close);
  if (missing[0]) {
    throw new StartupError(`Wrote ${path}, but ${missing.length} of its photos had no file, such as ${nameOfPhoto(missing[0])}. `
      + `Is ${settings.DATA_DIR} the server's DATA_DIR?`);
  }
  console.log(`Wrote ${path}`);
}

export async function restore(settings: Settings, file: string): Promise<void> {
  const backup = await checkBackup(resolve(file));
  const stores = await openStores(settings);
  await restoreBackup(stores, backup).then(stores.tidy).finally(stores.close);
  console.log(`Restored the backup made at ${backup.createdAt}.`);
}
