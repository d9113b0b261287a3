import {act, screen} from '@testing-library/react-native';
import {isSwitchedOn, launchApp, launchSignedIn, openTab, tap, toggle} from '@/testing/launchApp';
import {phone} from '@/testing/phone';
import {sampleWalk} from '@/testing/sampleEntries';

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
