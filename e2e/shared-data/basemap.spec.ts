import {randomUUID} from 'node:crypto';
import {fileURLToPath} from 'node:url';
import {toScreen} from '@journal/core/geo/mercator';
import {spawnTestServer} from '@journal/server/testing/spawnTestServer';
import {seedEntries} from '@journal/server/testing/testApi';
import {test as base, expect} from '../support/fixtures';
import {signIn, tap} from '../support/steps';
import {colorAt, zoomMapTo} from '../support/webMap';

const BASEMAP_FILE = fileURLToPath(new URL('../../../shared/data/basemap/perth-herdsman-lake.pmtiles', import.meta.url));
const SHORE = {lat: -31.93, lng: 115.805};
const IN_THE_LAKE = {lat: -31.924, lng: 115.806};
const AT_SEA_FAR_OUTSIDE = {lat: -36, lng: 112};

const test = base.extend({
  serverUrl: [async ({}, provide) => {
    const server = await spawnTestServer({BASEMAP_FILE});
    await provide(server.url);
    await server.stop();
  }, {scope: 'worker'}],
});

test('a basemap gives streets and lakes in both styles, with its credit and the world around it', async ({page, member, serverUrl}) => {
  const origins = new Set();
  page.context().on('request', (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin));
  const points = [{...SHORE, t: 1_714_550_400_000, accuracyM: 5}];
  const walk = {id: randomUUID(), type: 'walk', source: 'tracked', startedAt: '2024-05-01T08:00:00Z', durationSec: 60, points};
  await seedEntries(serverUrl, member, [walk]);
  await signIn(page, member);
  await expect(page.getByText(/© OpenStreetMap contributors/)).toBeVisible();

  const lake = toScreen(IN_THE_LAKE, await zoomMapTo(page, 15));
  await expect.poll(() => colorAt(page, lake)).toBe('#b7d9ea');
  await tap(page, 'Switch to the night map');
  await expect.poll(() => colorAt(page, lake)).toBe('#0c2135');

  const sea = toScreen(AT_SEA_FAR_OUTSIDE, await zoomMapTo(page, 5));
  await expect.poll(() => colorAt(page, sea)).toBe('#0c2135');
  expect([...origins]).toEqual([serverUrl]);
});
