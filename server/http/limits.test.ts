import {LIMITS} from '@journal/core/limits';
import {afterAll, expect, test} from 'vitest';
import {entryOf, joinAt, shaveOf} from '../testing/fixtures';
import {COSTLY_ENTRIES, countedLimits, fullestWalk, PHOTO_LIMITS} from '../testing/pastTheLimits';
import {spawnTestServer} from '../testing/spawnTestServer';

const server = await spawnTestServer({NODE_OPTIONS: '--max-old-space-size=512'});
afterAll(() => server.stop());
const {call, upload} = await joinAt(server.url);
const photo = (await upload()).body;

test.each(countedLimits(photo))('%s (%i) are taken by %s, and one more is refused by name', async (name, limit, path, make) => {
  expect((await call('POST', path, make(limit))).status).toBe(200);
  const {status, body} = await call('POST', path, make(limit + 1));
  expect([status, ...Object.values(body.errors)]).toEqual([422, expect.stringContaining(name)]);
});

test.each(PHOTO_LIMITS)('a photo of %s is taken, and a larger one is refused by name', async (name, make) => {
  expect((await upload(await make(0))).status).toBe(200);
  expect(await upload(await make(1))).toMatchObject({status: 413, body: {message: expect.stringContaining(name)}});
});

test('a walk at all its limits is taken, and another member can open it', async () => {
  const {status, body} = await call('POST', '/entries', fullestWalk(photo));
  const shared = await (await joinAt(server.url)).call('GET', `/entries/${body.id}`);
  expect([status, shared.status, shared.body.points.length > 99_000]).toEqual([200, 200, true]);
});

test.each(COSTLY_ENTRIES)('%s: a short %i within a 512 MB heap', async (_, status, make) => {
  const reply = await call('POST', '/entries', make());
  expect([reply.status, reply.bytes.length < 10_000]).toEqual([status, true]);
  expect((await call('GET', '/health')).status).toBe(200);
});

test('a client that is still sending is not cut off, so it can read why it was refused', async () => {
  const {status, headers} = await call('PATCH', '/me', {displayName: 'x'.repeat(5_000_000)});
  expect([status, headers.get('connection') === 'close']).toEqual([413, false]);
});

test('a text at its limit is taken with its accents apart', async () => {
  const note = 'ᾂ'.repeat(LIMITS.noteLength);
  expect((await call('POST', '/entries', shaveOf({note: note.normalize('NFD')}))).body.note).toBe(note);
});

test('no limit stops a long backlog', async () => {
  for (let sent = 0; sent < 150; sent++) {
    expect((await call('POST', '/entries', entryOf('photo', {photos: [(await upload()).body]}))).status).toBe(200);
  }
});
