import {cp, mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {PGlite} from '@electric-sql/pglite';
import {metresBetween} from '@journal/core/geo/metresBetween';
import {decodeLine} from '@journal/core/lines/decodeLine';
import {MASCOT} from '@journal/core/people/mascot';
import {sql} from 'drizzle-orm';
import * as postgresDriver from 'drizzle-orm/node-postgres';
import * as postgresMigrator from 'drizzle-orm/node-postgres/migrator';
import * as embeddedDriver from 'drizzle-orm/pglite';
import * as embeddedMigrator from 'drizzle-orm/pglite/migrator';
import {expect, test} from 'vitest';
import {MIGRATIONS_DIR} from '../paths';
import {blankImage, callerAt, shaveOf} from '../testing/fixtures';
import {createScratchPostgres, TEST_DATABASE_URL} from '../testing/scratchPostgres';
import {serverForTests} from '../testing/serverForTests';
import {migrateEmbedded} from './openEmbedded';
import {openPostgres} from './openPostgres';

// Every row that release 0.1.0 stored for one member, and what it answered them.
const {member, tables, replies} = JSON.parse(await readFile(new URL('../testing/storedBy0.1.0.json', import.meta.url), 'utf8'));

async function storeAsReleased(db, {migrate}) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'journal-migrations-'));
  await cp(MIGRATIONS_DIR, migrationsFolder, {recursive: true});
  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({...journal, entries: journal.entries.slice(0, 1)}));
  await migrate(db, {migrationsFolder});
  await rm(migrationsFolder, {recursive: true});
  for (const [name, rows] of Object.entries(tables)) {
    const table = sql.identifier(name);
    await db.execute(sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`);
  }
}

async function upgradeEmbedded() {
  const client = new PGlite();
  await storeAsReleased(embeddedDriver.drizzle(client), embeddedMigrator);
  return migrateEmbedded(client);
}

async function upgradePostgres() {
  const {url, drop} = await createScratchPostgres();
  const released = postgresDriver.drizzle(url);
  await storeAsReleased(released, postgresMigrator).finally(() => released.$client.end());
  const {db, close} = await openPostgres(url);
  return {db, close: () => close().then(drop)};
}

const server = await serverForTests({openDatabase: TEST_DATABASE_URL ? upgradePostgres : upgradeEmbedded});
await mkdir(join(server.mediaDir, member.id));
for (const stored of tables.media) await blankImage().toFile(join(server.mediaDir, member.id, `${stored.file_id}.jpg`));
const call = callerAt(server.url, member.token);
const [walk] = replies['/routes'].items;

test.each(Object.keys(replies))('a session from 0.1.0 gets all that it got from %s', async (path) => {
  const {version, ...reply} = replies[path];
  expect((await call('GET', path)).body).toMatchObject(reply);
});

test('its password still signs in, and its device can go on syncing', async () => {
  expect((await server.asNobody('POST', '/auth/login', {email: member.email, password: member.password})).body.user.id).toBe(member.id);
  const shave = shaveOf();
  await call('POST', '/entries', shave);
  expect((await call('GET', `/changes?since=${replies['/routes'].version}`)).body).toMatchObject({mustReload: false, items: [{id: shave.id}]});
  expect((await call('POST', '/entries', shaveOf({id: tables.tombstones[0].id}))).status).toBe(410);
});

test('others find its member by name, meet the mascot, and get its public walk trimmed', async () => {
  const reader = await server.join();
  expect((await reader.call('GET', '/members?name=zoe+muller')).body.items).toMatchObject([{id: member.id}]);
  expect((await reader.call('GET', '/members')).body.items).toMatchObject([{id: MASCOT.id}, {id: member.id}]);

  const {points, tags} = replies[`/entries/${walk.id}`];
  const shared = (await reader.call('GET', `/entries/${walk.id}`)).body;
  const clearances = [...shared.points, ...decodeLine(shared.line).flat()]
    .flatMap((place) => [points[0], points.at(-1)].map((end) => metresBetween(end, place)));
  expect([Math.round(Math.min(...clearances) / 10), shared.tags]).toEqual([20, [tags[1]]]);
  expect([(await reader.call('GET', walk.routeImageUrl)).status, (await reader.call('GET', tags[1].photoUrl)).status]).toEqual([404, 200]);
});
