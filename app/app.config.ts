import type {ExpoConfig} from 'expo/config';
import {type ConfigPlugin, withAndroidManifest, withEntitlementsPlist, withInfoPlist} from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'social.activitytracking.app';
const LOCATION_IN_USE = 'Your location draws your route and shows where you are on the map.';
const LOCATION_ALWAYS = 'Your location keeps an activity recording while the screen is off. It is used only until you finish.';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY?.trim() || undefined;
const IS_PLAIN_HTTP = /^\s*http:/i.test(process.env.API_URL ?? '');

const UNUSED_PERMISSIONS = [
  // Expo's template and the file libraries. The system's photo picker and the app's own folders need none.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // NetInfo, for the network's name.
  'android.permission.ACCESS_WIFI_STATE',
  // The Maven dependencies of expo-secure-store, expo-application and expo-notifications.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const config: ExpoConfig = {
  name: 'Activity Tracking Social',
  slug: 'activity-tracking-social',
  scheme: 'activitytracking',
  version: '0.2.1',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: Boolean(process.env.APPLE_IOS_CLIENT_ID?.trim()),
    infoPlist: {
      NSAppTransportSecurity: {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true},
      NSLocalNetworkUsageDescription: 'Your journal syncs with a server on this network.',
    },
  },
  android: {
    package: APP_ID,
    // Android delivers recorded fixes through a persisted job, which needs this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNUSED_PERMISSIONS,
    // A backup holds no data, only which permissions were asked for, so a new phone would never ask for background location.
    allowBackup: false,
    adaptiveIcon: {foregroundImage: './assets/mark.png', backgroundColor: '#171717'},
  },
  web: {output: 'single', favicon: './assets/icon.png'},
  plugins: [
    ['react-native-maps', {androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY}],
    ['expo-location', {
      locationWhenInUsePermission: LOCATION_IN_USE,
      locationAlwaysAndWhenInUsePermission: LOCATION_ALWAYS,
      locationAlwaysPermission: LOCATION_ALWAYS,
      // The library links the motion API, and the App Store refuses such a build without a text.
      motionUsagePermission: 'This app does not read your motion and fitness activity.',
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
    }],
    ['expo-splash-screen', {image: './assets/mark.png', imageWidth: 200, backgroundColor: '#171717'}],
    ['expo-image-picker', {photosPermission: 'Add photos to your entries and profile.', cameraPermission: false, microphonePermission: false}],
    ['expo-secure-store', {faceIDPermission: false}],
    // Also the recording's notification. Android draws only an icon's outline, and the app icon's is a blank.
    ['expo-notifications', {icon: './assets/mark.png'}],
  ],
  extra: {hasGoogleMapsKey: GOOGLE_MAPS_API_KEY !== undefined, apiUrl: process.env.API_URL},
};

/** Expo applies the plugins of installed libraries unasked, and these additions have no switch. */
const withoutUnusedCapabilities: ConfigPlugin = (base) => {
  const withLocationOnly = withInfoPlist(base, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
  return withEntitlementsPlist(withLocationOnly, (mod) => {
    delete mod.modResults['aps-environment'];
    if (!mod.ios?.usesAppleSignIn) delete mod.modResults['com.apple.developer.applesignin'];
    return mod;
  });
};

/** Android's debug builds allow plain HTTP anyway; a release build could not reach such a server. */
const withPlainHttpIfNeeded: ConfigPlugin = (base) => withAndroidManifest(base, (mod) => {
  mod.modResults.manifest.application![0]!.$['android:usesCleartextTraffic'] = IS_PLAIN_HTTP ? 'true' : 'false';
  return mod;
});

export default withPlainHttpIfNeeded(withoutUnusedCapabilities(config));
