import {randomUUID} from 'node:crypto';
import {toScreen} from '@journal/core/geo/mercator';
import {DOOR, offsetBy, outingsAt, pileOf} from '@journal/core/mapView/testing/outingsAt';
import {clearFaults, seedEntries, setFault, signUp} from '@journal/server/testing/testApi';
import {act, screen, waitFor} from '@testing-library/react-native';
import {launchApp, launchSignedIn, openTab, SERVER_URL, tap} from '@/testing/launchApp';
import {layOutMap, mapPins, mapPolylines, mapView, moveMap, pressMap, topMap} from '@/testing/nativeMap';
import {phoneLocation} from '@/testing/phoneLocation';
import {sampleGymSession} from '@/testing/sampleEntries';
import {openMap, pinLabels} from './testing/openMap';

const RETRY = 'Couldn\'t load your routes — Retry';
const FAR_AWAY = {lat: -33.87, lng: 151.21};
const header = () => screen.getAllByRole('heading', {name: /activit/})[0];
const savedRouteAlong = (from, to) => ({id: randomUUID(), name: 'Lake loop', points: [from, to].map((point) => ({...point, segment: 0}))});

function isOnScreen(position) {
  const {x, y} = toScreen(position, mapView());
  return x > 0 && x < mapView().width && y > 0 && y < mapView().height;
}

async function signInWithFault(outings, fault) {
  const member = await signUp(SERVER_URL);
  await seedEntries(SERVER_URL, member, outings);
  await setFault(SERVER_URL, {member: member.id, ...fault});
  const services = await launchApp();
  await act(() => services.membership.signIn(member));
  return member;
}

describe('loading', () => {
  test('shows a spinner, and neither map nor stats, until the last page', async () => {
    const member = await signInWithFault(outingsAt(pileOf(501)), {mode: 'slow', call: 'page=2', delayMs: 60_000});
    await screen.findByLabelText('Loading your routes');
    await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
    expect(screen.queryByTestId('map-surface')).toBeNull();
    expect(screen.queryByText(/activities/)).toBeNull();
    await clearFaults(SERVER_URL, member.id);
    await layOutMap();
    expect(header()).toHaveTextContent(/^501 activities/);
  });

  test('offers Retry when the first load fails', async () => {
    const member = await signInWithFault(outingsAt(pileOf(2)), {mode: 'fail', call: '/api/routes'});
    await screen.findByRole('button', {name: RETRY});
    expect(screen.queryByTestId('map-surface')).toBeNull();
    await clearFaults(SERVER_URL, member.id);
    await tap(RETRY);
    await layOutMap();
    expect(pinLabels()).toEqual(['2 activities: 2 runs']);
  });

  test('shows a later failure over the last complete history', async () => {
    const {member, services} = await openMap(pileOf(2));
    await setFault(SERVER_URL, {member: member.id, mode: 'fail', call: '/api/changes'});
    await act(() => services.history.refresh());
    expect(screen.getByRole('button', {name: RETRY})).toBeOnTheScreen();
    expect(pinLabels()).toEqual(['2 activities: 2 runs']);
  });

  test('an empty map says what to do, and goes to the first activity', async () => {
    const {services} = await openMap([]);
    expect(screen.getByText('Your routes will show here')).toBeOnTheScreen();
    await act(() => services.logbook.saveEntry(outingsAt([DOOR])[0]));
    expect(screen.queryByText('Your routes will show here')).toBeNull();
    expect(mapView().zoom).toBeCloseTo(14);
    expect(isOnScreen(DOOR)).toBe(true);
  });
});

describe('the header', () => {
  test('counts each kind, and its chips filter stats, pins and routes together', async () => {
    await openMap([...pileOf(2), {...DOOR, type: 'bike'}], [sampleGymSession('Squat')]);
    const colours = () => mapPolylines().map(({strokeColor}) => strokeColor);
    expect(header()).toHaveTextContent('4 activities · 1.20 km');

    await tap('1 ride', 'checkbox');
    expect(header()).toHaveTextContent('1 activity · 400 m');
    expect(pinLabels()).toEqual(['Bike, Wed 18 Jun 2025, 400 m']);
    await waitFor(() => expect(colours()).toContain('#2f6fedff'));
    expect(colours()).not.toContain('#e4570fff');

    await tap('1 gym session', 'checkbox');
    await tap('1 ride', 'checkbox');
    expect(screen.getByText('These have no route')).toBeOnTheScreen();
    await tap('1 gym session', 'checkbox');
    expect(pinLabels()).toEqual(['3 activities: 2 runs, 1 ride']);
  });

  test('drops the filter of a kind whose last entry is deleted', async () => {
    const {services, outings} = await openMap([{...DOOR, type: 'bike'}, DOOR]);
    await tap('1 ride', 'checkbox');
    await act(() => services.logbook.deleteEntry(outings[0].id));
    expect(pinLabels()).toEqual([expect.stringMatching(/^Run/)]);
  });

  test('List gives what is in view as rows', async () => {
    await openMap([DOOR, offsetBy(900, 0), FAR_AWAY]);
    await tap('List');
    expect(screen.getAllByRole('button', {name: /Run at/})).toHaveLength(2);
    expect(screen.getByText('2 activities in view')).toBeOnTheScreen();
    await tap('Close');
    await moveMap({lat: 0, lng: 0});
    await tap('List');
    expect(screen.getByText('Nothing starts here')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('opens on the town of the latest activity, and Fit all shows every route whole', async () => {
    const {outings} = await openMap([DOOR, offsetBy(3000, 0), FAR_AWAY]);
    expect(outings.map(({points}) => isOnScreen(points[0]))).toEqual([true, true, false]);
    await tap('Fit all');
    expect(outings.flatMap(({points}) => points).every(isOnScreen)).toBe(true);
  });

  test('reopens where this member left it, and not for another', async () => {
    const {services} = await openMap([DOOR]);
    await moveMap({...FAR_AWAY, zoom: 9});
    await waitFor(async () => expect(await services.bookmarks.read('mapCamera')).toBeDefined());
    const relaunched = await launchApp();
    await layOutMap();
    expect(mapView()).toMatchObject({lng: expect.closeTo(FAR_AWAY.lng), zoom: expect.closeTo(9)});
    await act(() => relaunched.membership.signOut());
    await openMap([DOOR]);
    expect(isOnScreen(DOOR)).toBe(true);
  });

  test('goes to the member, or says why it cannot', async () => {
    await openMap([DOOR]);
    await tap('Go to my position');
    expect(await screen.findByRole('button', {name: /^Couldn't find you/})).toBeOnTheScreen();
    await act(() => phoneLocation.move([{...FAR_AWAY, t: Date.now(), accuracyM: 5}]));
    await tap('Go to my position');
    await waitFor(() => expect(isOnScreen(FAR_AWAY)).toBe(true));
    expect(screen.queryByRole('button', {name: /^Couldn't find you/})).toBeNull();
  });

  test('Show on map brings an entry out of its pile, though a filter hid it', async () => {
    const {outings} = await openMap([...pileOf(20), {...FAR_AWAY, type: 'bike'}]);
    await tap('1 ride', 'checkbox');
    await tap('Fit all');
    await openTab('Journal');
    await tap(/Fri 20 Jun/);
    await tap('Show on map');
    await screen.findByRole('button', {name: 'Run, Fri 20 Jun 2025'});
    expect(pinLabels()).toEqual(['Run, Fri 20 Jun 2025, 400 m']);
    expect(outings[0].points.every(isOnScreen)).toBe(true);
  });
});

describe('a press on the map', () => {
  test('opens the one route under it', async () => {
    const {outings} = await openMap(pileOf(2));
    await moveMap({zoom: 16});
    await pressMap(outings[1].points[1]);
    expect(await screen.findByDisplayValue('Outing 1')).toBeOnTheScreen();
  });

  test('lists several, saved routes among them', async () => {
    const {services, outings} = await openMap(pileOf(2, {bearing: 0}));
    await act(() => services.logbook.saveRoute(savedRouteAlong(DOOR, offsetBy(0, 400))));
    await pressMap(outings[0].points[1]);
    expect(screen.getByRole('heading', {name: '3 routes'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Lake loop, 400 m'})).toBeOnTheScreen();
  });

  test('opens Convert route for a saved route, which is dashed and has no pin or stats', async () => {
    const {services} = await openMap([DOOR]);
    await act(() => services.logbook.saveRoute(savedRouteAlong(offsetBy(-800, -800), offsetBy(800, -800))));
    await waitFor(() => expect(mapPolylines().some(({lineDashPattern}) => lineDashPattern)).toBe(true));
    expect(header()).toHaveTextContent('1 activity · 400 m');
    expect(mapPins()).toHaveLength(1);
    await pressMap(offsetBy(0, -800));
    expect(await screen.findByRole('radio', {name: 'Bike'})).toBeOnTheScreen();
  });
});

test('the night style is kept in the account', async () => {
  const {member, services} = await openMap([DOOR]);
  const look = () => JSON.stringify([topMap().props.userInterfaceStyle, topMap().props.customMapStyle]);
  const standard = look();
  await tap('Switch to the night map');
  await waitFor(() => expect(look()).not.toBe(standard));
  await act(() => services.sync());
  const account = await fetch(`${SERVER_URL}/api/me`, {headers: {authorization: `Bearer ${member.token}`}});
  expect(await account.json()).toMatchObject({mapStyle: 'night'});
});

test('a gym session shows as a timer pill that returns to it', async () => {
  const {services} = await launchSignedIn();
  await layOutMap();
  await act(() => services.recorder.start('gym'));
  await tap(/^Gym timer, 0:0\d$/);
  expect(await screen.findByRole('button', {name: /^Finish/})).toBeOnTheScreen();
});
