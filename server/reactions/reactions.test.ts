import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {reactions} from '../db/schema/people';
import {shaveOf} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';

const {join, db} = await serverForTests();
const [owner, ann, bob] = [await join(), await join(), await join()];

const NONE = {bone: 0, heart: 0, fire: 0, laugh: 0, wow: 0};
const pathOfNewEntry = async (isPublic) => `/entries/${(await owner.call('POST', '/entries', shaveOf({isPublic}))).body.id}`;

test('a member has one reaction, which a retry keeps, another kind replaces and DELETE clears', async () => {
  const path = await pathOfNewEntry(true);
  await bob.call('PUT', `${path}/reaction`, {kind: 'bone'});
  const replies = await Promise.all([1, 2, 3].map(() => ann.call('PUT', `${path}/reaction`, {kind: 'bone'})));
  expect(replies.map(({body}) => body)).toEqual(Array(3).fill({counts: {...NONE, bone: 2}, mine: 'bone'}));

  const changed = {counts: {...NONE, bone: 1, fire: 1}, mine: 'fire'};
  expect((await ann.call('PUT', `${path}/reaction`, {kind: 'fire'})).body).toEqual(changed);
  expect((await ann.call('GET', path)).body.reactions).toEqual(changed);
  expect((await ann.call('GET', `/members/${owner.id}/entries`)).body.items[0].reactions).toEqual(changed);
  expect((await owner.call('GET', `${path}/reactions`)).body).toEqual({...changed, mine: null});

  await ann.call('DELETE', `${path}/reaction`);
  expect((await ann.call('DELETE', `${path}/reaction`)).body).toEqual({counts: {...NONE, bone: 1}, mine: null});
  await owner.call('DELETE', path);
  expect(await db.$count(reactions)).toBe(0);
});

test("another's private entry is refused like one that does not exist, and one's own says why", async () => {
  const path = await pathOfNewEntry(false);
  for (const target of [path, `/entries/${randomUUID()}`]) {
    expect(await ann.call('PUT', `${target}/reaction`, {kind: 'wow'})).toMatchObject({status: 404, body: {message: 'This entry does not exist'}});
  }
  expect((await owner.call('PUT', `${path}/reaction`, {kind: 'wow'})).body).toEqual({errors: {id: 'Only a public entry can have reactions'}});
});

test('reactions to an entry that is made private stay for its owner alone', async () => {
  const path = await pathOfNewEntry(true);
  await ann.call('PUT', `${path}/reaction`, {kind: 'heart'});
  await owner.call('PATCH', path, {isPublic: false});
  expect((await ann.call('GET', `${path}/reactions`)).status).toBe(404);
  expect((await owner.call('GET', `${path}/reactions`)).body.counts).toEqual({...NONE, heart: 1});
});

test('an unknown kind is refused with the known ones', async () => {
  const {body} = await ann.call('PUT', `${await pathOfNewEntry(true)}/reaction`, {kind: 'angry'});
  expect(body.errors).toEqual({kind: 'A reaction is one of: bone, heart, fire, laugh, wow'});
});
