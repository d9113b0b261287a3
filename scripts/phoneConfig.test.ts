import {execFile} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';

const {resolve} = createRequire(import.meta.url);

async function runInApp(script, args, settings = {}) {
  const env = {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', API_URL: '', APPLE_IOS_CLIENT_ID: '', ...settings};
  const {stdout} = await promisify(execFile)(process.execPath, [resolve(script), ...args.split(' '), '--json'], {cwd: 'app', env});
  return JSON.parse(stdout);
}

async function introspect(settings?) {
  const {ios, android} = (await runInApp('expo/bin/cli', 'config --type introspect', settings))._internal.modResults;
  return {...ios, manifest: android.manifest.manifest, application: android.manifest.manifest.application[0]};
}

const [plain, atHome, expoModules, otherModules] = await Promise.all([
  introspect(),
  introspect({API_URL: 'http://192.168.1.20:3000', APPLE_IOS_CLIENT_ID: 'social.activitytracking.app'}),
  runInApp('expo/bin/autolinking', 'resolve -p android'),
  runInApp('expo/bin/autolinking', 'react-native-config -p android'),
]);

/** Gradle merges these into the app's manifest; Expo's introspection does not. */
const libraryManifests = [
  ...expoModules.modules.flatMap(({projects}) => projects),
  ...Object.values(otherModules.dependencies).map(({platforms}) => platforms.android),
]
  .map(({sourceDir}) => join(sourceDir, 'src/main/AndroidManifest.xml'))
  .filter(existsSync)
  .map((path) => readFileSync(path, 'utf8').replace(/<!--.*?-->/gs, ''))
  .join('');

test("Android asks for the permissions that the app uses and no others, its libraries' included", () => {
  const own = plain.manifest['uses-permission'].map(({$}) => $);
  const merged = [...libraryManifests.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
  const asked = new Set([...own.map((permission) => permission['android:name']), ...merged]);
  for (const permission of own) if (permission['tools:node'] === 'remove') asked.delete(permission['android:name']);
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test("Android's one foreground service is for location, and its notification has an icon", () => {
  expect(libraryManifests.match(/(?<=foregroundServiceType=")[^"]+/g)).toEqual(['location']);
  expect(plain.application['meta-data'].map(({$}) => $['android:resource'])).toContain('@drawable/notification_icon');
});

test("Android's backup cannot carry answered permissions to a new phone", () => {
  expect(plain.application.$['android:allowBackup']).toBe('false');
});

test('iOS explains each permission in our own words', () => {
  expect(Object.fromEntries(Object.entries(plain.infoPlist).filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('draws your route'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('while the screen is off'),
    NSLocationAlwaysUsageDescription: expect.stringContaining('while the screen is off'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos to your entries'),
    NSLocalNetworkUsageDescription: expect.stringContaining('server on this network'),
    NSMotionUsageDescription: expect.stringContaining('does not read'),
  });
});

test('iOS runs in the background for location only', () => {
  expect(plain.infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('the only entitlement is Sign in with Apple, when that is set up', () => {
  expect(plain.entitlements).toEqual({});
  expect(atHome.entitlements).toEqual({'com.apple.developer.applesignin': ['Default']});
});

test('plain HTTP reaches only the local network on iOS, and needs such a server on Android', () => {
  expect(atHome.infoPlist.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true});
  expect([plain, atHome].map(({application}) => application.$['android:usesCleartextTraffic'])).toEqual(['false', 'true']);
});
