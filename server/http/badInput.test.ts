import {expect, test} from 'vitest';
import {entryOf, pointsOf, shaveOf, walkOf} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';

const {join} = await serverForTests();
const {call} = await join();

test.each([
  ['broken JSON', '{"id":', 'body'],
  ['no body', undefined, 'body'],
  ['an unknown type', entryOf('swim'), 'type'],
  ['an id that is no UUID', walkOf({id: '7'}), 'id'],
  ['a day that does not exist', walkOf({startedAt: '2026-02-30T07:00:00Z'}), 'startedAt'],
  ['a start that no calendar can show', walkOf({startedAt: '9999-12-31T23:59:59-10:00'}), 'startedAt'],
  ['a latitude past the pole', walkOf({points: [{lat: 91, lng: 0, t: 0}]}), 'points.0.lat'],
  ['a bad point far into a path', walkOf({points: [...pointsOf(5000), {lat: 0, lng: 0}, ...pointsOf(5000)]}), 'points.5000.t'],
  ['a character that cannot be stored', walkOf({note: 'a\0b'}), 'note'],
  ['a guard that does not exist', shaveOf({shave: {guard: 9, area: 'Head'}}), 'shave.guard'],
])('%s is a 422 that names the field', async (_, body, field) => {
  const reply = await call('POST', '/entries', body);
  expect([reply.status, Object.keys(reply.body.errors)]).toEqual([422, [field]]);
});

test('a malformed address is refused too', async () => {
  for (const path of ['/entries/7', '/entries/%E0%A4%A']) expect((await call('GET', path)).status).toBe(422);
});
