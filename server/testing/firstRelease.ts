import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {drizzle} from 'drizzle-orm/node-postgres';
import * as postgresMigrator from 'drizzle-orm/node-postgres/migrator';
import {expect} from 'vitest';
import {loadRows} from '../backup/tableRows';
import {MIGRATIONS_DIR} from '../paths';
import {blankImage, callerAt} from './fixtures';

/** Every row that release 0.1.0 stored for one member, and what it answered them. */
export const {member, tables, replies} = JSON.parse(await readFile(new URL('./storedBy0.1.0.json', import.meta.url), 'utf8'));

export async function storeAsReleased(db, {migrate}) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'journal-migrations-'));
  await cp(MIGRATIONS_DIR, migrationsFolder, {recursive: true});
  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({...journal, entries: journal.entries.slice(0, 1)}));
  await migrate(db, {migrationsFolder});
  await rm(migrationsFolder, {recursive: true});
  for (const [name, rows] of Object.entries(tables)) await loadRows(db, name, JSON.stringify(rows));
}

export async function storeAsReleasedOnPostgres(url: string) {
  const released = drizzle(url);
  await storeAsReleased(released, postgresMigrator).finally(() => released.$client.end());
}

export async function storeReleasedPhotos(files) {
  for (const stored of tables.media) await files.write(member.id, await blankImage().jpeg().toBuffer(), stored.file_id);
}

/** The member is still signed in, and gets every reply and photo that they got. */
export async function expectReleasedData(serverUrl: string) {
  const call = callerAt(serverUrl, member.token);
  const {'/achievements': achievements, ...ordered} = replies;
  for (const [path, {version, ...reply}] of Object.entries(ordered)) expect((await call('GET', path)).body, path).toMatchObject(reply);
  expect(new Set((await call('GET', '/achievements')).body.items)).toEqual(new Set(achievements.items));
  for (const {id} of tables.media) expect((await call('GET', `/media/${id}`)).status).toBe(200);
}
