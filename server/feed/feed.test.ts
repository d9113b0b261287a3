import {randomUUID} from 'node:crypto';
import {feedPageSchema} from '@journal/core/people/peopleSchemas';
import {describe, expect, test} from 'vitest';
import {members} from '../db/schema/members';
import {follows} from '../db/schema/people';
import {gymOf, pokerOf, shaveOf, walkOf} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';
import {seedEntries} from '../testing/testApi';
import {encodeCursor} from './feedCursor';

const {join, url, db} = await serverForTests();

const atHour = (hour) => new Date(Date.UTC(2026, 4, 1, hour)).toISOString();
const publicShaves = (hours) => hours.map((hour) => shaveOf({isPublic: true, startedAt: atHour(hour)}));
const range = (from, count) => Array.from({length: count}, (_, index) => from + index);

async function followedAuthor(reader, entries) {
  const author = await join();
  await seedEntries(url, author, entries);
  await reader.call('PUT', `/follows/${author.id}`);
  return author;
}

async function allPages({call}, path = '/feed') {
  const pages = [];
  for (let cursor = ''; cursor !== null; cursor = pages.at(-1).nextCursor) pages.push((await call('GET', `${path}?cursor=${cursor}`)).body);
  return pages;
}

test.each([
  ['older than all of B', [1, 2], 'BBBCBBBCBBBBBBBBBBBB'],
  ['newer than all of B', [201, 202], 'CCBBBBBBBBBBBBBBBBBB'],
])("check 10: the first page includes C's entries when they are %s, and further pages follow", async (_, hoursOfC, firstPage) => {
  const reader = await join();
  const b = await followedAuthor(reader, publicShaves(range(100, 50)));
  await followedAuthor(reader, publicShaves(hoursOfC));
  const pages = await allPages(reader);
  const authors = pages.map(({items}) => items.map(({ownerId}) => ownerId === b.id ? 'B' : 'C').join(''));
  expect(authors).toEqual([firstPage, 'B'.repeat(20), 'B'.repeat(12)]);
});

test("it holds the public entries of followed members only, of every kind, under each author's current name and photo", async () => {
  const reader = await join();
  const shown = [walkOf(), gymOf(), shaveOf(), pokerOf()].map((entry, index) => ({...entry, isPublic: true, startedAt: atHour(9 - index)}));
  const author = await followedAuthor(reader, [...shown, shaveOf()]);
  for (const member of [reader, await join()]) await seedEntries(url, member, publicShaves([1]));
  const edit = {displayName: '<i>Ann</i> 🐕', photoUrl: (await author.upload()).body.url};
  await author.call('PATCH', '/me', edit);

  const [page] = await allPages(reader);
  expect(feedPageSchema.parse(page)).toEqual(page);
  expect(page.items.map((item) => [item.id, item.author])).toEqual(shown.map(({id}) => [id, {id: author.id, ...edit}]));
  await reader.call('DELETE', `/follows/${author.id}`);
  expect(await allPages(reader)).toEqual([{items: [], nextCursor: null}]);
});

test('a profile pages its public entries for anyone, and a full last page ends the list', async () => {
  const [author, stranger] = [await join(), await join()];
  const entries = publicShaves(range(0, 40));
  await seedEntries(url, author, [...entries, shaveOf()]);
  for (const reader of [stranger, author]) {
    const pages = await allPages(reader, `/members/${author.id}/entries`);
    expect(pages.map(({items}) => items.length)).toEqual([20, 20]);
    expect(pages.flatMap(({items}) => items.map(({id}) => id))).toEqual(entries.map(({id}) => id).reverse());
  }
  expect((await stranger.call('GET', `/members/${randomUUID()}/entries`)).status).toBe(404);
});

describe('the cursor', async () => {
  const reader = await join();
  const author = await followedAuthor(reader, publicShaves(range(2000, 100)));
  const {nextCursor} = (await reader.call('GET', '/feed')).body;
  const refusal = {status: 422, body: {errors: {cursor: expect.stringContaining('Start again from the first page')}}};

  test('is refused when any character is changed, added or cut', async () => {
    const changed = [...nextCursor].map((letter, at) => nextCursor.slice(0, at) + (letter === 'A' ? 'B' : 'A') + nextCursor.slice(at + 1));
    for (const cursor of [...changed, `${nextCursor}.`, nextCursor.slice(0, -1), 'null', '%00']) {
      expect(await reader.call('GET', `/feed?cursor=${cursor}`)).toMatchObject(refusal);
    }
  });

  test('is refused by any other list', async () => {
    expect(await author.call('GET', `/feed?cursor=${nextCursor}`)).toMatchObject(refusal);
    expect(await reader.call('GET', `/members/${author.id}/entries?cursor=${nextCursor}`)).toMatchObject(refusal);
  });

  test('is checked inside too, since anyone can work out a checksum', async () => {
    const reaching = (startedMs, id) => reader.call('GET', `/feed?cursor=${encodeCursor(`feed ${reader.id}`, {reached: {startedMs, id}})}`);
    expect((await reaching(-1, randomUUID())).status).toBe(200);
    for (const place of [[1e20, randomUUID()], [0.5, randomUUID()], [0, "'"]]) expect(await reaching(...place)).toMatchObject(refusal);
  });

  test('stays small with 1,000 follows, while they overtake one busy author', async () => {
    const others = await db.insert(members).values(range(0, 999).map(() => ({}))).returning({id: members.id});
    await db.insert(follows).values(others.map(({id}) => ({followerId: reader.id, followeeId: id})));
    for (const [hour, other] of others.slice(0, 60).entries()) await seedEntries(url, other, publicShaves([hour]));
    const pages = await allPages(reader);
    expect(new Set(pages.flatMap(({items}) => items.map(({id}) => id))).size).toBe(160);
    expect(Math.max(...pages.map((page) => page.nextCursor?.length ?? 0))).toBeLessThan(160);
  });
});
