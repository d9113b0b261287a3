import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {entryOf, gymOf, pointsOf, pokerOf, routeOf, shaveOf, tagOf, walkOf} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';

const {join, asNobody} = await serverForTests();
const {call} = await join();

test('every call needs a session but these', async () => {
  const {paths} = (await asNobody('GET', '/openapi.json')).body;
  const open = [];
  for (const [path, calls] of Object.entries(paths)) {
    for (const method of Object.keys(calls)) {
      if ((await asNobody(method.toUpperCase(), path.replace(/{\w+}/, randomUUID()))).status !== 401) open.push(path);
    }
  }
  expect(open.sort()).toEqual(['/api/auth/login', '/api/auth/register', '/api/config', '/api/health']);
});

test.each([
  ['broken JSON', '{"id":', 'body'],
  ['no body', undefined, 'body'],
  ['an unknown type', entryOf('swim'), 'type'],
  ['an id that is no UUID', walkOf({id: '7'}), 'id'],
  ['a day that does not exist', walkOf({startedAt: '2026-02-30T07:00:00Z'}), 'startedAt'],
  ['a start that no calendar can show', walkOf({startedAt: '9999-12-31T23:59:59-10:00'}), 'startedAt'],
  ['a latitude past the pole', walkOf({points: [{lat: 91, lng: 0, t: 0}]}), 'points.0.lat'],
  ['a character that cannot be stored', walkOf({note: 'a\0b'}), 'note'],
  ['a guard that does not exist', shaveOf({shave: {guard: 9, area: 'Head'}}), 'shave.guard'],
])('%s is a 422 that names the field', async (_, body, field) => {
  const reply = await call('POST', '/entries', body);
  expect([reply.status, Object.keys(reply.body.errors)]).toEqual([422, [field]]);
});

test('a malformed address is refused too', async () => {
  for (const path of ['/entries/7', '/entries/%E0%A4%A']) expect((await call('GET', path)).status).toBe(422);
});

test('no mangled field earns a 500', async () => {
  const odd = fc.oneof(fc.jsonValue({maxDepth: 1}), fc.string({unit: 'binary'}), fc.constantFrom(1e308, 5e-324, 2 ** 31, -1, '\0', '\ud800'));
  const requests = [
    ...[() => walkOf({points: pointsOf(3), tags: [tagOf()]}), gymOf, shaveOf, pokerOf].map((make) => ['POST', '/entries', make]),
    ['POST', '/saved-routes', () => routeOf(3)],
    ['PATCH', '/me', () => ({displayName: 'Ann', units: 'km', photoUrl: null, home: {lat: 0, lng: 0, cityId: 2063523}})],
    ['POST', '/favourites', () => ({id: randomUUID(), name: 'Jetty', lat: 0, lng: 0, cityId: 2063523})],
  ];
  const slotsOf = (value) => Object.entries(value).flatMap(([key, child]) => [[value, key], ...child instanceof Object ? slotsOf(child) : []]);
  await fc.assert(fc.asyncProperty(fc.constantFrom(...requests), fc.nat(), odd, async ([method, path, make], pick, value) => {
    const body = make();
    const slots = slotsOf(body);
    const [holder, key] = slots[pick % slots.length];
    holder[key] = value;
    expect([200, 422]).toContain((await call(method, path, body)).status);
  }), {seed: 7, numRuns: 400});
});
