import {seedHistory} from '@journal/server/testing/testApi';
import {expect, test} from './support/fixtures';
import {fillSignIn, signIn, tap} from './support/steps';
import {mapPins, restingView} from './support/webMap';

const MAP_FILE = /WebMap-.*\.js$|\/map\//;

/** A worker that holds the database's files as a busy one does once its page has gone. It says when it has them. */
const LINGERING_WORKER = `(async () => {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  self.held = [];
  for await (const file of folder.values()) {
    const hold = () => file.createSyncAccessHandle().catch(hold);
    held.push(await hold());
  }
  postMessage('held');
})()`;

test('the map library and the world stay out of the first load until someone signs in', async ({page, member}) => {
  const fetched = [];
  page.on('response', async (response) => fetched.push({url: response.url(), body: await response.text().catch(() => '')}));
  const mapFiles = () => fetched.filter(({url, body}) => MAP_FILE.test(url) || body.includes('GPUInitializationError')).map(({url}) => url);
  await fillSignIn(page, member);
  expect(fetched.map(({url}) => url)).toContainEqual(expect.stringMatching(/index-.*\.js$/));
  expect(mapFiles()).toEqual([]);

  await tap(page, 'Sign in');
  await restingView(page);
  await expect.poll(mapFiles).toEqual(expect.arrayContaining([expect.stringContaining('WebMap'), expect.stringContaining('/map/world/')]));
});

test("a reload waits for the last page's worker to let go of the database", async ({page, context, member, serverUrl}) => {
  await seedHistory(serverUrl, member, {outings: 5});
  await signIn(page, member);
  await expect(mapPins(page).first()).toBeVisible();
  await page.goto('/api/health');
  await page.evaluate((source) => new Promise((held) => {
    window.lingering = Object.assign(new Worker(URL.createObjectURL(new Blob([source]))), {onmessage: () => held(true)});
  }), LINGERING_WORKER);

  const next = await context.newPage();
  await next.goto('/map');
  await next.waitForEvent('load');
  await page.close();
  await expect(mapPins(next).first()).toBeVisible();
});
