import {openDatabaseAsync, type SQLiteDatabase} from 'expo-sqlite';

/** Safari's name for it is the second. */
const FILES_IN_USE = /NoModificationAllowedError|InvalidStateError/;
const TRIES_KEY = 'databaseTries';
const MOST_TRIES = 20;
const PAUSE_MS = 500;

/**
 * A page that was left in the middle of a write has a worker that outlives it for a moment, and keeps the files.
 * expo-sqlite cannot try twice in one page, so this one is loaded again.
 */
function reloadIfInUse(error: Error): Promise<never> {
  const tries = Number(sessionStorage.getItem(TRIES_KEY)) + 1;
  if (!FILES_IN_USE.test(error.message) || tries >= MOST_TRIES) throw error;
  return new Promise(() => setTimeout(() => {
    sessionStorage.setItem(TRIES_KEY, String(tries));
    location.reload();
  }, PAUSE_MS));
}

export async function openDatabase(name: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(name).catch(reloadIfInUse).finally(() => sessionStorage.removeItem(TRIES_KEY));
  // A browser reads each page with a call of its own. This affects only a new database.
  await database.execAsync('pragma page_size = 32768');
  return database;
}
