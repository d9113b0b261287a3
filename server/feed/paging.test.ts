import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {entries} from '../db/schema/entries';
import {members} from '../db/schema/members';
import {follows} from '../db/schema/people';
import {importEntries} from '../entries/importEntries';
import {follow, unfollow} from '../people/peopleQueries';
import {gymOf} from '../testing/fixtures';
import {referencePage} from '../testing/referenceFeed';
import {serverForTests} from '../testing/serverForTests';
import {readFeed} from './feedQueries';

const {db} = await serverForTests();

const AUTHORS = 26;
const [readerId, ...authorIds] = (await db.insert(members).values(Array.from({length: AUTHORS + 1}, () => ({}))).returning()).map(({id}) => id);

// A few busy authors, and more quiet ones than fit on a page. Bursts at a few dozen times make for long runs and many ties.
const author = fc.oneof(fc.nat(2), fc.nat(AUTHORS - 1)).map((index) => authorIds[index]);
const burst = fc.record({ownerId: author, latest: fc.nat(30), spread: fc.integer({min: 1, max: 9}), count: fc.constantFrom(1, 1, 1, 2, 4, 7, 30)});
const bursts = fc.array(burst, {maxLength: 40, size: 'max'});
const change = fc.oneof(
  fc.record({add: burst}),
  fc.record({remove: fc.nat()}),
  fc.record({togglePublic: fc.nat()}),
  fc.record({toggleFollow: author}),
);

/** The database, and beside it a plain list of what it should hold. */
async function worldOf(firstBursts) {
  const isFollowed = Object.fromEntries(authorIds.map((id) => [id, true]));
  const all = [];
  await db.delete(entries);
  await db.insert(follows).values(authorIds.map((followeeId) => ({followerId: readerId, followeeId}))).onConflictDoNothing();

  async function add({ownerId, latest, spread, count}) {
    const added = Array.from({length: count}, (_, index) => ({
      // Ids break ties, so they must come out the same on every run.
      id: String((all.length + index) * 7919 % 10_007).padStart(8, '0') + '-0000-4000-8000-000000000000',
      ownerId,
      startedMs: latest - index % spread,
      isPublic: (all.length + index) % 9 > 0,
    }));
    all.push(...added);
    await importEntries(db, ownerId, added.map((entry) => gymOf({...entry, sets: [], note: '', startedAt: new Date(entry.startedMs).toJSON()})));
  }

  async function apply({add: added, remove, togglePublic, toggleFollow}) {
    const [removed, toggled] = [all[remove % all.length], all[togglePublic % all.length]];
    if (added) await add(added);
    if (removed) {
      removed.isGone = true;
      await db.delete(entries).where(eq(entries.id, removed.id));
    }
    if (toggled) {
      toggled.isPublic = !toggled.isPublic;
      await db.update(entries).set({isPublic: toggled.isPublic}).where(eq(entries.id, toggled.id));
    }
    if (toggleFollow) {
      isFollowed[toggleFollow] = !isFollowed[toggleFollow];
      await (isFollowed[toggleFollow] ? follow : unfollow)(db, readerId, toggleFollow);
    }
  }

  for (const each of firstBursts) await add(each);
  return {apply, visible: () => all.filter(({ownerId, isPublic, isGone}) => isPublic && !isGone && isFollowed[ownerId])};
}

const idsOf = (list) => list.map(({id}) => id);

test('every page of a random feed is the one that the rule gives', async () => {
  await fc.assert(fc.asyncProperty(bursts, async (firstBursts) => {
    let unserved = (await worldOf(firstBursts)).visible();
    for (let cursor; cursor !== null;) {
      const expected = referencePage(unserved);
      const {items, nextCursor} = await readFeed(db, readerId, cursor);
      unserved = unserved.filter((entry) => !expected.includes(entry));
      expect([idsOf(items), nextCursor === null]).toEqual([idsOf(expected), unserved.length === 0]);
      cursor = nextCursor;
    }
  }), {seed: 10, numRuns: 25});
});

test('when entries and follows change between pages, nothing repeats and nothing that stayed is skipped', async () => {
  await fc.assert(fc.asyncProperty(bursts, fc.array(fc.array(change, {maxLength: 5})), async (firstBursts, changes) => {
    const world = await worldOf(firstBursts);
    const served = [];
    let stayed = world.visible();
    for (let cursor, page = 0; cursor !== null; page++) {
      const visible = world.visible();
      const {items, nextCursor} = await readFeed(db, readerId, cursor);
      stayed = stayed.filter((entry) => visible.includes(entry));
      // Entries that turn up above the cursor wait for a refresh. Among all the others, the rule holds exactly.
      const due = visible.filter((entry) => idsOf(items).includes(entry.id) || (stayed.includes(entry) && !served.includes(entry.id)));
      expect(idsOf(items)).toEqual(idsOf(referencePage(due)));
      served.push(...idsOf(items));
      for (const each of changes[page] ?? []) await world.apply(each);
      cursor = nextCursor;
    }
    expect(served).toEqual([...new Set(served)]);
    expect(served).toEqual(expect.arrayContaining(idsOf(stayed)));
  }), {seed: 11, numRuns: 25});
});
