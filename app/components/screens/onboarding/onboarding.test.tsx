import {randomUUID} from 'node:crypto';
import {clearFaults, editAccountOf, seedHistory, setFault, signUpNewcomer} from '@journal/server/testing/testApi';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import FlatList from 'react-native/Libraries/Lists/FlatList';
import {answerAlert} from '@/testing/answerAlert';
import {fill, launchApp, launchAs, launchSignedIn, openTab, SERVER_URL, tap} from '@/testing/launchApp';
import {layOutMap, mapPins} from '@/testing/nativeMap';
import {phone} from '@/testing/phone';
import {askServer} from '@/testing/signedInDevice';

const WELCOME = 'Welcome! I’m Scout.';

const findNameField = () => screen.findByLabelText('Display name');

test('acceptance 1: register, set a name, photo and home, see the rank, and take the tour to an empty journal', async () => {
  const services = await launchApp();
  await tap('Create an account');
  await fill('E-mail', `${randomUUID()}@example.com`);
  await fill('Password', 'correct horse');
  await tap('Create account');
  await fill('Display name', 'Ada');
  await tap('Continue');

  phone.willPick({width: 800, height: 600});
  await tap('Choose a photo');
  await screen.findByRole('button', {name: 'Change photo'});
  expect(screen.getByTestId('name-badge')).toHaveTextContent('Ada');
  await tap('Continue');

  await fill('Search for your city', 'geraldton');
  await tap(/^Geraldton, /);
  expect(await screen.findByText(/^You are #(\d+) of \1 members? in Geraldton$/)).toBeOnTheScreen();
  await layOutMap();
  expect(mapPins()).toEqual([{label: 'Home', lat: expect.closeTo(-28.78, 1), lng: expect.closeTo(114.61, 1)}]);
  await tap('Continue');

  await tap('Show me around');
  const scrollTo = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  fireEvent(screen.getByTestId('tour-pointer'), 'layout', {nativeEvent: {layout: {y: 280}}});
  expect(scrollTo).toHaveBeenCalledWith({offset: 280, animated: true});
  expect(screen.getByText('Your calendar')).toBeOnTheScreen();
  await tap('Next');
  expect(screen.getByTestId('counts-mark')).toBeOnTheScreen();
  expect(await screen.findByText('0 followers')).toBeOnTheScreen();
  await tap('Done');

  await waitFor(() => expect(screen.queryByText(WELCOME)).toBeNull());
  expect(screen.getByText('Log your first activity')).toBeOnTheScreen();
  await act(services.sync);
  expect(await askServer({token: services.store.get(services.membership.tokenAtom)}, '/me'))
    .toMatchObject({displayName: 'Ada', photoUrl: expect.any(String), city: 'Geraldton', onboardingDone: true, tourDone: true});
});

test('everything can be skipped, offline too, and stays skipped', async () => {
  await launchAs(await signUpNewcomer(SERVER_URL));
  phone.setOnline(false);
  for (const step of [1, 2, 3]) {
    await screen.findByLabelText(`Step ${step} of 3`);
    await tap('Skip');
  }
  await tap('Skip the tour');
  await waitFor(() => expect(screen.queryByText(WELCOME)).toBeNull());

  await launchApp();
  await openTab('Journal');
  expect(await screen.findByRole('button', {name: 'Member, your profile'})).toBeOnTheScreen();
  expect(screen.getByText('– followers')).toBeOnTheScreen();
  expect(screen.queryByText(WELCOME)).toBeNull();
});

test('the name step starts empty, names what is wrong, and has the saved name after a relaunch', async () => {
  await launchAs(await signUpNewcomer(SERVER_URL));
  expect(await findNameField()).toHaveDisplayValue('');
  await tap('Continue');
  expect(await screen.findByRole('alert')).toHaveTextContent('A name cannot be empty');
  await fill('Display name', ' <b>نور</b> 🐾 ');
  await tap('Continue');
  expect(await screen.findByTestId('name-badge')).toHaveTextContent('<b>نور</b> 🐾');

  await launchApp();
  expect(await findNameField()).toHaveDisplayValue('<b>نور</b> 🐾');
});

test('Back goes a step back, and from the first step signs out after asking', async () => {
  await launchAs(await signUpNewcomer(SERVER_URL));
  await tap('Skip');
  expect(await screen.findByTestId('name-badge')).toHaveTextContent('Member');
  await tap('Back');
  await findNameField();
  await tap('Back');
  await answerAlert('Sign out');
  expect(await screen.findByRole('button', {name: 'Create an account'})).toBeOnTheScreen();
});

test('a member from before onboarding who has entries goes to the Map, and gets no tour', async () => {
  const member = await signUpNewcomer(SERVER_URL);
  await seedHistory(SERVER_URL, member, {outings: 3});
  await launchSignedIn(member);
  expect(screen.getByLabelText('Map')).toBeSelected();
  await waitFor(async () => expect(await askServer(member, '/me')).toMatchObject({onboardingDone: true, tourDone: true}));
});

test('onboarding never stands between a member and a running session', async () => {
  const {member, services} = await launchSignedIn();
  await act(() => services.recorder.start('gym'));
  await editAccountOf(SERVER_URL, member, {onboardingDone: false, tourDone: false});
  await act(services.sync);
  await launchApp();
  expect(await screen.findByRole('button', {name: /^Return to your/})).toBeOnTheScreen();
});

test("someone else's session does not let a newcomer past", async () => {
  const {services} = await launchSignedIn();
  await act(() => services.recorder.start('gym'));
  const newcomer = await signUpNewcomer(SERVER_URL);
  await act(() => services.membership.signIn(newcomer));
  expect(await findNameField()).toBeOnTheScreen();
});

test('a member whose journal cannot be loaded is let in, and stays in until the next launch', async () => {
  const member = await signUpNewcomer(SERVER_URL);
  await setFault(SERVER_URL, {member: member.id, mode: 'fail', call: 'GET /api/routes'});
  const {services} = await launchSignedIn(member);
  await clearFaults(SERVER_URL, member.id);
  await act(services.sync);
  await openTab('Journal');
  expect(await screen.findByText('Log your first activity')).toBeOnTheScreen();
  await launchApp();
  expect(await findNameField()).toBeOnTheScreen();
});
