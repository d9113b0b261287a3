import {FEEDS_OF_TWO, publicWalk, signUpAuthor, signUpReaderOfTwo} from '@journal/server/testing/publicAuthors';
import {editAccountOf, followAs, seedEntries, setFault, signUp} from '@journal/server/testing/testApi';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {launchAs, launchSignedIn, openTab, SERVER_URL, tap} from '@/testing/launchApp';
import {layOutMap, mapPolylines} from '@/testing/nativeMap';
import {phone} from '@/testing/phone';
import {openFeedOf} from './testing/openFeedOf';

const list = () => screen.getByTestId('shared-entries');
const loadedNotes = () => list().props.data.map(({note}) => note);

/** Jest lays nothing out, so the list cannot tell by itself that it has been scrolled to its end. */
const scrollToEnd = () => act(async () => fireEvent(list(), 'endReached'));
const pullToRefresh = () => act(async () => fireEvent(list(), 'refresh'));

test.each(FEEDS_OF_TWO)('acceptance 10: page one has C\'s entries when they are $when, and more follow', async ({hoursAgoOfC, order}) => {
  await launchSignedIn(await signUpReaderOfTwo(SERVER_URL, hoursAgoOfC));
  await openTab('Feed');
  expect(await screen.findByText('B1')).toBeOnTheScreen();
  expect(loadedNotes()).toEqual(order.slice(0, 20));
  expect(loadedNotes()).toEqual(expect.arrayContaining(['C1', 'C2']));

  for (const count of [40, 52]) {
    await scrollToEnd();
    await waitFor(() => expect(loadedNotes()).toEqual(order.slice(0, count)));
  }
  expect(screen.queryByText('Show more')).toBeNull();
});

test('a page or a refresh that fails keeps what is shown and offers Retry, and a refresh asks for one page only', async () => {
  const [{hoursAgoOfC, order}] = FEEDS_OF_TWO;
  const {member} = await launchSignedIn(await signUpReaderOfTwo(SERVER_URL, hoursAgoOfC));
  const failOnce = () => setFault(SERVER_URL, {member: member.id, mode: 'fail', call: '/api/feed', times: 1});
  for (const [ask, title, before, after] of [
    [() => openTab('Feed'), "Couldn't load entries", 0, 20],
    [scrollToEnd, "Couldn't load more", 20, 40],
    [pullToRefresh, "Couldn't refresh", 20, 20],
  ] as const) {
    await failOnce();
    await ask();
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(loadedNotes()).toEqual(order.slice(0, before));
    await tap('Retry');
    await waitFor(() => expect(list().props).toMatchObject({refreshing: false, data: {length: after}}));
    expect(screen.queryByText(title)).toBeNull();
  }
});

test('a refresh brings new entries, and the author\'s current name and photo', async () => {
  const author = await signUpAuthor(SERVER_URL, 'Old name', [publicWalk('Earlier', {hoursAgo: 1})]);
  const authorsApp = await launchAs(author);
  phone.willPick({width: 400, height: 400});
  const [photo] = await authorsApp.photos.pick();
  await act(() => authorsApp.membership.edit({photoUrl: photo.url}).then(authorsApp.sync));
  phone.wipe();
  const reader = await signUp(SERVER_URL);
  await followAs(SERVER_URL, reader, author);
  await launchSignedIn(reader);
  await openTab('Feed');
  const {uri, headers} = (await waitFor(() => screen.UNSAFE_getByType(Image))).props.source;
  expect((await fetch(uri, {headers})).headers.get('content-type')).toBe('image/jpeg');

  await editAccountOf(SERVER_URL, author, {displayName: 'New name', photoUrl: null});
  await seedEntries(SERVER_URL, author, [publicWalk('Later')]);
  await pullToRefresh();
  expect(await screen.findAllByText('New name')).toHaveLength(2);
  expect(loadedNotes()).toEqual(['Later', 'Earlier']);
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('an empty feed suggests people, and fills when one is followed', async () => {
  await launchSignedIn();
  await openTab('Feed');
  expect(await screen.findByText('Your feed is empty')).toBeOnTheScreen();
  await tap('Follow Scout');
  expect(await screen.findByText(/I followed my nose/)).toBeOnTheScreen();
});

test('the tab goes with the setting, and the next member sees nothing of the last one\'s feed', async () => {
  const {services} = await openFeedOf(publicWalk('For the first reader'));
  await act(() => services.membership.signOut());
  const next = await signUp(SERVER_URL);
  await act(() => services.membership.signIn({email: next.email, password: next.password}));
  await openTab('Feed');
  expect(await screen.findByText('Your feed is empty')).toBeOnTheScreen();

  await act(() => services.membership.edit({friendsFeed: false}));
  expect(screen.queryByLabelText('Feed')).toBeNull();
});

describe('another member\'s entry', () => {
  test('is read-only, names its author and draws only the trimmed path', async () => {
    await openFeedOf(publicWalk('Up the avenue'));
    await tap(/Up the avenue/);
    await layOutMap();
    const latitudes = (await waitFor(() => mapPolylines()[0].coordinates)).map(({latitude}) => latitude);
    expect(Math.min(...latitudes)).toBeGreaterThan(48.8517);
    expect(Math.max(...latitudes)).toBeLessThan(48.8542);
    expect(screen.getByRole('button', {name: 'Profile of The author'})).toBeOnTheScreen();
    expect(screen.getByText('Up the avenue')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Delete entry|Note|Show on map/)).toBeNull();
  });

  test('says so when nothing of the path is left', async () => {
    await openFeedOf(publicWalk('Round the block', {pointCount: 20}));
    await tap(/Round the block/);
    expect(await screen.findByText(/^No route to show/)).toBeOnTheScreen();
    expect(screen.getByText('Distance')).toBeOnTheScreen();
  });

  test.each([['PATCH', '{"isPublic":false}'], ['DELETE', '{}']])('gets a message after its author\'s %s', async (method, body) => {
    const walk = publicWalk('Soon gone');
    const {author} = await openFeedOf(walk);
    const headers = {'authorization': `Bearer ${author.token}`, 'content-type': 'application/json'};
    await fetch(`${SERVER_URL}/api/entries/${walk.id}`, {method, headers, body});
    await tap(/Soon gone/);
    expect(await screen.findByText('It is private, or it has been deleted.')).toBeOnTheScreen();
  });
});
