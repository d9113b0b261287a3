import {setFault} from '@journal/server/testing/testApi';
import {expect, test} from './support/fixtures';
import {openMap} from './support/mapSteps';
import {signIn, tap} from './support/steps';
import {mapCanvas, mapPins, restingView} from './support/webMap';

const LAKE = {lat: -31.92, lng: 115.8};

test.describe('with location allowed', () => {
  test.use({permissions: ['geolocation'], geolocation: {latitude: LAKE.lat, longitude: LAKE.lng, accuracy: 5}});

  test('a favourite is found, saved after a failure, shown on the map, renamed and deleted', async ({page, member, serverUrl}) => {
    await signIn(page, member);
    await tap(page, 'Favourites');
    await page.getByRole('textbox', {name: 'Search cities and favourites'}).pressSequentially('sao paulo');
    await tap(page, /^São Paulo, São Paulo, Brazil, 13,5\d\d km$/);
    await page.getByRole('textbox', {name: 'Name'}).fill('<b>Sampa</b> 🐕');
    await setFault(serverUrl, {member: member.id, mode: 'fail', call: 'POST /api/favourites', times: 1});
    await tap(page, 'Save favourite');
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
    await tap(page, 'Save favourite');
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await page.reload();
    await tap(page, /^<b>Sampa<\/b> 🐕, São Paulo, Brazil/);
    await tap(page, 'Show on map');
    await expect.poll(async () => (await restingView(page)).lat).toBeCloseTo(-23.55, 1);
    await tap(page, 'Favourite: <b>Sampa</b> 🐕');
    await tap(page, 'Rename');
    await page.getByRole('textbox', {name: 'Name'}).fill('Paulista');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', {name: 'Paulista'})).toBeVisible();
    await tap(page, 'Delete favourite');
    await tap(page, 'Delete');
    await expect(mapPins(page)).toHaveCount(0);
  });

  test('home is suggested from the position, and can be changed by a search', async ({page, member}) => {
    await signIn(page, member);
    await page.goto('/settings/home');
    await tap(page, 'Use my position');
    await tap(page, 'Yes, Perth is my city');
    await expect(page.getByText(/^You are #\d+ of \d+ members? in Perth$/)).toBeVisible();

    await page.getByRole('textbox', {name: 'Search for your city'}).fill('München');
    await tap(page, /^Munich, Bavaria, Germany/);
    await expect(page.getByText(/^You are #\d+ of \d+ members? in Munich$/)).toBeVisible();
    const preview = page.locator('.maplibregl-map').filter({has: page.getByRole('button', {name: 'Home', exact: true})});
    await expect.poll(async () => JSON.parse(await preview.getAttribute('data-view'))?.lat).toBeCloseTo(48.14, 1);
  });
});

test('a held press on the map saves that spot', async ({page, member, serverUrl}) => {
  await openMap({page, serverUrl, member}, [LAKE, LAKE]);
  const spot = {x: 90, y: 560};
  await mapCanvas(page).hover({position: spot});
  await page.mouse.down();
  const name = page.getByRole('textbox', {name: 'Name'});
  await name.waitFor();
  await page.mouse.up();
  await name.fill('Bench');
  await tap(page, 'Save favourite');

  const pin = await page.getByRole('button', {name: 'Favourite: Bench'}).boundingBox();
  const map = await mapCanvas(page).boundingBox();
  expect(Math.hypot(pin.x + pin.width / 2 - map.x - spot.x, pin.y + pin.height / 2 - map.y - spot.y)).toBeLessThan(2);
  await expect(mapPins(page)).toHaveCount(2);
});
