import type {ExpoConfig} from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'social.activitytracking.app';
const LOCATION_IN_USE = 'Your location draws your route and shows where you are on the map.';
const LOCATION_ALWAYS = 'Your location keeps an activity recording while the screen is off. It is used only until you finish.';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY?.trim() || undefined;

const config: ExpoConfig = {
  name: 'Activity Tracking Social',
  slug: 'activity-tracking-social',
  scheme: 'activitytracking',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {bundleIdentifier: APP_ID, usesAppleSignIn: Boolean(process.env.APPLE_IOS_CLIENT_ID?.trim())},
  android: {
    package: APP_ID,
    // Android delivers recorded fixes through a persisted job, which needs this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    adaptiveIcon: {foregroundImage: './assets/mark.png', backgroundColor: '#171717'},
  },
  web: {output: 'single', favicon: './assets/icon.png'},
  plugins: [
    ['react-native-maps', {androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY}],
    ['expo-location', {
      locationWhenInUsePermission: LOCATION_IN_USE,
      locationAlwaysAndWhenInUsePermission: LOCATION_ALWAYS,
      locationAlwaysPermission: LOCATION_ALWAYS,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
    }],
    ['expo-splash-screen', {image: './assets/mark.png', imageWidth: 200, backgroundColor: '#171717'}],
    ['expo-image-picker', {photosPermission: 'Add photos to your entries and profile.', cameraPermission: false, microphonePermission: false}],
    ['expo-secure-store', {faceIDPermission: false}],
  ],
  extra: {hasGoogleMapsKey: GOOGLE_MAPS_API_KEY !== undefined, apiUrl: process.env.API_URL},
};

export default config;
