import {act, screen} from '@testing-library/react-native';
import {fill, isSwitchedOn, launchApp, launchSignedIn, openTab, tap, toggle} from '@/testing/launchApp';
import {phone} from '@/testing/phone';
import {sampleWalk} from '@/testing/sampleEntries';
import {askServer} from '@/testing/signedInDevice';

const isInMenu = (name) => screen.queryByRole('button', {name}) !== null;

async function openSettings() {
  await openTab('Journal');
  await tap('Settings');
}

test('acceptance 9: golf is off until it is turned on, and gym can be hidden', async () => {
  await launchSignedIn();
  await openTab('Journal');
  await tap('New entry');
  expect([isInMenu('Golf'), isInMenu('Gym')]).toEqual([false, true]);
  await tap('Close');

  await openSettings();
  expect([await isSwitchedOn('Golf'), await isSwitchedOn('Gym')]).toEqual([false, true]);
  await toggle('Golf', true);
  await toggle('Gym', false);

  await launchApp();
  await openTab('Journal');
  await tap('New entry');
  expect([isInMenu('Golf'), isInMenu('Gym')]).toEqual([true, false]);
});

test('miles apply offline too', async () => {
  const {services} = await launchSignedIn();
  phone.setOnline(false);
  await openSettings();
  await tap('Miles', 'radio');

  await act(() => services.logbook.saveEntry(sampleWalk({}, 146)));
  await launchApp();
  await openTab('Journal');
  expect(await screen.findByText('1.00 mi')).toBeOnTheScreen();
});

test('the name, photo and home can be changed', async () => {
  const {member, services} = await launchSignedIn();
  await openSettings();
  await tap(/^Name and photo/);
  phone.willPick({width: 800, height: 600});
  await tap('Choose a photo');
  await screen.findByRole('button', {name: 'Remove photo'});
  await fill('Display name', 'x'.repeat(41));
  await tap('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('A name can have at most 40 characters');
  await fill('Display name', ' Grace ');
  await tap('Save');
  await screen.findByRole('button', {name: 'Name and photo, Grace'});

  await tap('Home, Not set');
  await fill('Search for your city', 'lodz');
  await tap(/^Łódź, /);
  await screen.findByText(/^You are #/);
  await act(services.sync);
  expect(await askServer(member, '/me')).toMatchObject({displayName: 'Grace', photoUrl: expect.any(String), city: 'Łódź'});
});

test('the feed switch hides the Feed tab', async () => {
  await launchSignedIn();
  expect(screen.getByLabelText('Feed')).toBeOnTheScreen();
  await openSettings();
  await toggle('Show the feed', false);
  await launchApp();
  await screen.findByLabelText('Journal');
  expect(screen.queryByLabelText('Feed')).toBeNull();
});
