import * as Location from 'expo-location';
import {defineTask} from 'expo-task-manager';
import {Linking, Platform} from 'react-native';
import {localNotifier} from '@/utils/Notifier/localNotifier';
import type {FixListener, LocationAccess, LocationDevice} from './types/LocationDevice';
import {toFix} from './utils/toFix';

const TASK_NAME = 'record-outing';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 5,
  activityType: Location.ActivityType.Fitness,
  // When this is left out, iOS stops updates at a long rest and never starts them again.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {notificationTitle: 'Activity in progress', notificationBody: 'Tap to pause, resume or finish.'},
};

let listener: FixListener | undefined;

// At module scope, because the system can start the app for this task alone, with no screen.
defineTask<{locations?: Location.LocationObject[]} | null>(TASK_NAME, async ({data}) => {
  if (data?.locations) await listener?.(data.locations.map(toFix));
});

async function accessOf({granted, status, ios, android}: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!await Location.hasServicesEnabledAsync()) return 'off';
  if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

export const locationDevice: LocationDevice = {
  recordsInBackground: true,
  readAccess: async () => accessOf(await Location.getForegroundPermissionsAsync()),
  askAccess: async () => accessOf(await Location.requestForegroundPermissionsAsync()),
  async askBackgroundAccess() {
    const {status} = await Location.getBackgroundPermissionsAsync();
    if (status !== Location.PermissionStatus.UNDETERMINED) return;
    // Without this, Android 13 and later hide the notification that says a recording is running.
    if (Platform.OS === 'android') await localNotifier.requestPermission();
    await Location.requestBackgroundPermissionsAsync();
  },
  async openSettings() {
    // The app's own page has no switch for location services, and iOS lets an app open no other.
    const needsSwitch = Platform.OS === 'android' && !await Location.hasServicesEnabledAsync();
    await (needsSwitch ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : Linking.openSettings());
  },
  locate: async () => toFix(await Location.getCurrentPositionAsync({accuracy: Location.Accuracy.High})),
  async watch(onFix, onEnd) {
    const options = {accuracy: Location.Accuracy.High, distanceInterval: 5, mayShowUserSettingsDialog: false};
    const subscription = await Location.watchPositionAsync(options, (location) => onFix(toFix(location)), onEnd);
    return () => subscription.remove();
  },
  startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS),
  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
  onUpdates(next) {
    listener = next;
  },
};
