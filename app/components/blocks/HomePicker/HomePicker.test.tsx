import {editAccountOf, setFault, signUp} from '@journal/server/testing/testApi';
import {screen, waitFor} from '@testing-library/react-native';
import {fill, launchSignedIn, openTab, SERVER_URL, tap} from '@/testing/launchApp';
import {layOutMap, mapPins, mapView} from '@/testing/nativeMap';
import {phoneLocation} from '@/testing/phoneLocation';

async function openHomeSetting(member?) {
  const launched = await launchSignedIn(member);
  await openTab('Journal');
  await tap('Settings');
  await tap(/^Home/);
  await layOutMap();
  return launched;
}

test('a city from the search becomes home, with its map and the rank by sign-up', async () => {
  const [earlier, later] = [await signUp(SERVER_URL), await signUp(SERVER_URL)];
  await editAccountOf(SERVER_URL, later, {home: {lat: 51.77, lng: 19.47, cityId: 3093133}});
  const {services} = await openHomeSetting(earlier);
  expect(mapPins()).toEqual([]);

  await fill('Search for your city', ' lodz ');
  await tap('Łódź, Łódź Voivodeship, Poland');
  // Other test files share the server, so more members may have come since.
  const [, rank, members] = /#(\d+) of (\d+)/.exec((await screen.findByText(/^You are #\d+ of \d+ members in Łódź$/)).children.join(''));
  expect(Number(rank)).toBeLessThan(Number(members));
  expect(mapPins()).toMatchObject([{label: 'Home', lat: expect.closeTo(51.77, 1)}]);
  expect(mapView()).toMatchObject({lat: expect.closeTo(51.77, 1), lng: expect.closeTo(19.47, 1)});
  await waitFor(() => expect(services.membership.account.city).toBe('Łódź'));
});

test('a position only suggests its city, until the member confirms', async () => {
  const timesSquare = {lat: 40.758, lng: -73.9855};
  await phoneLocation.move([{...timesSquare, t: Date.now(), accuracyM: 5}]);
  const {services} = await openHomeSetting();
  await tap('Use my position');
  await tap('No, choose another city');
  expect(services.membership.account.home).toBeNull();

  await tap('Use my position');
  await tap('Yes, New York City is my city');
  expect(await screen.findByText(/^You are #\d+ of \d+ members? in New York City$/)).toBeOnTheScreen();
  expect(services.membership.account.home).toEqual({...timesSquare, cityId: 5128581});
});

test('refused location, a failed search, no match and a failed rank each say what to do', async () => {
  phoneLocation.answers.foreground = 'denied';
  const {member} = await openHomeSetting();
  await tap('Use my position');
  expect(await screen.findByText(/^Couldn't find you/)).toBeOnTheScreen();

  await fill('Search for your city', 'qqqzzz');
  expect(await screen.findByText('No places found')).toBeOnTheScreen();
  for (const call of ['q=hobart', '/me/rank']) await setFault(SERVER_URL, {member: member.id, mode: 'fail', call, times: 1});
  await fill('Search for your city', 'hobart');
  expect(await screen.findByText("Couldn't search")).toBeOnTheScreen();
  await tap('Retry');
  await tap('Hobart, Tasmania, Australia');
  expect(await screen.findByText("Couldn't load your rank")).toBeOnTheScreen();
  await tap('Retry');
  expect(await screen.findByText(/ in Hobart$/)).toBeOnTheScreen();
});
