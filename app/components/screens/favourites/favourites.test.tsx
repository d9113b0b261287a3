import {randomUUID} from 'node:crypto';
import {MOST_PLACE_PINS} from '@journal/core/places/placesToPin';
import {clearFaults, editAccountOf, saveFavouriteOf, setFault, signUp} from '@journal/server/testing/testApi';
import {act, screen, waitFor} from '@testing-library/react-native';
import {openMap, pinLabels} from '@/components/screens/map/MapTab/testing/openMap';
import {answerAlert} from '@/testing/answerAlert';
import {fill, launchApp, launchSignedIn, SERVER_URL, tap} from '@/testing/launchApp';
import {layOutMap, longPressMap, mapPins, mapView, moveMap} from '@/testing/nativeMap';
import {phone} from '@/testing/phone';
import {phoneLocation} from '@/testing/phoneLocation';

const SEARCH = 'Search cities and favourites';
const LAKE = {lat: -31.92, lng: 115.8};
const IN_PERTH = 'Perth, Western Australia, Australia';

async function memberWith(favourites, edit = {}) {
  const member = await signUp(SERVER_URL);
  await editAccountOf(SERVER_URL, member, {units: 'km', ...edit});
  await Promise.all(favourites.map((place) => saveFavouriteOf(SERVER_URL, member, {id: randomUUID(), ...LAKE, ...place})));
  return member;
}

async function openFavourites(member) {
  await launchSignedIn(member);
  await layOutMap();
  await tap('Favourites');
}

const findRow = (name) => screen.findByRole('button', {name});

test('a city is found with its distance from the position, saved, shown on the map, renamed and deleted', async () => {
  await phoneLocation.move([{lat: 51.50853, lng: -0.12574, t: Date.now(), accuracyM: 5}]);
  await openFavourites(await memberWith([]));
  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  await fill(SEARCH, 'paris, france');
  await tap('Paris, Île-de-France, France, 344 km');
  await tap('Save favourite');
  await waitFor(() => expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue(''));

  await tap('Paris, Île-de-France, France, 344 km');
  await tap('Show on map');
  await waitFor(() => expect(mapView()).toMatchObject({lat: expect.closeTo(48.853), lng: expect.closeTo(2.349)}));
  await tap('Favourite: Paris');
  await tap('Rename');
  await fill('Name', ' Lumière ');
  await tap('Save name');
  await waitFor(() => expect(pinLabels()).toEqual(['Favourite: Lumière']));

  await tap('Delete favourite');
  expect((await answerAlert('Delete')).title).toBe('Delete “Lumière”?');
  await waitFor(() => expect(pinLabels()).toEqual([]));
});

test('with location denied, distances are from home and in the member’s units', async () => {
  phoneLocation.answers.foreground = 'denied';
  await openFavourites(await memberWith([{name: 'Café'}], {units: 'mi', home: {lat: -31.95, lng: 115.8, cityId: 2063523}}));
  expect(await findRow(`Café, ${IN_PERTH}, 2.07 mi`)).toBeOnTheScreen();
  expect(screen.queryByText(/to see distances/)).toBeNull();
  await tap('Save my position');
  expect(await screen.findByText(/^Couldn't find you/)).toBeOnTheScreen();
  await fill(SEARCH, 'CAFE');
  await screen.findByText(/GeoNames/);
  expect(await findRow(`Café, ${IN_PERTH}, 2.07 mi`)).toBeOnTheScreen();
});

test('with neither a position nor a home, the list says how to get distances', async () => {
  phoneLocation.answers.foreground = 'denied';
  await openFavourites(await memberWith([{name: 'Café'}]));
  expect(await findRow(`Café, ${IN_PERTH}`)).toBeOnTheScreen();
  expect(screen.getByText(/set your home in Settings, to see distances/)).toBeOnTheScreen();
});

test('a save that fails keeps the name, and one whose reply is lost makes one favourite', async () => {
  await phoneLocation.move([{...LAKE, t: Date.now(), accuracyM: 5}]);
  const member = await memberWith([]);
  await openFavourites(member);
  await tap('Save my position');
  await tap('Save favourite');
  expect(await screen.findByText('A name cannot be empty')).toBeOnTheScreen();

  await setFault(SERVER_URL, {member: member.id, mode: 'loseReply', call: 'POST /api/favourites', times: 1});
  await fill('Name', 'Jetty');
  await tap('Save favourite');
  expect(await screen.findByText(/^Couldn't reach/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jetty');

  await fill('Name', 'Old jetty');
  await tap('Save favourite');
  expect(await findRow(`Old jetty, ${IN_PERTH}, 0 m`)).toBeOnTheScreen();
  expect(screen.getAllByText(IN_PERTH)).toHaveLength(1);
});

test('a long press saves a favourite, which joins no cluster and no count', async () => {
  await openMap([LAKE, LAKE, LAKE]);
  const [cluster] = pinLabels();
  for (const name of ['Swans', 'Bench']) {
    await longPressMap(LAKE);
    await fill('Name', name);
    await tap('Save favourite');
    await findRow(`Favourite: ${name}`);
  }
  expect(cluster).toMatch(/^3 /);
  expect(pinLabels()).toEqual([cluster, 'Favourite: Bench', 'Favourite: Swans']);
});

test('the map opens while the favourites hang, and shows them offline after a relaunch', async () => {
  const member = await memberWith([{name: 'Jetty'}]);
  await setFault(SERVER_URL, {member: member.id, mode: 'slow', call: '/favourites', delayMs: 600_000});
  await launchSignedIn(member);
  await layOutMap();
  await findRow('Fit all');
  expect(pinLabels()).toEqual([]);
  await clearFaults(SERVER_URL, member.id);
  await findRow('Favourite: Jetty');

  phoneLocation.answers.foreground = 'denied';
  phone.setOnline(false);
  await launchApp();
  await layOutMap();
  await findRow('Favourite: Jetty');
  await tap('Favourites');
  expect(await screen.findByText("Couldn't refresh your favourites")).toBeOnTheScreen();
  expect(await findRow(`Jetty, ${IN_PERTH}`)).toBeOnTheScreen();
  await act(async () => phone.setOnline(true));
  await tap('Retry');
  await waitFor(() => expect(screen.queryByText("Couldn't refresh your favourites")).toBeNull());

  await launchSignedIn();
  await layOutMap();
  await tap('Favourites');
  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  expect(pinLabels()).toEqual([]);
});

test('of very many favourites, the map draws those around the view', async () => {
  const crowd = Array.from({length: MOST_PLACE_PINS}, (_, index) => ({name: `Spot ${index}`}));
  await launchSignedIn(await memberWith([...crowd, {name: 'Far', lat: 48, lng: 2}]));
  await layOutMap();
  await waitFor(() => expect(mapPins()).not.toEqual([]));
  await moveMap({lat: 48, lng: 2, zoom: 12});
  expect(pinLabels()).toEqual(['Favourite: Far']);
  await moveMap({...LAKE, zoom: 12});
  expect(mapPins()).toHaveLength(MOST_PLACE_PINS);
});

test('the list says when the map cannot draw every favourite, and shows a crowded one there', async () => {
  const crowd = Array.from({length: MOST_PLACE_PINS + 1}, (_, index) => ({name: `Spot ${index}`}));
  await openFavourites(await memberWith(crowd));
  expect(await screen.findByText(/^The map draws up to 100 at a time/)).toBeOnTheScreen();
  await fill(SEARCH, 'Spot 57');
  await tap(/^Spot 57,/);
  await tap('Show on map');
  await waitFor(() => expect(pinLabels()).toEqual(['Favourite: Spot 57']));
});
