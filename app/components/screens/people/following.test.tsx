import {randomUUID} from 'node:crypto';
import {AWKWARD_TEXTS, publicWalk, signUpAuthor} from '@journal/server/testing/publicAuthors';
import {clearFaults, followAs, setFault} from '@journal/server/testing/testApi';
import {act, screen, waitFor} from '@testing-library/react-native';
import {goBack} from '@/components/screens/map/MapTab/testing/openMap';
import {fill, launchSignedIn, openTab, SERVER_URL, tap, toggle} from '@/testing/launchApp';
import {openFeedOf} from './testing/openFeedOf';
import {openLink} from './testing/openLink';

test('a member is found by name and followed, and the counts and the feed keep up', async () => {
  // Other tests share the server.
  const mark = randomUUID().slice(0, 8);
  await signUpAuthor(SERVER_URL, `Élan ${mark}`, [publicWalk('Shown'), {...publicWalk('Kept private'), isPublic: false}]);
  await launchSignedIn();
  await openTab('Feed');
  await tap('Find people');
  await fill('Search by name', `${mark} nobody`);
  expect(await screen.findByText('Nobody has that name')).toBeOnTheScreen();
  await fill('Search by name', ` ELAN ${mark} `);
  await tap(`Profile of Élan ${mark}`);
  expect(await screen.findByText('0 followers')).toBeOnTheScreen();
  expect(await screen.findByText('Shown')).toBeOnTheScreen();
  expect(screen.queryByText('Kept private')).toBeNull();

  await tap('Follow');
  expect(await screen.findByText('1 follower')).toBeOnTheScreen();
  await goBack();
  expect(await screen.findByRole('button', {name: `Unfollow Élan ${mark}`})).toBeOnTheScreen();
  await goBack();
  expect(await screen.findByText('Shown')).toBeOnTheScreen();

  await tap(`Profile of Élan ${mark}`);
  await tap('Unfollow');
  expect(await screen.findByText('0 followers')).toBeOnTheScreen();
  await goBack();
  expect(await screen.findByText('Your feed is empty')).toBeOnTheScreen();
});

test('counts are placeholders until the server answers, and a failed unfollow says so', async () => {
  const {member} = await openFeedOf(publicWalk('A walk'));
  await setFault(SERVER_URL, {member: member.id, mode: 'slow', call: 'GET /api/members/'});
  await tap('Profile of The author');
  expect(await screen.findByText('– followers')).toBeOnTheScreen();
  await clearFaults(SERVER_URL, member.id);
  expect(await screen.findByText('1 follower')).toBeOnTheScreen();

  await setFault(SERVER_URL, {member: member.id, mode: 'fail', call: '/api/follows'});
  await tap('Unfollow');
  expect(await screen.findByText('The server had a problem. Try again in a moment.')).toBeOnTheScreen();
  expect(screen.getByText('1 follower')).toBeOnTheScreen();
});

test('one\'s own profile shows what others see, has no Follow, and leads to Find people', async () => {
  const member = await signUpAuthor(SERVER_URL, 'Myself', [publicWalk('Shown'), {...publicWalk('Kept private'), isPublic: false}]);
  await followAs(SERVER_URL, await signUpAuthor(SERVER_URL, 'A follower'), member);
  const {services} = await launchSignedIn(member);
  await openLink(`people/${member.id}`);
  expect(await screen.findByText('1 follower')).toBeOnTheScreen();
  expect(await screen.findByText('Shown')).toBeOnTheScreen();
  expect(screen.queryByText(/Kept private|^Follow$/)).toBeNull();

  await tap('Find people');
  await tap('Follow Scout');
  await screen.findByRole('button', {name: 'Unfollow Scout'});
  await goBack();
  expect(await screen.findByText('1 following')).toBeOnTheScreen();

  await tap(/Shown/);
  await toggle('Public', false);
  await act(services.sync);
  await goBack();
  expect(await screen.findByText('No public entries')).toBeOnTheScreen();
});

test.each([randomUUID(), 'mistyped'])('a link to a member who does not exist gets a message', async (id) => {
  await launchSignedIn();
  await openLink(`people/${id}`);
  expect(await screen.findByText('There is no such member')).toBeOnTheScreen();
});

test('markup, emoji and right-to-left names are found and stay text', async () => {
  await launchSignedIn();
  await openLink('people');
  for (const name of AWKWARD_TEXTS) {
    await signUpAuthor(SERVER_URL, name);
    await fill('Search by name', name);
    await waitFor(() => expect(screen.getAllByText(name)[0]).toBeOnTheScreen());
  }
});
