import {PGlite} from '@electric-sql/pglite';
import {metresBetween} from '@journal/core/geo/metresBetween';
import {decodeLine} from '@journal/core/lines/decodeLine';
import {MASCOT} from '@journal/core/people/mascot';
import * as embeddedDriver from 'drizzle-orm/pglite';
import * as embeddedMigrator from 'drizzle-orm/pglite/migrator';
import {expect, test} from 'vitest';
import {expectReleasedData, member, replies, storeAsReleased, storeAsReleasedOnPostgres, storeReleasedPhotos, tables} from '../testing/firstRelease';
import {callerAt, shaveOf} from '../testing/fixtures';
import {createScratchPostgres, TEST_DATABASE_URL} from '../testing/scratchPostgres';
import {serverForTests} from '../testing/serverForTests';
import {adoptEmbedded} from './openEmbedded';
import {openPostgres} from './openPostgres';

async function upgradeEmbedded() {
  const client = new PGlite();
  await storeAsReleased(embeddedDriver.drizzle(client), embeddedMigrator);
  return adoptEmbedded(client);
}

async function upgradePostgres() {
  const {url, drop} = await createScratchPostgres();
  await storeAsReleasedOnPostgres(url);
  const {db, close} = await openPostgres(url);
  return {db, close: () => close().then(drop)};
}

const server = await serverForTests({openDatabase: TEST_DATABASE_URL ? upgradePostgres : upgradeEmbedded});
await storeReleasedPhotos(server.files);
const call = callerAt(server.url, member.token);
const [walk] = replies['/routes'].items;

test('a session from 0.1.0 gets all that it got', () => expectReleasedData(server.url));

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
