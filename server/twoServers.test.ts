import {utimes} from 'node:fs/promises';
import {join} from 'node:path';
import {MASCOT} from '@journal/core/people/mascot';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {media} from './db/schema/media';
import {MediaFiles} from './media/MediaFiles';
import {openStores} from './openStores';
import {expectReleasedData, member, storeAsReleasedOnPostgres, storeReleasedPhotos} from './testing/firstRelease';
import {callerAt, joinAt, picturesIn, walkOf} from './testing/fixtures';
import {createScratchInstall} from './testing/scratchInstall';
import {TEST_DATABASE_URL} from './testing/scratchPostgres';
import {startUpkeep, UPKEEP_INTERVAL_MS} from './upkeep';

const idsOf = (records) => records.map(({id}) => id).sort();

async function newInstall() {
  const install = await createScratchInstall();
  onTestFinished(install.remove);
  return {...install, serveTwice: () => Promise.all([install.serve(), install.serve()])};
}

describe.runIf(TEST_DATABASE_URL)('two server processes on one PostgreSQL and one media folder', {timeout: 180_000}, () => {
  test('started at once on an empty database, serve one member in turn and at the same time', async () => {
    const {serveTwice, settings} = await newInstall();
    const servers = await serveTwice();
    expect(await picturesIn(join(settings.DATA_DIR, 'media', MASCOT.id))).toHaveLength(1);
    const {id, token, upload} = await joinAt(servers[0].url);
    const [first, second] = servers.map(({url}) => callerAt(url, token));
    const {version} = (await second('GET', '/routes')).body;

    const shown = walkOf({routeImageUrl: (await upload()).body.url});
    const walks = [shown, ...Array.from({length: 25}, () => walkOf({isPublic: true}))];
    const replies = await Promise.all(walks.flatMap((walk) => [first, second].map((call) => call('POST', '/entries', walk))));
    expect(new Set(replies.map(({status}) => status))).toEqual(new Set([200]));
    const {items} = (await first('GET', `/changes?since=${version}`)).body;
    expect(idsOf(items)).toEqual(idsOf(walks));
    expect((await second('GET', shown.routeImageUrl)).status).toBe(200);

    const reader = await joinAt(servers[0].url);
    await reader.call('PUT', `/follows/${id}`);
    const {body: begun} = await reader.call('GET', '/feed');
    const {body: rest} = await callerAt(servers[1].url, reader.token)('GET', `/feed?cursor=${encodeURIComponent(begun.nextCursor)}`);
    expect(idsOf([...begun.items, ...rest.items])).toEqual(idsOf(walks.slice(1)));

    await second('DELETE', `/entries/${shown.id}`);
    expect([(await first('POST', '/entries', shown)).status, (await first('GET', shown.routeImageUrl)).status]).toEqual([410, 404]);

    expect(await servers[0].stop()).toBe(0);
    expect((await second('GET', '/routes')).body.items).toHaveLength(25);
    for (const {output} of servers) expect(output()).not.toContain('failed');
  });

  test('started at once on a database from 0.1.0, migrate it and both serve what it held', async () => {
    const {serveTwice, settings} = await newInstall();
    await storeAsReleasedOnPostgres(settings.DATABASE_URL);
    await storeReleasedPhotos(new MediaFiles(join(settings.DATA_DIR, 'media')));
    const servers = await serveTwice();
    for (const {url} of servers) await expectReleasedData(url);
    const [first, second] = servers.map(({url}) => callerAt(url, member.token));
    await first('POST', '/auth/logout');
    expect((await second('GET', '/routes')).status).toBe(401);
  });

  test('two rounds of upkeep at once sweep only what is abandoned, while members upload', async () => {
    const {serve, settings} = await newInstall();
    const {id, call, upload} = await joinAt((await serve()).url);
    const both = await Promise.all([openStores(settings), openStores(settings)]);
    onTestFinished(async () => void await Promise.all(both.map(({close}) => close())));
    const [shown, abandoned] = [(await upload()).body.url, (await upload()).body.url];
    await call('POST', '/entries', walkOf({routeImageUrl: shown}));
    const folder = join(settings.DATA_DIR, 'media', id);
    await both[0].db.update(media).set({uploadedAt: new Date(0)});
    for (const name of await picturesIn(folder)) await utimes(join(folder, name), 0, 0);

    const log = {error: vi.fn()};
    vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
    const stops = both.map((stores) => startUpkeep(stores, log));
    vi.advanceTimersByTime(UPKEEP_INTERVAL_MS);
    const rounds = stops.map((stop) => stop());
    vi.useRealTimers();
    const [fresh] = await Promise.all([upload(), ...rounds]);

    expect(log.error).not.toHaveBeenCalled();
    const statuses = await Promise.all([shown, fresh.body.url, abandoned].map(async (url) => (await call('GET', url)).status));
    expect([statuses, (await picturesIn(folder)).length]).toEqual([[200, 200, 404], 2]);
  });
});
