import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {serverForTests} from '../testing/serverForTests';

const PAGE = '<!doctype html><title>Journal</title>';
const BUNDLE = `index-${'0a'.repeat(16)}.js`;
const DEV_ORIGIN = 'http://localhost:8081';

const folder = await mkdtemp(join(tmpdir(), 'journal-web-'));
afterAll(() => rm(folder, {recursive: true}));
const files = {'index.html': PAGE, [BUNDLE]: 'void 0;'.repeat(1000), 'worker.mjs': '', 'Perth 100% #1.pmtiles': '0123456789'.repeat(1000)};
for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);

const {url, asNobody} = await serverForTests({webAppDir: folder, basemapFile: join(folder, 'Perth 100% #1.pmtiles'), corsOrigins: [DEV_ORIGIN]});
const bare = await serverForTests();

test('every link of the app gets its page, which is checked on each visit', async () => {
  for (const path of ['/', '/journal', '/entries/7?from=a.b']) {
    const response = await fetch(url + path);
    expect([response.status, await response.text(), response.headers.get('cache-control')]).toEqual([200, PAGE, 'no-cache']);
  }
});

test('a missing file or call is a 404 that nobody keeps', async () => {
  for (const path of ['/api', '/api/nothing', `/${BUNDLE.replace('index', 'gone')}`]) {
    const response = await fetch(url + path);
    expect([response.status, await response.json()]).toEqual([404, {message: expect.any(String)}]);
    expect(response.headers.get('cache-control')).toMatch(/^no-/);
  }
});

test('only a file with a hash in its name is kept for good, and it is compressed', async () => {
  const {headers} = await fetch(`${url}/${BUNDLE}`);
  expect([headers.get('cache-control'), headers.get('content-encoding')]).toEqual(['public, max-age=31536000, immutable', 'gzip']);
  expect((await fetch(`${url}/worker.mjs`)).headers.get('cache-control')).toBe('no-cache');
});

test('the page may reach no other host, and works over plain HTTP', async () => {
  const policy = (await fetch(`${url}/journal`)).headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/\*|https?:|'unsafe-eval'|upgrade-insecure-requests/);
});

test('the basemap is named in the settings and served in ranges', async () => {
  expect((await bare.asNobody('GET', '/config')).body).toEqual({basemapUrl: null, providers: []});
  const {basemapUrl} = (await asNobody('GET', '/config')).body;
  const response = await fetch(url + basemapUrl, {headers: {'range': 'bytes=3-5002', 'accept-encoding': 'gzip'}});
  expect([response.status, response.headers.get('content-range')]).toEqual([206, 'bytes 3-5002/10000']);
  expect(response.headers.get('content-encoding')).toBeNull();
  expect(await response.text()).toBe('3456789012'.repeat(500));
});

test('another origin is let in only when it is listed', async () => {
  const allowed = async (serverUrl, origin) =>
    (await fetch(`${serverUrl}/api/me`, {method: 'OPTIONS', headers: {origin, 'access-control-request-method': 'PATCH'}}))
      .headers.get('access-control-allow-origin');
  expect(await allowed(url, DEV_ORIGIN)).toBe(DEV_ORIGIN);
  expect([await allowed(url, 'http://localhost:9'), await allowed(bare.url, DEV_ORIGIN)]).toEqual([null, null]);
});
