import {fileURLToPath} from 'node:url';
import {LIMITS} from '@journal/core/limits';
import {afterAll, expect, test} from 'vitest';
import {entryOf, gymOf, joinAt, pointsOf, routeOf, shaveOf, tagOf, walkOf} from '../testing/fixtures';
import {spawnServer} from '../testing/spawnServer';

const server = await spawnServer(fileURLToPath(new URL('../testing/serve.ts', import.meta.url)), {NODE_OPTIONS: '--max-old-space-size=512'});
afterAll(() => server.stop());
const {call, upload} = await joinAt(server.url);
const photo = (await upload()).body;

const times = (length, make) => Array.from({length}, (_, index) => make(index));
const sets = (count) => times(count, (index) => ({exercise: `Lift ${index}`, weightKg: 1, reps: 1}));

test.each([
  ['100,000 points', LIMITS.pointsPerEntry, '/entries', (count) => walkOf({points: pointsOf(count)})],
  ['100,000 points', LIMITS.pointsPerEntry, '/saved-routes', routeOf],
  ['500 tags', LIMITS.tagsPerEntry, '/entries', (count) => walkOf({tags: times(count, () => tagOf({label: '{[,'.repeat(13)}))})],
  ['500 sets', LIMITS.setsPerEntry, '/entries', (count) => gymOf({sets: sets(count)})],
  ['20 photos', LIMITS.photosPerEntry, '/entries', (count) => entryOf('photo', {photos: times(count, () => photo)})],
  ['2,000 characters', LIMITS.noteLength, '/entries', (count) => shaveOf({note: 'x'.repeat(count)})],
])('%s (%i) are taken by %s, and one more is refused by name', async (name, limit, path, make) => {
  expect((await call('POST', path, make(limit))).status).toBe(200);
  const {status, body} = await call('POST', path, make(limit + 1));
  expect([status, ...Object.values(body.errors)]).toEqual([422, expect.stringContaining(name)]);
});

test.each([
  ['millions of empty points', () => `[${'{},'.repeat(7_000_000)}{}]`, 413],
  ['millions of nested lists', () => '['.repeat(5_000_000) + ']'.repeat(5_000_000), 413],
  ['900,000 numbers for points', () => `[${'1,'.repeat(900_000)}1]`, 422],
  ['100,000 empty points', () => `[${'{},'.repeat(99_999)}{}]`, 422],
  ['30 MB', () => `"${'x'.repeat(30_000_000)}"`, 413],
])('%s get a short refusal within a 512 MB heap', async (_, points, status) => {
  const reply = await call('POST', '/entries', JSON.stringify(walkOf({points: 'POINTS'})).replace('"POINTS"', points()));
  expect([reply.status, reply.bytes.length < 10_000]).toEqual([status, true]);
  expect((await call('GET', '/health')).status).toBe(200);
});

test('no limit stops a long backlog', async () => {
  for (let sent = 0; sent < 150; sent++) {
    expect((await call('POST', '/entries', entryOf('photo', {photos: [(await upload()).body]}))).status).toBe(200);
  }
});
