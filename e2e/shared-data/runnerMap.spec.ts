// A real runner's thousand starts, a quarter of them at one door.
import {readFileSync} from 'node:fs';
import {buildPinIndex} from '@journal/core/clustering/buildPinIndex';
import {toScreen} from '@journal/core/geo/mercator';
import {metresBetween} from '@journal/core/geo/metresBetween';
import {format} from 'date-fns';
import {expect, test} from '../support/fixtures';
import {closestPx, openMap, scrollToRow} from '../support/mapSteps';
import {tap} from '../support/steps';
import {drawnPins, restingView, steerMap} from '../support/webMap';

const STARTS = JSON.parse(readFileSync('../shared/data/starts/runner-a.json', 'utf8')).starts.map(([lat, lng, type]) => ({lat, lng, type}));
const pileAround = (start) => STARTS.filter((other) => metresBetween(start, other) <= 20);
const [PILE] = STARTS.map(pileAround).sort((a, b) => b.length - a.length);

test.use({contextOptions: {reducedMotion: 'reduce'}});

/** Zooms by keyboard, dragging `target` back to the middle when it strays, and checks the pins at each rest. */
async function approach(page, target, zoom) {
  for (let view = await restingView(page); ; view = await steerMap(page, view.zoom < zoom ? 'Equal' : 'Minus')) {
    const {x, y} = toScreen(target, view);
    if (Math.hypot(x - view.width / 2, y - view.height / 2) > 40) {
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(view.width / 2, view.height / 2, {steps: 3});
      await page.waitForTimeout(300);
      await page.mouse.up();
    }
    await expect.poll(async () => closestPx(await drawnPins(page))).toBeGreaterThan(39.99);
    if (Math.abs(view.zoom - zoom) <= 0.5) return restingView(page);
  }
}

test('pins never overlap, add up to the header, and one run of the pile is three taps away from any zoom', async ({page, serverUrl, member}) => {
  test.slow();
  expect(PILE).toHaveLength(274);
  const outings = await openMap({page, serverUrl, member}, STARTS);
  const index = buildPinIndex(outings.map(({id, type, points}) => ({...points[0], id, type})));
  const place = STARTS.indexOf(PILE[15]);
  const wanted = {...STARTS[place], id: outings[place].id};

  await tap(page, 'Fit all');
  await expect(page.getByRole('heading', {name: /^1,016 activities/})).toBeVisible();
  await expect.poll(async () => (await drawnPins(page)).reduce((sum, {count}) => sum + count, 0)).toBe(1016);

  for (const zoom of [1, 7, 12, 16, 19, 21]) {
    const view = await approach(page, wanted, zoom);
    const pin = index.pinHolding(wanted, view.zoom);
    const {x, y} = toScreen(pin, view);
    await page.mouse.click(x, y);
    if (pin.count > 1) {
      const chip = page.getByRole('button', {name: `${pin.count.toLocaleString('en')} activities`, exact: true, includeHidden: true});
      await expect(chip).toBeAttached();
      if (await page.locator('[aria-modal]').count() === 0) await chip.click();
      await (await scrollToRow(page, new RegExp(`^${format(outings[place].startedAt, 'EEE d MMM yyyy')}`))).click();
    }
    await expect(page.getByRole('textbox', {name: 'Note'})).toHaveValue(`Outing ${place}`);
    await page.goBack();
    if (pin.count === 1) continue;
    await tap(page, 'Close');
    await tap(page, 'Clear the selection');
  }
});
