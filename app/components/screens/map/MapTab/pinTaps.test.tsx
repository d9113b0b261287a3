import {DOOR, FIVE_STARTS, offsetBy, outingsAt, pileOf} from '@journal/core/mapView/testing/outingsAt';
import {seedEntries} from '@journal/server/testing/testApi';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {answerAlert} from '@/testing/answerAlert';
import {SERVER_URL, tap} from '@/testing/launchApp';
import {nativeMaps} from '@/testing/maps/MapsStandIn';
import {mapPins, mapPolylines, mapView, markerMountCount, moveMap, pressMap, topMap} from '@/testing/nativeMap';
import {phoneLocation} from '@/testing/phoneLocation';
import {closestPinsPx, goBack, openMap, pinLabels, pinPoints} from './testing/openMap';

const FIVE_RUNS = '5 activities: 5 runs';
const rows = () => screen.getAllByRole('button', {name: /Run at/});
const fixAt = (position) => [{...position, t: Date.now(), accuracyM: 5}];

test.each(FIVE_STARTS)('acceptance 7: five starts $name are one pin labelled 5, and a tap shows five pins', async ({starts}) => {
  await openMap(starts);
  expect(pinLabels()).toEqual(['5 activities: 3 walks, 2 runs']);
  expect(within(screen.getByTestId('native-marker')).getByText('5', {includeHiddenElements: true})).toBeTruthy();

  await tap('5 activities: 3 walks, 2 runs');
  expect(pinLabels().map((label) => label.split(',')[0])).toEqual(['Run', 'Run', 'Walk', 'Walk', 'Walk']);
  expect(closestPinsPx()).toBeGreaterThan(40);
  expect(pinPoints().filter(({x, y}) => x > 20 && x < 370 && y > 120 && y < 680)).toHaveLength(5);

  await tap(/^Run, Mon 16 Jun/);
  expect(await screen.findByDisplayValue('Outing 4')).toBeOnTheScreen();
});

test('the fan opens even if the map never says that it has stopped', async () => {
  await openMap(pileOf(5));
  nativeMaps.dropsRestEvents = true;
  await tap(FIVE_RUNS);
  await waitFor(() => expect(mapPins()).toHaveLength(5));
});

test('a fan and the camera survive a location tick, a pan, a sync and a visit to an entry', async () => {
  phoneLocation.foreground = 'granted';
  const {member, services} = await openMap(pileOf(5));
  await tap(FIVE_RUNS);
  const fan = mapPins();
  const lines = mapPolylines();

  await act(() => phoneLocation.move(fixAt(offsetBy(10, 10))));
  expect(screen.getAllByTestId('native-marker')).toHaveLength(6);
  expect(mapPolylines().every((props, i) => props === lines[i])).toBe(true);
  await moveMap(offsetBy(5, 0));
  const view = mapView();
  await seedEntries(SERVER_URL, member, outingsAt([offsetBy(5000, 0)]));
  await act(() => services.sync());
  expect(screen.getByRole('heading', {name: /^6 activities/})).toBeOnTheScreen();
  await tap(fan[0].label);
  await screen.findByRole('button', {name: 'Delete entry'});
  await goBack();

  expect(mapPins()).toEqual(fan);
  expect(mapView()).toEqual(view);
  expect(screen.getByRole('button', {name: '5 activities'})).toBeOnTheScreen();
});

test('deleting a member updates the fan and the chip', async () => {
  await openMap(pileOf(5));
  await tap(FIVE_RUNS);
  await tap(/^Run, Fri 20 Jun/);
  await tap('Delete entry');
  await answerAlert('Delete');
  await screen.findByRole('button', {name: '4 activities'});
  expect(mapPins()).toHaveLength(4);
  expect(closestPinsPx()).toBeGreaterThan(40);
});

test.each([
  ['the bare map', () => pressMap(offsetBy(0, -2000))],
  ['the member\'s own zooming', () => moveMap({zoom: 18.5})],
  ['the chip\'s cross', () => tap('Clear the selection')],
])('%s clears the choice', async (_, clear) => {
  await openMap(pileOf(5));
  await tap(FIVE_RUNS);
  await clear();
  expect(pinLabels()).toEqual([FIVE_RUNS]);
  expect(screen.queryByRole('button', {name: '5 activities'})).toBeNull();
});

test('Android\'s Back clears the choice before it leaves the app', async () => {
  await openMap(pileOf(5));
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await tap(FIVE_RUNS);
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(pinLabels()).toEqual([FIVE_RUNS]);
});

test('a pile opens its list at once, newest first under months, and the list is still there after a row is deleted', async () => {
  await openMap(pileOf(300));
  await tap('300 activities: 300 runs');
  expect(screen.getByRole('heading', {name: 'June 2025'})).toBeOnTheScreen();
  expect(rows().length).toBeLessThan(60);
  expect(rows()[0]).toHaveAccessibleName(/^Fri 20 Jun 2025, Run at .*, 400 m$/);

  await act(async () => fireEvent.press(rows()[1]));
  expect(await screen.findByDisplayValue('Outing 1')).toBeOnTheScreen();
  expect(screen.queryByText('June 2025', {includeHiddenElements: true})).toBeNull();
  await tap('Delete entry');
  await answerAlert('Delete');
  expect(await screen.findByRole('heading', {name: '299 activities'})).toBeOnTheScreen();
  expect(rows()[1]).toHaveAccessibleName(/^Wed 18 Jun/);
});

test('a large cluster splits, its chip lists it, and a tap on another cluster replaces the choice', async () => {
  await openMap([...pileOf(10), ...pileOf(4, offsetBy(150, 0))]);
  await tap('14 activities: 14 runs');
  expect(pinLabels()).toEqual(['10 activities: 10 runs', '4 activities: 4 runs']);
  await tap('14 activities');
  expect(rows()[0]).toBeOnTheScreen();
  await tap('Close');
  await tap('4 activities: 4 runs');
  await tap('4 activities');
  expect(rows()).toHaveLength(4);
});

test('the chosen cluster\'s routes are lit and the rest dimmed', async () => {
  await openMap([{...DOOR, bearing: 0}, {...DOOR, bearing: 0}, {...offsetBy(-200, -30), type: 'bike', bearing: 90}]);
  await moveMap({...DOOR, zoom: 16});
  const colours = () => mapPolylines().map(({strokeColor}) => strokeColor);
  await waitFor(() => expect(colours()).toEqual(expect.arrayContaining(['#e4570fff', '#2f6fedff'])));
  await tap('2 activities: 2 runs');
  await waitFor(() => expect(colours()).toContain('#e4570fff'));
  expect(colours()).not.toContain('#2f6fedff');
  await tap('Clear the selection');
  expect(colours()).toContain('#2f6fedff');
});

test('a pan or zoom remounts no marker that stays in view, and pins never overlap', async () => {
  await openMap(Array.from({length: 60}, (_, i) => offsetBy(37 * i % 900, 91 * i % 1300)));
  const places = () => mapPins().map(({lat, lng}) => `${lat},${lng}`);
  const moves = [offsetBy(600, 500), {zoom: 14.6}, {zoom: 15.3}, offsetBy(300, 800), {zoom: 16.1}, {zoom: 15}, {zoom: 13.2}];
  for (const move of moves) {
    const [before, mounts] = [places(), markerMountCount()];
    await moveMap(move);
    const arrivals = places().filter((place) => !before.includes(place));
    expect(arrivals.length).toBeLessThan(places().length);
    expect(markerMountCount() - mounts).toBe(arrivals.length);
    expect(closestPinsPx()).toBeGreaterThanOrEqual(40);
  }
});

test('a zoom changes the pins and lines without rendering the map itself', async () => {
  await openMap(Array.from({length: 60}, (_, i) => offsetBy(37 * i % 900, 91 * i % 1300)));
  await moveMap({zoom: 13});
  const [{props}, pins, lines] = [topMap(), mapPins(), mapPolylines()];
  await moveMap({zoom: 15});
  expect(mapPins().length).toBeGreaterThan(pins.length);
  await waitFor(() => expect(mapPolylines()).not.toEqual(lines));
  expect(topMap().props === props).toBe(true);
});
