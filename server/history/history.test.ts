import {gzipSync} from 'node:zlib';
import {historyChangesSchema, historyPageSchema} from '@journal/core/history/historySchemas';
import {completeSavedRoute} from '@journal/core/savedRoutes/completeSavedRoute';
import {describe, expect, test} from 'vitest';
import {gymOf, routeOf, shaveOf, walkOf} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';
import {seedEntries, seedHistory} from '../testing/testApi';
import {ENTRIES_PER_PAGE, MAX_CHANGED_ENTRIES} from './historyQueries';

const {url, join} = await serverForTests();

const idsOf = (records) => records.map(({id}) => id);
const pageOf = async ({call}, page) => historyPageSchema.parse((await call('GET', `/routes?page=${page}`)).body);
const changesOf = async ({call}, since) => historyChangesSchema.parse((await call('GET', `/changes?since=${since}`)).body);

describe('pages', () => {
  test('an empty history is one page, and there is nothing past the last', async () => {
    const member = await join();
    expect(await pageOf(member, 1)).toMatchObject({items: [], pageCount: 1});
    expect((await pageOf(member, Number.MAX_SAFE_INTEGER)).items).toEqual([]);
    for (const page of ['0', '1.5', 'two']) expect((await member.call('GET', `/routes?page=${page}`)).body.errors).toHaveProperty('page');
  });

  test('changes between two pages skip and repeat nothing, and arrive as changes', async () => {
    const member = await join();
    const seeded = Array.from({length: ENTRIES_PER_PAGE + 3}, () => shaveOf());
    await seedEntries(url, member, seeded);
    const first = await pageOf(member, 1);
    const backdated = walkOf({startedAt: '2001-01-01T00:00:00Z'});
    await member.call('DELETE', `/entries/${seeded[0].id}`);
    await member.call('POST', '/entries', backdated);

    expect(first.pageCount).toBe(2);
    expect(idsOf([...first.items, ...(await pageOf(member, 2)).items])).toEqual(idsOf([...seeded, backdated]));
    expect(await changesOf(member, first.version)).toMatchObject({items: [{id: backdated.id}], deletedIds: [seeded[0].id]});
  });

  test('a generated history comes back whole, in at most 600 compressed bytes a route', async () => {
    const member = await join();
    await seedHistory(url, member, {outings: 200});
    const {items} = await pageOf(member, 1);
    expect(items.filter((entry) => 'line' in entry)).toHaveLength(200);
    const {bytes, headers} = await member.call('GET', '/routes');
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(gzipSync(bytes).length / 200).toBeLessThan(600);
  });
});

describe('changes', () => {
  test('are the additions, edits and deletions since a version, and then nothing', async () => {
    const member = await join();
    const [untouched, edited, deleted, added, route] = [walkOf(), walkOf(), walkOf(), gymOf(), routeOf()];
    await seedEntries(url, member, [untouched, edited, deleted]);
    const {version} = await pageOf(member, 1);
    await member.call('PATCH', `/entries/${edited.id}`, {note: 'Edited'});
    await member.call('DELETE', `/entries/${deleted.id}`);
    await member.call('POST', '/entries', added);
    await member.call('POST', '/saved-routes', route);

    const changes = await changesOf(member, version);
    expect(changes).toMatchObject({
      items: [{id: edited.id, note: 'Edited'}, {id: added.id}],
      savedRoutes: [{id: route.id}],
      exercises: [{name: 'Squat'}],
      deletedIds: [deleted.id],
      mustReload: false,
    });
    expect(await changesOf(member, changes.version)).toEqual({...changes, items: [], savedRoutes: [], exercises: [], deletedIds: []});
  });

  test('a device that polls during a burst of uploads misses none', async () => {
    const member = await join();
    let {version} = await pageOf(member, 1);
    const walks = Array.from({length: 30}, () => walkOf());
    let waiting = walks.length;
    const uploads = Promise.all(walks.map((walk) => member.call('POST', '/entries', walk).finally(() => waiting--)));
    const seen = [];
    for (let isLast = false; !isLast;) {
      isLast = waiting === 0;
      const changes = await changesOf(member, version);
      seen.push(...changes.items);
      version = changes.version;
    }
    await uploads;
    expect(idsOf(seen).sort()).toEqual(idsOf(walks).sort());
  });

  test("a version that is garbled, another member's, from the future or far behind asks for a reload", async () => {
    const [member, other] = [await join(), await join()];
    const {version} = await pageOf(member, 1);
    await seedEntries(url, member, Array.from({length: MAX_CHANGED_ENTRIES + 1}, () => shaveOf()));
    for (const since of ['', 'nonsense', (await pageOf(other, 1)).version, `${member.id}.${Date.now() * 2}`, version]) {
      expect(await changesOf(member, since)).toMatchObject({items: [], mustReload: true});
    }
  });
});

describe('saved routes', () => {
  test('are saved once, renamed, and deleted for good', async () => {
    const member = await join();
    const route = routeOf();
    const path = `/saved-routes/${route.id}`;
    expect((await member.call('POST', '/saved-routes', route)).body).toEqual(completeSavedRoute(route));
    await member.call('PATCH', path, {name: ' Long way '});
    await member.call('POST', '/saved-routes', route);
    const {savedRoutes, version} = await pageOf(member, 1);
    expect(savedRoutes).toEqual([{...completeSavedRoute(route), name: 'Long way'}]);

    expect((await member.call('DELETE', path)).status).toBe(204);
    expect((await member.call('POST', '/saved-routes', route)).status).toBe(410);
    expect((await changesOf(member, version)).deletedIds).toEqual([route.id]);
  });

  test("are out of another member's reach", async () => {
    const [owner, stranger] = [await join(), await join()];
    const route = routeOf();
    await owner.call('POST', '/saved-routes', route);
    expect((await stranger.call('PATCH', `/saved-routes/${route.id}`, {name: 'Mine'})).status).toBe(404);
    expect((await stranger.call('DELETE', `/saved-routes/${route.id}`)).status).toBe(404);
    expect((await stranger.call('POST', '/saved-routes', route)).status).toBe(409);
    expect((await pageOf(owner, 1)).savedRoutes).toMatchObject([{name: route.name}]);
  });
});
