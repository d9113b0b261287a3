import {existsSync} from 'node:fs';
import {mkdtemp, rm, utimes} from 'node:fs/promises';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {lockPathOf} from './db/lockFolder';
import {callerAt, joinAt, pointsOf, walkOf} from './testing/fixtures';
import {createScratchPostgres, TEST_DATABASE_URL} from './testing/scratchPostgres';
import {spawnServer} from './testing/spawnServer';

const MAIN = fileURLToPath(new URL('./main.ts', import.meta.url));
const KILLS = 20;

const dataDir = await mkdtemp(join(tmpdir(), 'journal-data-'));
const postgres = TEST_DATABASE_URL ? await createScratchPostgres() : undefined;
afterAll(() => Promise.all([rm(dataDir, {recursive: true}), postgres?.drop()]));

async function start(env = {}) {
  const server = await spawnServer(MAIN, {DATA_DIR: dataDir, DATABASE_URL: postgres?.url ?? '', ...env});
  onTestFinished(async () => void await server.stop());
  return server;
}

test.skipIf(postgres)('a second server on the same folder is refused, and the first goes on', async () => {
  const first = await start();
  await expect(start()).rejects.toThrow(`exited with 1: Another server is using ${dataDir}.`);
  expect((await callerAt(first.url)('GET', '/health')).status).toBe(200);
});

test.runIf(postgres)('two servers on one PostgreSQL serve the same member', async () => {
  const [first, second] = await Promise.all([start(), start()]);
  const {token, call, upload} = await joinAt(first.url);
  const walk = walkOf({routeImageUrl: (await upload()).body.url});
  const callSecond = callerAt(second.url, token);
  await Promise.all([call, callSecond].map((send) => send('POST', '/entries', walk)));
  expect((await callSecond('GET', '/routes')).body.items).toMatchObject([{id: walk.id}]);
  expect((await callSecond('GET', walk.routeImageUrl)).status).toBe(200);
});

test('a shutdown finishes the upload under way, and the log holds no token or position', async () => {
  const server = await start({LOG_LEVEL: 'info'});
  const {token, password, call} = await joinAt(server.url);
  await call('GET', '/routes?lat=-31.92');
  const headers = {'authorization': `Bearer ${token}`, 'content-type': 'application/json'};
  const upload = request(`${server.url}/api/entries`, {method: 'POST', headers});
  const status = new Promise((resolve, reject) => upload.on('response', (reply) => resolve(reply.resume().statusCode)).on('error', reject));
  upload.write(' ');
  await expect.poll(server.output, {timeout: 10_000}).toContain('/api/entries');
  const exitCode = server.stop('SIGINT');
  await sleep(200);
  upload.end(JSON.stringify(walkOf()));

  expect([await status, await exitCode, existsSync(lockPathOf(dataDir))]).toEqual([200, 0, false]);
  for (const secret of [token, password, '-31.9']) expect(server.output()).not.toContain(secret);
});

test(`${KILLS} kills during uploads lose no acknowledged entry and leave none half stored`, {timeout: 600_000}, async () => {
  let server = await start();
  const {token, upload} = await joinAt(server.url);
  const routeImageUrl = (await upload()).body.url;
  const points = pointsOf(300);
  const acknowledged = [];

  for (let kill = 0; kill < KILLS; kill++) {
    const call = callerAt(server.url, token);
    const goal = acknowledged.length + 3;
    const devices = [1, 2, 3].map(async () => {
      for (;;) {
        const reply = await call('POST', '/entries', walkOf({points, routeImageUrl})).catch(() => null);
        if (!reply) return;
        expect(reply.status).toBe(200);
        acknowledged.push(reply.body.id);
      }
    });
    await expect.poll(() => acknowledged.length, {timeout: 30_000, interval: 5}).toBeGreaterThanOrEqual(goal);
    await sleep(kill * 3);
    await server.stop('SIGKILL');
    await Promise.all(devices);
    // The first restart waits for the lock to go stale, as in life; the others are spared the ten seconds.
    if (kill > 0 && !postgres) await utimes(lockPathOf(dataDir), 0, 0);
    server = await start();
  }

  const call = callerAt(server.url, token);
  const stored = [];
  for (let page = 1, pageCount = 1; page <= pageCount; page++) {
    const {body} = await call('GET', `/routes?page=${page}`);
    pageCount = body.pageCount;
    stored.push(...body.items.map(({id}) => id));
  }
  expect(stored).toEqual(expect.arrayContaining(acknowledged));
  for (const id of stored) expect((await call('GET', `/entries/${id}`)).body.points).toEqual(points);
  expect((await call('GET', routeImageUrl)).status).toBe(200);
});
