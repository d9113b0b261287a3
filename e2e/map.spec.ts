import {toScreen} from '@journal/core/geo/mercator';
import {DOOR, FIVE_STARTS, offsetBy, pileOf} from '@journal/core/mapView/testing/outingsAt';
import {expect, test} from './support/fixtures';
import {closestPx, openMap, scrollToRow} from './support/mapSteps';
import {openTab, tap} from './support/steps';
import {colorAt, drawnPins, mapCanvas, mapPins, restingView, steerMap} from './support/webMap';

test.use({timezoneId: 'UTC'});

const note = (page) => page.getByRole('textbox', {name: 'Note'});

for (const {name, starts} of FIVE_STARTS) {
  test(`acceptance 7: five starts ${name} are one pin labelled 5, and a tap shows five pins`, async ({page, serverUrl, member}) => {
    await openMap({page, serverUrl, member}, starts);
    await expect(mapPins(page)).toHaveText(['5']);
    await tap(page, '5 activities: 3 walks, 2 runs');
    await expect(mapPins(page)).toHaveCount(5);
    const view = await restingView(page);
    await expect.poll(async () => closestPx(await drawnPins(page))).toBeGreaterThan(40);

    for (const day of [20, 19, 18, 17, 16]) {
      await mapPins(page).and(page.getByLabel(`${day} Jun`)).click();
      await expect(note(page)).toHaveValue(`Outing ${20 - day}`);
      await page.goBack();
    }
    await expect(mapPins(page)).toHaveCount(5);
    expect(await restingView(page)).toEqual(view);
  });
}

test('the keyboard opens a cluster; a pan keeps the fan; Escape, zooming and the bare map close it', async ({page, serverUrl, member}) => {
  await openMap({page, serverUrl, member}, pileOf(5, {bearing: 0}));
  const clearings = [() => page.keyboard.press('Escape'), () => steerMap(page, 'Minus'), () => page.mouse.click(40, 600)];
  for (const clear of clearings) {
    await mapPins(page).press('Enter');
    await expect(mapPins(page)).toHaveCount(5);
    await steerMap(page, 'ArrowLeft');
    await expect(mapPins(page)).toHaveCount(5);
    await clear();
    await expect(mapPins(page)).toHaveText(['5']);
    await expect(page.getByRole('button', {name: '5 activities', exact: true})).toBeHidden();
  }
});

test('a pile\'s list comes back scrolled as it was, and Escape closes only the list', async ({page, serverUrl, member}) => {
  await openMap({page, serverUrl, member}, pileOf(400));
  await tap(page, '400 activities: 400 runs');
  const row = await scrollToRow(page, /^Wed 12 Mar 2025/);
  expect(await page.getByRole('dialog').getByRole('button').count()).toBeLessThan(120);
  const place = await row.boundingBox();
  await row.click();
  await expect(note(page)).toHaveValue('Outing 100');
  await page.goBack();
  await expect.poll(() => row.boundingBox()).toEqual(place);

  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', {name: '400 activities', exact: true})).toBeVisible();
});

test('a click on a route opens it, and Show on map brings it out of its pile', async ({page, serverUrl, member}) => {
  const [outing] = await openMap({page, serverUrl, member}, [{...DOOR, bearing: 180}, ...pileOf(20, {bearing: 0})]);
  const {x, y} = toScreen(outing.points[2], await restingView(page));
  await page.mouse.click(x, y);
  await expect(note(page)).toHaveValue('Outing 0');
  await tap(page, 'Show on map');
  await expect(mapPins(page)).toHaveAccessibleName('Run, Fri 20 Jun 2025, 400 m');
  await expect(mapPins(page)).toBeInViewport();
});

for (const isFetched of [true, false]) {
  test(`routes are drawn when the script of their worker ${isFetched ? 'loads' : 'is out of reach'}`, async ({page, context, serverUrl, member}) => {
    if (!isFetched) await context.route(/lineWorker/, (route) => route.abort());
    // Then only the worker can draw them.
    else await page.addInitScript(() => Object.defineProperty(Worker.prototype, 'onerror', {set: () => {}}));
    const [outing] = await openMap({page, serverUrl, member}, [{...DOOR, bearing: 180}]);
    const onRoute = toScreen(outing.points[2], await restingView(page));
    await expect.poll(() => colorAt(page, onRoute)).toBe('#e4570f');
  });
}

test('the map fills a wide window, and keeps its camera through a change of tab and a reload', async ({page, serverUrl, member}) => {
  await page.setViewportSize({width: 1400, height: 900});
  await openMap({page, serverUrl, member}, [DOOR, offsetBy(2000, 0)]);
  expect(await mapCanvas(page).boundingBox()).toMatchObject({x: 0, y: 0, width: 1400});
  await steerMap(page, 'Equal');
  const {lat, lng, zoom} = await steerMap(page, 'ArrowDown');
  await openTab(page, 'Journal');
  await openTab(page, 'Map');
  await restingView(page);
  await page.reload();
  expect(await restingView(page)).toMatchObject({lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6), zoom: expect.closeTo(zoom)});
});

test('the web app calls no host but its own server', async ({page, context, serverUrl, member}) => {
  const origins = new Set();
  const refused = [];
  context.on('request', (request) => !request.url().startsWith('data:') && origins.add(new URL(request.url()).origin));
  // The page's security policy would stop such a call before it became a request.
  page.on('console', (message) => message.text().includes('Content Security Policy') && refused.push(message.text()));
  await openMap({page, serverUrl, member}, [DOOR, {lat: 48.85, lng: 2.35}]);
  await tap(page, 'Switch to the night map');
  await tap(page, 'Fit all');
  await expect(mapPins(page)).toHaveCount(2);
  await restingView(page);
  await mapPins(page).first().click();
  await expect(note(page)).toBeVisible();
  await page.goBack();
  await openTab(page, 'Journal');
  await expect(page.getByRole('article')).toHaveCount(2);
  expect([...origins]).toEqual([serverUrl]);
  expect(refused).toEqual([]);
});
