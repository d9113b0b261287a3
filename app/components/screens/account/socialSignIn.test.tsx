import {randomUUID} from 'node:crypto';
import {act, screen, waitFor} from '@testing-library/react-native';
import Constants from 'expo-constants';
import {Platform} from 'react-native';
import {getConfigQueryKey} from '@/openapi-client/@tanstack/react-query.gen';
import {launchApp, tap} from '@/testing/launchApp';
import {phone} from '@/testing/phone';
import {phoneSignIn} from '@/testing/phoneSignIn';

const newPerson = (fields = {}) => ({email: `${randomUUID()}@example.com`, name: 'Zoë Lee', ...fields});
const button = (provider) => screen.queryByRole('button', {name: `Continue with ${provider}`});

beforeEach(() => {
  Constants.expoConfig.ios = {usesAppleSignIn: true};
});

describe.each(['Google', 'Apple'])('%s', (provider) => {
  test('acceptance 2: a new account has its display name prefilled', async () => {
    await launchApp();
    phoneSignIn.person = newPerson();
    await tap(`Continue with ${provider}`);
    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Zoë Lee');
    const onIos = provider === 'Google' ? ['code'] : [];
    const onAndroid = provider === 'Google' ? ['id_token'] : ['code id_token'];
    expect(phoneSignIn.opened.map((asked) => asked.response_type)).toEqual(Platform.select({ios: onIos, android: onAndroid}));
  });

  test('closing the page is quiet, and a token for another sign-in is refused in words', async () => {
    await launchApp();
    await tap(`Continue with ${provider}`);
    await screen.findByRole('button', {name: `Continue with ${provider}`, busy: false});
    expect(screen.queryByRole('alert')).toBeNull();

    phoneSignIn.person = newPerson({nonce: 'another'});
    await tap(`Continue with ${provider}`);
    expect(await screen.findByRole('alert')).toHaveTextContent('This sign-in was started somewhere else. Try again.');
  });
});

test("an answer with another sign-in's state is not taken, and Sign in stays on screen to say so", async () => {
  await launchApp();
  await tap('I already have an account');
  phoneSignIn.person = newPerson({state: 'another'});
  await tap('Continue with Google');
  expect(await screen.findByRole('alert')).toHaveTextContent("Couldn't sign in with Google (state_mismatch). Try again.");
});

test("a build without Apple's entitlement asks Apple in the browser, from Register too", async () => {
  Constants.expoConfig.ios = {};
  await launchApp();
  phoneSignIn.person = newPerson();
  await tap('Create an account');
  await tap('Continue with Apple');
  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Zoë Lee');
  expect(phoneSignIn.opened).toMatchObject([{client_id: 'apple-web', scope: 'name email'}]);
});

test('only a provider with a client for this platform has a button', async () => {
  const {queryClient} = await launchApp();
  await screen.findByRole('button', {name: 'Continue with Apple'});
  act(() => queryClient.setQueryData(getConfigQueryKey(), {providers: [{provider: 'google', iosClientId: 'ios'}]}));
  await waitFor(() => expect(button('Apple')).toBeNull());
  expect(button('Google') !== null).toBe(Platform.OS === 'ios');
});

test('after a start with no network, the buttons appear when it returns', async () => {
  phone.setOnline(false);
  const {queryClient} = await launchApp();
  await waitFor(() => expect(queryClient.getQueryState(getConfigQueryKey())?.status).toBe('error'));
  phone.setOnline(true);
  expect(await screen.findByRole('button', {name: 'Continue with Google'})).toBeOnTheScreen();
});
