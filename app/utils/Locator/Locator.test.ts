import {DOOR, fixAt} from '@journal/core/tracking/testing/fixesNorth';
import {requestPermissionsAsync} from 'expo-notifications';
import {createStore} from 'jotai/vanilla';
import {Linking, Platform} from 'react-native';
import {phoneLocation} from '@/testing/phoneLocation';
import {locationDevice} from './locationDevice';
import {Locator} from './Locator';

const store = createStore();
const locator = new Locator(store, locationDevice);

test('the marker never prompts, follows once allowed, and lets go of the GPS when unwatched', async () => {
  const unwatch = store.sub(locator.positionAtom, () => undefined);
  await locator.refreshAccess();
  expect(phoneLocation.prompts).toEqual([]);

  await locator.requestAccess();
  await phoneLocation.move([fixAt(0, 1, 500)]);
  await phoneLocation.move([{lat: 0, lng: 0, t: 2, accuracyM: 5}]);
  expect(store.get(locator.positionAtom)).toEqual(DOOR);

  unwatch();
  await locator.refreshAccess();
  expect(phoneLocation.watchers.size).toBe(0);
});

test('the current position prompts, and is null when refused or unavailable', async () => {
  expect(await locator.currentPosition()).toBeNull();
  expect(phoneLocation.prompts).toEqual(['foreground']);
  await phoneLocation.move([fixAt(0, 1)]);
  expect(await locator.currentPosition()).toEqual(DOOR);
  phoneLocation.foreground = 'denied';
  expect(await locator.currentPosition()).toBeNull();
});

test('while the position is watched, the current one needs no fresh fix', async () => {
  phoneLocation.foreground = 'granted';
  await phoneLocation.move([fixAt(0, 1)]);
  const stopReading = store.sub(locator.positionAtom, () => undefined);
  await locator.refreshAccess();
  phoneLocation.lastLocation = null;
  expect(await locator.currentPosition()).toEqual(DOOR);
  stopReading();
  expect(await locator.currentPosition()).toBeNull();
});

test.each([
  ['approximate', {isPrecise: false}],
  ['off', {areServicesOn: false}],
])('a granted permission can still be %s', async (access, settings) => {
  Object.assign(phoneLocation, {foreground: 'granted', ...settings});
  expect(await locator.refreshAccess()).toBe(access);
});

test('recording asks for updates that never pause by themselves', async () => {
  phoneLocation.foreground = 'granted';
  await locationDevice.startUpdates();
  expect(phoneLocation.task.options).toMatchObject({pausesUpdatesAutomatically: false, foregroundService: expect.anything()});
});

test('a watch that an error ended starts again at the next refresh', async () => {
  const unwatch = store.sub(locator.positionAtom, () => undefined);
  await locator.requestAccess();
  for (const [watcher, onError] of phoneLocation.watchers) {
    phoneLocation.watchers.delete(watcher);
    onError();
  }
  await locator.refreshAccess();
  expect(phoneLocation.watchers.size).toBe(1);
  unwatch();
});

test("the first recording asks to show Android's notification, and later ones ask nothing", async () => {
  phoneLocation.foreground = 'granted';
  await locationDevice.askBackgroundAccess();
  await locationDevice.askBackgroundAccess();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ios: 0, android: 1}));
  expect(phoneLocation.prompts).toEqual(['background']);
});

test("with location services off, Android's settings open at their switch", async () => {
  phoneLocation.areServicesOn = false;
  await locationDevice.openSettings();
  expect(Linking.sendIntent.mock.calls).toEqual(Platform.select({ios: [], android: [['android.settings.LOCATION_SOURCE_SETTINGS']]}));
  expect(Linking.openSettings).toHaveBeenCalledTimes(Platform.select({ios: 1, android: 0}));
});
