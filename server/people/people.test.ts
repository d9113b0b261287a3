import {randomUUID} from 'node:crypto';
import {MASCOT} from '@journal/core/people/mascot';
import {profileSchema} from '@journal/core/people/peopleSchemas';
import {describe, expect, test} from 'vitest';
import {shaveOf} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';

const {join} = await serverForTests();

async function joinAs(displayName) {
  const member = await join();
  await member.call('PATCH', '/me', {displayName});
  return member;
}

describe('following', () => {
  test('can be repeated and undone, and both profiles count it once', async () => {
    const [ann, bob] = [await joinAs('Ann'), await joinAs('Bob')];
    const followed = {id: bob.id, displayName: 'Bob', photoUrl: null, isFollowed: true, followerCount: 1, followingCount: 0};
    const replies = await Promise.all([1, 2, 3].map(() => ann.call('PUT', `/follows/${bob.id}`)));
    expect(replies.map(({body}) => body)).toEqual(Array(3).fill(profileSchema.parse(followed)));
    expect((await bob.call('GET', `/members/${ann.id}`)).body).toMatchObject({isFollowed: false, followerCount: 0, followingCount: 1});
    await ann.call('DELETE', `/follows/${bob.id}`);
    expect((await ann.call('DELETE', `/follows/${bob.id}`)).body).toEqual({...followed, isFollowed: false, followerCount: 0});
  });

  test('oneself is refused, however the id is spelled', async () => {
    const {id, call} = await join();
    for (const spelling of [id, id.toUpperCase()]) {
      expect(await call('PUT', `/follows/${spelling}`)).toMatchObject({status: 422, body: {errors: {id: 'You cannot follow yourself'}}});
    }
  });

  test('someone who does not exist is a 404', async () => {
    const {call} = await join();
    expect(await call('PUT', `/follows/${randomUUID()}`)).toMatchObject({status: 404, body: {message: 'This member does not exist'}});
  });

  test('an account that is being deleted leaves no count behind', async () => {
    const ann = await join();
    for (let round = 0; round < 5; round++) {
      const bob = await join();
      const [followed] = await Promise.all([ann.call('PUT', `/follows/${bob.id}`), bob.call('DELETE', '/me')]);
      expect([200, 404]).toContain(followed.status);
    }
    expect((await ann.call('GET', `/members/${ann.id}`)).body.followingCount).toBe(0);
  });
});

describe('name search', async () => {
  const reader = await joinAs('Zoë the reader');
  const names = ['Zoë  Müller', 'Chloé Zoë', 'Łukasz', 'Ирина', '100% fit', 'snake_case', '<b>🏃 שרה</b>', 'back\\slash'];
  for (const name of names) await joinAs(name);
  const find = async (typed) => (await reader.call('GET', `/members?name=${encodeURIComponent(typed)}`)).body.items.map((each) => each.displayName);

  test.each([
    ['ZOE', ['Zoë  Müller', 'Chloé Zoë']],
    ['  zoe   mu\u0308ller ', ['Zoë  Müller']],
    ['lukasz', ['Łukasz']],
    ['ИРИНА', ['Ирина']],
    ['%', ['100% fit']],
    ['_', ['snake_case']],
    ['\\', ['back\\slash']],
    ['🏃 שרה', ['<b>🏃 שרה</b>']],
    ["' or 1=1 --", []],
    ['example.com', []],
  ])('%j finds %j', async (typed, found) => expect(await find(typed)).toEqual(found));

  test('follows a change of name, and finds the default one', async () => {
    const member = await joinAs('Before');
    await member.call('PATCH', '/me', {displayName: 'Après'});
    await join();
    expect([await find('before'), await find('apres'), (await find('MEMBER'))[0]]).toEqual([[], ['Après'], 'Member']);
  });
});

test('suggestions are the mascot, then the latest public authors, and never someone already followed', async () => {
  const [reader, earlier, later, secretive] = [await join(), await join(), await join(), await join()];
  const post = (member, day, isPublic) => member.call('POST', '/entries', shaveOf({isPublic, startedAt: `2026-06-0${day}T07:00:00Z`}));
  await Promise.all([post(reader, 1, true), post(earlier, 2, true), post(later, 3, true), post(secretive, 4, false), post(earlier, 5, false)]);
  const suggested = async (query) => (await reader.call('GET', `/members${query}`)).body.items.map(({id}) => id);
  expect(await suggested('')).toEqual([MASCOT.id, later.id, earlier.id]);
  await reader.call('PUT', `/follows/${later.id}`);
  expect(await suggested('?name=%20')).toEqual([MASCOT.id, earlier.id]);
});
