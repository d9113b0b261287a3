import {randomUUID} from 'node:crypto';
import {toScreen} from '@journal/core/geo/mercator';
import {seedEntries} from '@journal/server/testing/testApi';
import {expect, test} from './support/fixtures';
import {signIn, tap} from './support/steps';
import {colorAt, mapCanvas, mapPins, restingView, steerMap, zoomMapTo} from './support/webMap';

// Rottnest Island, which the bundled coasts put in the sea.
const START = {lat: -32, lng: 115.52};
const MIDWAY = {lat: -32, lng: 115.53};

const walk = () => ({
  id: randomUUID(),
  type: 'walk',
  source: 'tracked',
  startedAt: '2024-05-01T08:00:00Z',
  durationSec: 1200,
  points: [0, 1, 2].map((step) => ({...START, lng: START.lng + step / 100, t: 1_714_550_400_000 + step * 600_000, accuracyM: 5})),
});

const centreOf = async (locator) => {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

test.beforeEach(({serverUrl, member}) => seedEntries(serverUrl, member, [walk(), walk()]));

test('draws routes on land in both styles, and calls no other host', async ({page, member, serverUrl}) => {
  const origins = new Set();
  page.context().on('request', (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin));
  await signIn(page, member);
  const view = await zoomMapTo(page, 13);
  await expect.poll(() => colorAt(page, toScreen(MIDWAY, view))).toBe('#15913f');
  expect(['#f4f2ed', '#e4e0d7']).toContain(await colorAt(page, {x: 30, y: 500}));

  await tap(page, 'Switch to the night map');
  await expect.poll(async () => parseInt((await colorAt(page, toScreen(MIDWAY, view))).slice(3, 5), 16)).toBeGreaterThan(0xa0);

  await zoomMapTo(page, 5);
  expect(await colorAt(page, {x: 30, y: 500})).toBe('#0c2135');
  expect([...origins]).toEqual([serverUrl]);
});

test('a pin is a 40 px button on its start, and the keyboard pans, zooms and presses it', async ({page, member}) => {
  await signIn(page, member);
  const first = await restingView(page);
  const view = await steerMap(page, 'ArrowRight');
  expect(view.lng).toBeGreaterThan(first.lng);

  const pin = mapPins(page);
  await expect(pin).toHaveAccessibleName('2 activities: 2 walks');
  const {x, y} = toScreen(START, view);
  expect(await pin.boundingBox()).toEqual({x: expect.closeTo(x - 20, 0), y: expect.closeTo(y - 20, 0), width: 40, height: 40});

  await page.keyboard.press('Tab');
  await expect(pin).toBeFocused();
  await expect(pin).toHaveCSS('outline-width', '3px');
  await page.keyboard.press('Enter');
  await expect(mapPins(page)).toHaveCount(2);
  await restingView(page);
  await expect(mapCanvas(page)).toBeFocused();
});

test('dragging the map by a pin does not press it, and the wheel zooms over it', async ({page, member}) => {
  await signIn(page, member);
  const first = await restingView(page);
  const {x, y} = await centreOf(mapPins(page));
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 300);
  await expect.poll(async () => (await restingView(page)).zoom).toBeLessThan(first.zoom);

  const zoomed = await restingView(page);
  await page.mouse.down();
  await page.mouse.move(x + 40, y, {steps: 8});
  await page.mouse.up();
  await expect.poll(async () => (await restingView(page)).lng).toBeLessThan(zoomed.lng);
  expect((await restingView(page)).zoom).toBe(zoomed.zoom);
  await expect(mapPins(page)).toHaveCount(1);
});

test('the scale bar follows the zoom, and the pins the style', async ({page, member}) => {
  await signIn(page, member);
  const scale = page.getByText(/^[\d,]+ k?m$/).last();
  const face = mapPins(page).locator('span');
  await zoomMapTo(page, 14);
  await expect(scale).toHaveText('500 m');
  await zoomMapTo(page, 12);
  await expect(scale).toHaveText('2 km');

  await expect(face).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await tap(page, 'Switch to the night map');
  await expect(face).not.toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(face).toHaveText('2');
});

test('without WebGL the map says so, and its routes and pins still work', async ({page, member}) => {
  await page.addInitScript(() => {
    const {getContext} = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  });
  await signIn(page, member);
  await expect(page.getByText('No streets: WebGL is off in this browser')).toBeVisible();
  await expect(page.getByTestId('sketch-line')).toHaveCount(1);

  const pin = page.getByRole('button', {name: '2 activities: 2 walks'});
  const before = await centreOf(pin);
  await page.mouse.move(100, 600);
  await page.mouse.down();
  await page.mouse.move(130, 560, {steps: 3});
  await page.mouse.up();
  await expect.poll(() => centreOf(pin)).toEqual({x: expect.closeTo(before.x + 30, 0), y: expect.closeTo(before.y - 40, 0)});

  await pin.click();
  await page.getByRole('button', {name: /^Walk, .*2024/}).first().click();
  await expect(page).toHaveURL(/entr/);
});
