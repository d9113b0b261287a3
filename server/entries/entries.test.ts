import {completeEntry} from '@journal/core/entries/completeEntry';
import {newEntrySchema} from '@journal/core/entries/entrySchemas';
import {eq} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {gymSets, photos, pokerHands, shaves, tags, tracks} from '../db/schema/entries';
import {entryOf, gymOf, pointsOf, pokerOf, shaveOf, tagOf, walkOf} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';
import {setFault} from '../testing/testApi';

const {url, db, join} = await serverForTests();

describe('saving', () => {
  const paused = pointsOf(400).map((point, index) => ({...point, segment: index < 200 ? 0 : 1, accuracyM: [null, 80, 4.25][index % 3]}));

  test.each([
    ['a walk with a pause, poor fixes and tags', walkOf({points: paused, tags: [tagOf(), tagOf({label: "'); drop--"})], note: 'שלום <i>🐕</i>'})],
    ['a walk with no points', walkOf({points: []})],
    ['a converted ride', entryOf('bike', {source: 'converted', points: pointsOf(50).map((point) => ({...point, t: 0}))})],
    ['a gym session', gymOf({isPublic: true})],
    ['a gym session with no sets', gymOf({sets: []})],
    ['a shave before 1970', shaveOf({startedAt: '1890-01-01T00:00:00.000Z'})],
    ['a poker hand', pokerOf()],
    ['a hand folded before the flop', pokerOf({board: [], streets: 'preflop', amount: undefined})],
  ])('%s comes back exactly as the device completes it', async (_, entry) => {
    const {call} = await join();
    const {full, summary} = completeEntry(newEntrySchema.parse(entry));
    expect((await call('POST', '/entries', entry)).body).toEqual(summary);
    expect((await call('GET', `/entries/${entry.id}`)).body).toEqual(full);
    expect((await call('GET', '/routes')).body.items).toEqual([summary]);
  });

  test('a start with an offset is the same instant', async () => {
    const {call} = await join();
    expect((await call('POST', '/entries', shaveOf({startedAt: '2026-01-01T00:00:00+01:00'}))).body.startedAt).toBe('2025-12-31T23:00:00.000Z');
  });

  test('a lost reply and retries side by side make one entry', async () => {
    const {id, call} = await join();
    const walk = walkOf();
    await setFault(url, {member: id, mode: 'loseReply', times: 1});
    await expect(call('POST', '/entries', walk)).rejects.toThrow();
    expect((await call('GET', `/entries/${walk.id}`)).status).toBe(200);
    const gym = gymOf();
    const retries = await Promise.all([walk, gym, gym, gym, {...walk, id: walk.id.toUpperCase()}].map((entry) => call('POST', '/entries', entry)));
    expect(retries.map(({status}) => status)).toEqual(Array(5).fill(200));
    expect((await call('GET', '/routes')).body.items.map((entry) => entry.id)).toEqual([walk.id, gym.id]);
  });

  test('a late retry does not undo an edit', async () => {
    const {call} = await join();
    const walk = walkOf({note: 'First'});
    await call('POST', '/entries', walk);
    await call('PATCH', `/entries/${walk.id}`, {isPublic: true});
    await call('PATCH', `/entries/${walk.id}`, {note: ' Second '});
    expect((await call('POST', '/entries', walk)).body).toMatchObject({note: 'Second', isPublic: true});
  });

  test('a poker hand is stored with its best hand, and a card cannot come twice', async () => {
    const {call} = await join();
    const {body} = await call('POST', '/entries', pokerOf());
    expect(await db.select().from(pokerHands).where(eq(pokerHands.entryId, body.id))).toMatchObject([{bestHand: 'Royal flush'}]);
    const repeated = await call('POST', '/entries', pokerOf({board: ['As', '2d', '3d']}));
    expect(repeated.body).toEqual({errors: {'poker.board': 'A card cannot be chosen twice'}});
  });

  test('two spellings from two devices are one exercise, and a backdated session does not age it', async () => {
    const {call} = await join();
    const session = (exercise, day) => gymOf({startedAt: `2026-05-${day}T07:00:00.000Z`, sets: [{exercise, weightKg: 60, reps: 5}]});
    await call('POST', '/entries', session('Front Squat', 10));
    await Promise.all([call('POST', '/entries', session(' front  SQUAT', 20)), call('POST', '/entries', session('Row', 15))]);
    await call('POST', '/entries', session('FRONT SQUAT', 11));
    expect((await call('GET', '/routes')).body.exercises).toEqual([
      {name: 'Front Squat', muscleGroup: 'Other', lastUsedAt: '2026-05-20T07:00:00.000Z'},
      {name: 'Row', muscleGroup: 'Other', lastUsedAt: '2026-05-15T07:00:00.000Z'},
    ]);
  });
});

describe('deleting', () => {
  test('takes the parts too, can be repeated, and lasts', async () => {
    const {call, upload} = await join();
    for (const entry of [walkOf({tags: [tagOf()]}), gymOf(), shaveOf(), pokerOf(), entryOf('photo', {photos: [(await upload()).body]})]) {
      const path = `/entries/${entry.id}`;
      await call('POST', '/entries', entry);
      expect([(await call('DELETE', path)).status, (await call('DELETE', path)).status]).toEqual([204, 204]);
      for (const table of [tracks, tags, gymSets, shaves, pokerHands, photos]) expect(await db.$count(table, eq(table.entryId, entry.id))).toBe(0);
      expect([(await call('POST', '/entries', entry)).status, (await call('PATCH', path, {})).status]).toEqual([410, 404]);
    }
  });

  test('a deletion that overtakes its upload still wins', async () => {
    const {call} = await join();
    const walk = walkOf();
    await call('DELETE', `/entries/${walk.id}`);
    expect((await call('POST', '/entries', walk)).status).toBe(410);
  });

  test('corrects the achievements', async () => {
    const {call} = await join();
    const [short, long] = [walkOf(), walkOf({startedAt: '2026-06-01T07:00:00.000Z', points: pointsOf(5000)})];
    const earned = async () => (await call('GET', '/achievements')).body.items.map(({kind, entryId}) => [kind, entryId]);
    for (const entry of [long, short]) await call('POST', '/entries', entry);
    expect(await earned()).toEqual([['first entry', short.id], ['first 5 km', long.id]]);
    await call('DELETE', `/entries/${short.id}`);
    expect(await earned()).toEqual([['first entry', long.id], ['first 5 km', long.id]]);
  });
});

test('of two entries from one moment, the lower id holds the achievement, as it does on the device', async () => {
  const {call} = await join();
  const walks = [walkOf(), walkOf()];
  for (const walk of walks) await call('POST', '/entries', walk);
  expect((await call('GET', '/achievements')).body.items).toMatchObject([{entryId: walks.map(({id}) => id).sort()[0]}]);
});

test.each([false, true])('another member cannot change, replace or delete an entry, and reads it only if public (public: %s)', async (isPublic) => {
  const [owner, stranger] = [await join(), await join()];
  const walk = walkOf({isPublic});
  const path = `/entries/${walk.id}`;
  const saved = (await owner.call('POST', '/entries', walk)).body;
  expect((await stranger.call('GET', path)).status).toBe(isPublic ? 200 : 404);
  expect((await stranger.call('PATCH', path, {note: 'Mine'})).status).toBe(404);
  expect((await stranger.call('DELETE', path)).status).toBe(404);
  expect((await stranger.call('POST', '/entries', walk)).status).toBe(409);
  expect((await stranger.call('GET', '/routes')).body.items).toEqual([]);
  expect((await owner.call('GET', '/routes')).body.items).toEqual([saved]);
});
