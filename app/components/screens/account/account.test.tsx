import {clearFaults, setFault, signUp} from '@journal/server/testing/testApi';
import {act, screen} from '@testing-library/react-native';
import {answerAlert} from '@/testing/answerAlert';
import {fill, launchApp, launchSignedIn, openTab, SERVER_URL, tap} from '@/testing/launchApp';
import {phone} from '@/testing/phone';
import {sampleWalk} from '@/testing/sampleEntries';

async function submitSignIn(email, password) {
  await fill('E-mail', email);
  await fill('Password', password);
  await tap('Sign in');
}

test('Register names each bad field and keeps what was typed', async () => {
  await launchApp();
  await tap('Create an account');
  await fill('E-mail', 'nobody');
  await fill('Password', 'short');
  await tap('Create account');
  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('nobody');
});

test('a wrong password is an inline error, and an untidy e-mail signs in for good', async () => {
  const member = await signUp(SERVER_URL);
  await launchApp();
  await tap('I already have an account');
  await submitSignIn(member.email, 'not the password');
  expect(await screen.findByRole('alert')).toHaveTextContent(/password/i);

  await submitSignIn(` ${member.email.toUpperCase()} `, member.password);
  await screen.findByLabelText('Journal');
  await launchApp();
  expect(await screen.findByLabelText('Journal')).toBeOnTheScreen();
});

test('a failed call offers Retry', async () => {
  const member = await signUp(SERVER_URL);
  await setFault(SERVER_URL, {member: member.email, mode: 'fail', times: 1});
  await launchApp();
  await tap('I already have an account');
  await submitSignIn(member.email, member.password);
  await tap('Retry');
  expect(await screen.findByLabelText('Journal')).toBeOnTheScreen();
});

test('a 401 returns the member to Sign in, with their entry kept', async () => {
  const {member, services} = await launchSignedIn();
  await setFault(SERVER_URL, {member: member.id, mode: 'unauthorized'});
  await act(() => services.logbook.saveEntry(sampleWalk({note: 'Kept'})));
  await screen.findByText(/^You were signed out/);
  await clearFaults(SERVER_URL, member.id);
  await submitSignIn(member.email, member.password);
  await openTab('Journal');
  expect(await screen.findByText('Kept')).toBeOnTheScreen();
});

test('Sign out warns of pending entries', async () => {
  const {services} = await launchSignedIn();
  phone.setOnline(false);
  await act(() => services.logbook.saveEntry(sampleWalk()));
  await openTab('Journal');
  await tap('Settings');
  await tap(/^Sign out/);
  expect((await answerAlert('Sign out anyway')).title).toBe('1 change pending sync');
  expect(await screen.findByRole('button', {name: 'Create an account'})).toBeOnTheScreen();
});

test('a deleted account cannot sign in again', async () => {
  const {member} = await launchSignedIn();
  await openTab('Journal');
  await tap('Settings');
  await tap('Delete account');
  await answerAlert('Delete for good');
  await tap('I already have an account');
  await submitSignIn(member.email, member.password);
  expect(await screen.findByRole('alert')).toHaveTextContent(/password/i);
});
