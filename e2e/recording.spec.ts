import {DOOR, fixAt, fixesNorth} from '@journal/core/tracking/testing/fixesNorth';
import {uploadedEntries} from '@journal/server/testing/testApi';
import {openTab, signIn, startEntry, tap} from './support/steps';
import {installGps, playFixes, skipMinutes} from './support/fakeGps';
import {expect, test} from './support/fixtures';
import {finishAndSave, startOuting} from './support/recordingSteps';

test('acceptance 3: a 200 m walk with a tag becomes an entry with a route image and a tag pin', async ({page, member, serverUrl}) => {
  await installGps(page);
  await signIn(page, member);
  await startOuting(page, 'Walk');
  await expect(page.getByText('Waiting for GPS')).toBeVisible();
  await expect(page.getByText('A browser records only while this tab is in front.')).toBeVisible();
  await playFixes(page, fixesNorth(100, 0));
  await expect(page.getByText('100 m', {exact: true}).last()).toBeVisible();

  await tap(page, 'Drop a tag');
  await page.getByRole('textbox', {name: 'Label'}).fill('Old <b>oak</b>');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Add photo');
  await (await chooser).setFiles('app/assets/icon.png');
  await page.getByRole('button', {name: 'Remove photo'}).waitFor();
  await tap(page, 'Add tag');
  await playFixes(page, fixesNorth(100, 0, 100));
  await finishAndSave(page);

  await expect(page.getByRole('article')).toContainText('200 m');
  await expect.poll(() => uploadedEntries(serverUrl, member))
    .toMatchObject([{type: 'walk', distanceM: expect.closeTo(200, 1), routeImageUrl: expect.stringContaining('/api/media/')}]);
  await expect(page.getByRole('article').locator('img')).toBeVisible();
  await page.getByRole('article').click();
  await tap(page, 'Tag: Old <b>oak</b>');
  await expect(page.getByRole('dialog', {name: 'Old <b>oak</b>'}).locator('img')).toBeVisible();
});

test('acceptance 11: a run saved with no network is pending, and uploads when the network returns', async ({page, member, serverUrl, context}) => {
  await installGps(page);
  await signIn(page, member);
  await context.setOffline(true);
  await startOuting(page, 'Run');
  await playFixes(page, fixesNorth(300, 0));
  await finishAndSave(page);
  await expect(page.getByText('pending sync')).toBeVisible();
  expect(await uploadedEntries(serverUrl, member)).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText('pending sync')).toBeHidden();
  expect(await uploadedEntries(serverUrl, member)).toMatchObject([{type: 'run', distanceM: expect.closeTo(300, 1)}]);
});

test('acceptance 12: with location denied, tracking says how to allow it', async ({page, member, context}) => {
  await context.grantPermissions([]);
  await signIn(page, member);
  await startEntry(page, 'Walk');
  await expect(page.getByText(/browser’s settings for this site/)).toBeVisible();
  await expect(page.getByRole('button', {name: 'Start walk'})).toBeHidden();

  await context.grantPermissions(['geolocation']);
  await tap(page, 'Try again');
  await expect(page.getByRole('button', {name: 'Start walk'})).toBeVisible();
});

test('a walk survives a closed tab, and the hour away is not counted', async ({page, member, serverUrl}) => {
  await installGps(page);
  await signIn(page, member);
  await startOuting(page, 'Walk');
  await playFixes(page, fixesNorth(200, 0));
  await expect(page.getByText('200 m', {exact: true}).last()).toBeVisible();
  await page.goto('/api/health');
  await skipMinutes(page, 60);

  await page.goto('/');
  await openTab(page, 'Journal');
  await tap(page, /^Return to your walk\. Paused/);
  await expect(page.getByText('Paused when the app was closed')).toBeVisible();
  await tap(page, 'Resume');
  await page.getByRole('button', {name: 'Pause'}).waitFor();
  await playFixes(page, fixesNorth(100, 0, 900));
  await finishAndSave(page);
  await expect.poll(() => uploadedEntries(serverUrl, member))
    .toMatchObject([{distanceM: expect.closeTo(300, 1), durationSec: expect.closeTo(180, -2)}]);
});

test('the browser’s own receiver feeds a recording', async ({page, member, context}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: DOOR.lat, longitude: DOOR.lng, accuracy: 80});
  await signIn(page, member);
  await startOuting(page, 'Kayak');
  await context.setGeolocation({latitude: DOOR.lat, longitude: DOOR.lng, accuracy: 70});
  await expect(page.getByText('Weak GPS signal')).toBeVisible();
  await context.setGeolocation({latitude: DOOR.lat, longitude: DOOR.lng, accuracy: 5});
  await expect(page.getByText('Recording', {exact: true})).toBeVisible();
  await expect(async () => {
    await context.setGeolocation({latitude: fixAt(12, 0).lat, longitude: DOOR.lng, accuracy: 5});
    await expect(page.getByText('12 m', {exact: true}).last()).toBeVisible({timeout: 500});
  }).toPass();
});
