import {clearFaults, seedEntries, setFault} from '@journal/server/testing/testApi';
import sharp from 'sharp';
import {expect, test} from './support/fixtures';
import {openTab, signIn, startEntry, tap} from './support/steps';

const canalWalk = () =>
  ({id: crypto.randomUUID(), type: 'walk', source: 'manual', startedAt: '2026-05-04T07:00:00Z', durationSec: 600, note: 'By the canal'});

test('a second tab offers "Use here", and the two can hand the journal back and forth', async ({page, context, member, serverUrl}) => {
  await seedEntries(serverUrl, member, [canalWalk()]);
  await signIn(page, member);
  await openTab(page, 'Journal');
  await expect(page.getByText('By the canal')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/journal');

  for (const [taker, giver] of [[second, page], [page, second], [second, page]]) {
    await tap(taker, 'Use here');
    await expect(taker.getByText('By the canal')).toBeVisible();
    await expect(giver.getByRole('heading', {name: 'Already open in another tab'})).toBeVisible();
  }
});

test('while the server fails, a reload shows the cached history under the failure message', async ({page, member, serverUrl}) => {
  await seedEntries(serverUrl, member, [canalWalk()]);
  await signIn(page, member);
  await openTab(page, 'Journal');
  await expect(page.getByText('By the canal')).toBeVisible();
  // The cache is written behind the display. Asking for changes shows that it has been.
  const askedForChanges = page.waitForRequest(/\/api\/changes/);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await askedForChanges;

  await setFault(serverUrl, {member: member.id, mode: 'fail'});
  await page.reload();
  await expect(page.getByText('By the canal')).toBeVisible();
  await openTab(page, 'Map');
  await expect(page.getByText("Couldn't load your routes")).toBeVisible();
  await clearFaults(serverUrl, member.id);
  await expect(page.getByText("Couldn't load your routes")).toBeHidden();
});

test('a page that is not on HTTPS or localhost says why it cannot work', async ({page, request}) => {
  // The test server's own pages, under a name that the browser does not trust.
  await page.route('http://journal.test/**', async (route) =>
    route.fulfill({response: await request.get(new URL(route.request().url()).pathname)}));
  await page.goto('http://journal.test/');
  await expect(page.getByText('only over HTTPS or on localhost')).toBeVisible();
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('a rotated photo stays upright through a reload while pending, and shows in another browser', async ({page, browser, member, serverUrl}) => {
  const buffer = await sharp({create: {width: 2400, height: 1800, channels: 3, background: 'teal'}}).withMetadata({orientation: 6}).jpeg().toBuffer();
  const sizeShownOn = (shown) => shown.getByRole('article').locator('img').first().evaluate((image) => [image.naturalWidth, image.naturalHeight]);
  await setFault(serverUrl, {member: member.id, mode: 'fail', call: 'POST /api/media'});
  await signIn(page, member);
  await startEntry(page, 'Photo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photos')]);
  await chooser.setFiles({name: 'heron.jpg', mimeType: 'image/jpeg', buffer});
  await page.getByRole('img', {name: 'Photo 1'}).waitFor();
  await tap(page, 'Save');
  await expect(page.getByText('pending sync')).toBeVisible();

  await page.goto('/journal');
  await expect.poll(() => sizeShownOn(page)).toEqual([1200, 1600]);
  await clearFaults(serverUrl, member.id);
  await expect(page.getByText('pending sync')).toBeHidden({timeout: 60_000});

  const elsewhere = await browser.newPage();
  await signIn(elsewhere, member, serverUrl);
  await openTab(elsewhere, 'Journal');
  await expect.poll(() => sizeShownOn(elsewhere)).toEqual([1200, 1600]);
  await elsewhere.close();
});
