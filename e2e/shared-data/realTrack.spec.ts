import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {formatDistance} from '@journal/core/format/formatDistance';
import {spawnServer} from '@journal/server/testing/spawnServer';
import {signUp} from '@journal/server/testing/testApi';
import {expect, test} from '@playwright/test';
import {openTab, signIn, tap} from '../support/steps';
import {installGps, playFixes, skipMinutes} from '../support/fakeGps';
import {finishAndSave, startOuting} from '../support/recordingSteps';

const MAIN = fileURLToPath(new URL('../../server/main.ts', import.meta.url));
const track = JSON.parse(readFileSync(new URL('../../../shared/data/tracks/walk-segments-jump.json', import.meta.url), 'utf8'));
const distance = formatDistance(track.expectedDistanceM, 'km');

let dataDir;
let server;

test.beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'real-track-'));
  server = await spawnServer(MAIN, {DATA_DIR: dataDir, DATABASE_URL: ''});
});

test.afterEach(async () => {
  await server.stop();
  rmSync(dataDir, {recursive: true});
});

async function expectTheWalk(page) {
  await openTab(page, 'Journal');
  await expect(page.getByRole('article')).toContainText(distance);
  await expect(page.getByRole('article').locator('img')).toBeVisible();
  await expect(page.getByText('pending sync')).toBeHidden();
  await openTab(page, 'Map');
  await expect(page.getByRole('button', {name: new RegExp(`walk.*${distance}`, 'i')}).first()).toBeVisible();
}

test('a real walk with pauses is recorded, and outlives a server restart', async ({page, browser}) => {
  const member = await signUp(server.url);
  await installGps(page);
  await signIn(page, member, server.url);
  await startOuting(page, 'Walk');
  for (const [index, segment] of track.segments.entries()) {
    if (index > 0) {
      await tap(page, 'Pause');
      await skipMinutes(page, 5);
      await tap(page, 'Resume');
      await page.getByRole('button', {name: 'Pause'}).waitFor();
    }
    await playFixes(page, segment.map(([lat, lng, seconds, accuracyM]) => ({lat, lng, t: seconds * 1000, accuracyM})));
  }
  await finishAndSave(page);
  await expectTheWalk(page);

  await server.stop();
  server = await spawnServer(MAIN, {DATA_DIR: dataDir, DATABASE_URL: ''});
  const other = await browser.newPage();
  await signIn(other, member, server.url);
  await expectTheWalk(other);
  await other.close();
});
