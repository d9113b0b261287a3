import {existsSync} from 'node:fs';
import {utimes} from 'node:fs/promises';
import {request} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {LIMITS} from '@journal/core/limits';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {lockPathOf} from './db/lockFolder';
import {callerAt, joinAt, pointsOf, walkOf} from './testing/fixtures';
import {createScratchInstall} from './testing/scratchInstall';

const KILLS = 20;

const install = await createScratchInstall();
const {DATA_DIR: dataDir, DATABASE_URL: postgres} = install.settings;
afterAll(install.remove);

async function start(env = {}) {
  const server = await install.serve(env);
  onTestFinished(async () => void await server.stop());
  return server;
}

test.skipIf(postgres)('a second server on the same folder is refused, and the first goes on', async () => {
  const first = await start();
  await expect(start()).rejects.toThrow(`exited with 1: Another server is using ${dataDir}.`);
  expect((await callerAt(first.url)('GET', '/health')).status).toBe(200);
});

test('a shutdown finishes the upload under way, and the log holds no token or position', async () => {
  const server = await start({LOG_LEVEL: 'info'});
  const {token, email, password, call} = await joinAt(server.url);
  for (const path of ['/routes', '/places/city', '/nowhere', '/%zz']) await call('GET', `${path}?lat=-31.92&lng=115.8`);
  await call('POST', '/favourites', {lat: -31.92, lng: 'refused'});
  await call('POST', '/auth/login', `{"email": "${email}", "password": "${password}" and no end`);
  const headers = {'authorization': `Bearer ${token}`, 'content-type': 'application/json'};
  const upload = request(`${server.url}/api/entries`, {method: 'POST', headers});
  const status = new Promise((resolve, reject) => upload.on('response', (reply) => resolve(reply.resume().statusCode)).on('error', reject));
  upload.write(' ');
  await expect.poll(server.output, {timeout: 10_000}).toContain('/api/entries');
  const exitCode = server.stop('SIGINT');
  await sleep(200);
  upload.end(JSON.stringify(walkOf()));

  expect([await status, await exitCode, existsSync(lockPathOf(dataDir))]).toEqual([200, 0, false]);
  for (const secret of [token, email, password, '-31.9']) expect(server.output()).not.toContain(secret);
});

test('with TRUST_PROXY, each address behind the proxy has its own allowance', async () => {
  const {url} = await start({TRUST_PROXY: '127.0.0.1'});
  const guessFrom = async (address) => (await fetch(`${url}/api/auth/login`, {
    method: 'POST',
    headers: {'content-type': 'application/json', 'x-forwarded-for': address},
    body: JSON.stringify({email: 'nobody@example.com', password: 'a wrong guess'}),
  })).status;
  await Promise.all(Array(LIMITS.failedSignInsPerMinute).fill('192.0.2.1').map(guessFrom));
  expect([await guessFrom('192.0.2.1'), await guessFrom('192.0.2.2')]).toEqual([429, 422]);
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
