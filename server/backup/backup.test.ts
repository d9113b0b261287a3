import {randomBytes, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {MASCOT} from '@journal/core/people/mascot';
import {sql} from 'drizzle-orm';
import {afterAll, describe, expect, onTestFinished, test, vi} from 'vitest';
import {queryRows} from '../db/database';
import {members} from '../db/schema/members';
import {schemaVersions} from '../db/schemaVersions';
import {preparePeople} from '../people/preparePeople';
import {expectReleasedData} from '../testing/firstRelease';
import {callerAt, picturesIn, pointsOf, walkOf} from '../testing/fixtures';
import {furnish} from '../testing/furnish';
import {rowsByTable} from '../testing/rowsByTable';
import {serverForTests} from '../testing/serverForTests';
import {startTestServer} from '../testing/startTestServer';
import {seedEntries} from '../testing/testApi';
import {readArchive, writeArchive} from './archive';
import {checkBackup} from './checkBackup';
import {restoreBackup} from './restoreBackup';
import {writeBackup} from './writeBackup';

/** Format 1, of storedBy0.1.0.json. Never make it again: every later release must read this very file. */
const FIRST_BACKUP = 'server/testing/backupOf0.1.0.tar.gz';

const folder = await mkdtemp(join(tmpdir(), 'journal-backups-'));
afterAll(() => rm(folder, {recursive: true}));
const newPath = () => join(folder, `${randomUUID()}.tar.gz`);

const source = await serverForTests();
const [member, friend] = [await source.join(), await source.join()];
await furnish(member);
const walk = walkOf({isPublic: true, note: 'O\'Neil\'s "loop" \\ 🐕\n\u202eשלום'});
const longWalks = Array.from({length: 45}, () => walkOf({points: pointsOf(3000)}));
await seedEntries(source.url, member, [walk, ...longWalks]);
await member.call('DELETE', `/entries/${randomUUID()}`);
await friend.call('PUT', `/follows/${member.id}`);
await friend.call('PUT', `/entries/${walk.id}/reaction`, {kind: 'bone'});
const backup = newPath();
await writeBackup(source, backup);

/** Like a server that has been started but never used. */
async function emptyInstall() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  return server;
}

const restore = async (stores, path) => restoreBackup(stores, await checkBackup(path));
const namesOf = async (db, query) => (await queryRows(db, sql.raw(query))).map((row) => Object.values(row).join(' ')).sort();

/** Every row, constraint, index and member's photo, found without the code under test. */
async function contentsOf({db, mediaDir}) {
  // The one column that a restore is meant to change.
  await db.update(members).set({restoreId: null});
  const contents = {
    ...await rowsByTable(db),
    constraints: await namesOf(db, "select conname, pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace"),
    indexes: await namesOf(db, "select indexdef from pg_indexes where schemaname = 'public'"),
  };
  for (const name of await picturesIn(mediaDir)) if (!name.startsWith(MASCOT.id)) contents[name] = await readFile(join(mediaDir, name), 'hex');
  return contents;
}

/** A copy of the backup with a right checksum, in which `change` may give a file another name or content. */
async function alter(change) {
  const path = newPath();
  await writeArchive(path, async (add) => {
    for await (const file of readArchive(backup)) {
      const {name, content} = {...file, ...change(file.name, file.content.toString())};
      await add(name, content);
    }
  });
  return path;
}

describe('the schema', () => {
  test('is recorded table for table, with its migrations in order of time', async () => {
    const versions = schemaVersions();
    expect(versions.at(-1).tables.sort()).toEqual(Object.keys(await rowsByTable(source.db)));
    expect(versions.toSorted((a, b) => a.madeAt - b.madeAt)).toEqual(versions);
  });

  test('has nothing that a restore would first have to be taught', async () => {
    expect(await namesOf(source.db, `
      select relname from pg_class where relnamespace = 'public'::regnamespace and relkind not in ('r', 'i')
      union select proname from pg_proc where pronamespace = 'public'::regnamespace
      union select typname from pg_type where typnamespace = 'public'::regnamespace and typtype in ('e', 'd')
      union select column_name from information_schema.columns where table_schema = 'public' and is_generated = 'ALWAYS'`)).toEqual([]);
  });
});

test('a restore gives back every row and photo, and a second one is refused', async () => {
  const target = await emptyInstall();
  await restore(target, backup);
  const restored = await contentsOf(target);
  expect(restored).toEqual(await contentsOf(source));
  expect([restored.follows, restored.reactions, restored.favourites].map(({length}) => length)).toEqual([1, 1, 1]);
  await expect(restore(target, FIRST_BACKUP)).rejects.toThrow('This install already has members');
  expect(await contentsOf(target)).toEqual(restored);
});

test('a backup states its format, and holds a long table in parts', async () => {
  const files = [];
  for await (const file of readArchive(backup)) files.push(file);
  expect(JSON.parse(files[0].content)).toMatchObject({format: 'activity-tracking-social-backup', version: 1, schema: schemaVersions().at(-1).name});
  expect(files.filter(({name}) => name.startsWith('tables/tracks/')).length).toBeGreaterThan(2);
});

test("a backup of 0.1.0's schema is migrated as it is restored", async () => {
  const target = await emptyInstall();
  const {constraints, indexes} = await contentsOf(target);
  await restore(target, FIRST_BACKUP);
  await preparePeople(target);
  await expectReleasedData(target.url);
  expect(await contentsOf(target)).toMatchObject({constraints, indexes});
});

test('a file that is cut short, damaged, foreign or too new is refused before anything is touched', async () => {
  const bytes = await readFile(backup);
  const flip = (at) => bytes.map((byte, index) => index === at ? byte ^ 1 : byte);
  const cuts = [0, 100, bytes.length >> 1, bytes.length - 1].map((length) => bytes.subarray(0, length));
  for (const damaged of [...cuts, flip(40), flip(bytes.length >> 1), flip(bytes.length - 6), gzipSync('a letter'), gzipSync('')]) {
    const path = newPath();
    await writeFile(path, damaged);
    await expect(checkBackup(path)).rejects.toThrow(`${path} is damaged or is not a backup`);
  }
  await expect(checkBackup(await alter((name) => ({name: name.replace('media/', 'media/../')})))).rejects.toThrow('an unknown file');
  await expect(checkBackup(await alter((name) => ({name: name.replace('/tags/', '/others/')})))).rejects.toThrow('an unknown file');
  for (const newer of [{version: 2}, {schema: '9999_later'}]) {
    const path = await alter((name, text) => name === 'manifest.json' && {content: JSON.stringify({...JSON.parse(text), ...newer})});
    await expect(checkBackup(path)).rejects.toThrow('was made by a newer release');
  }
  await expect(checkBackup(folder)).rejects.toThrow(`There is no file ${folder}`);
});

test('a restore that fails at its end leaves the install as it was, with the photos that it already had', async () => {
  const target = await emptyInstall();
  const [fileId] = await source.files.list(member.id);
  await target.files.write(member.id, await source.files.read(member.id, fileId), fileId);
  const before = await contentsOf(target);
  const orphaned = await alter((name) => name.startsWith('tables/exercises/') && {content: '[]'});
  await expect(restore(target, orphaned)).rejects.toThrow(/foreign key.*Nothing was restored/);
  expect(await contentsOf(target)).toEqual(before);
});

test('a backup never replaces a file, and one that fails leaves none', async () => {
  await expect(writeBackup(source, backup)).rejects.toThrow('already exists');
  await expect(writeBackup(source, join(folder, 'absent', 'backup'))).rejects.toThrow('does not exist');
  const before = await readdir(folder);
  vi.spyOn(source.files, 'readIfPresent').mockRejectedValueOnce(new Error('The disk failed'));
  await expect(writeBackup(source, newPath())).rejects.toThrow('The disk failed');
  expect(await readdir(folder)).toEqual(before);
});

test.runIf(existsSync('/dev/full'))('a full disk fails the backup, not the process', async () => {
  await expect(writeArchive('/dev/full', (add) => add('noise', randomBytes(4_000_000)))).rejects.toThrow('no space left');
});

test('entries that come and go during a backup are whole or absent, photos included', async () => {
  const busy = await source.join();
  const [going, coming] = [walkOf(), walkOf()];
  const save = async (entry) => busy.call('POST', '/entries', {...entry, routeImageUrl: (await busy.upload()).body.url});
  await save(going);
  const [goingFile] = await source.files.list(busy.id);
  vi.spyOn(source.files, 'readIfPresent').mockImplementation(async (ownerId, fileId) => {
    const jpeg = await source.files.read(ownerId, fileId);
    if (fileId === goingFile) await busy.call('DELETE', `/entries/${going.id}`).then(() => save(coming));
    return jpeg;
  });
  const path = newPath();
  expect(await writeBackup(source, path)).toEqual([]);

  const target = await emptyInstall();
  await restore(target, path);
  expect((await callerAt(target.url, busy.token)('GET', '/routes')).body.items).toMatchObject([{id: coming.id}]);
  expect(await contentsOf(target)).toEqual(await contentsOf(source));
});
