import {clearFaults, editAccountOf, seedHistory, setFault, signUpNewcomer} from '@journal/server/testing/testApi';
import {act, screen, waitFor} from '@testing-library/react-native';
import {answerAlert} from '@/testing/answerAlert';
import {fill, launchApp, launchAs, launchSignedIn, openTab, SERVER_URL, tap} from '@/testing/launchApp';
import {askServer} from '@/testing/signedInDevice';

const findNameField = () => screen.findByLabelText('Display name');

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
  expect(screen.getByRole('button', {name: 'Map'})).toBeSelected();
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
