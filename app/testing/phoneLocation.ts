import {Platform} from 'react-native';

/** A phone's location services, behind stand-ins for expo-location and expo-task-manager that refuse what the real ones do. */
const fresh = () => ({
  foreground: 'undetermined',
  background: 'undetermined',
  /** What the member will answer to each prompt. */
  answers: {foreground: 'granted', background: 'granted'},
  isPrecise: true,
  areServicesOn: true,
  prompts: [] as string[],
  /** A task stays registered when the app is killed, though it may deliver nothing more. */
  task: null as {name: string; options: unknown; isDelivering: boolean} | null,
  /** Each watcher, with its error handler. */
  watchers: new Map<(location: unknown) => void, () => void>(),
  lastLocation: null as unknown,
});

const executors = new Map();

export const phoneLocation = {
  ...fresh(),
  reset: () => void Object.assign(phoneLocation, fresh()),

  /** Delivers one batch of fixes to the watchers and the background task. */
  async move(fixes) {
    const locations = fixes.map(({lat, lng, t, accuracyM}) => ({timestamp: t, coords: {latitude: lat, longitude: lng, accuracy: accuracyM}}));
    phoneLocation.lastLocation = locations.at(-1);
    for (const watcher of phoneLocation.watchers.keys()) watcher(phoneLocation.lastLocation);
    if (phoneLocation.task?.isDelivering) await executors.get(phoneLocation.task.name)({data: {locations}, error: null});
  },
};

const permission = (scope) => ({status: phoneLocation[scope], granted: phoneLocation[scope] === 'granted'});

const foregroundPermission = () => ({
  ...permission('foreground'),
  ...Platform.select({
    ios: {ios: {accuracy: phoneLocation.isPrecise ? 'full' : 'reduced'}},
    android: {android: {accuracy: phoneLocation.isPrecise ? 'fine' : 'coarse'}},
  }),
});

function prompt(scope) {
  if (phoneLocation[scope] !== 'undetermined') return;
  phoneLocation.prompts.push(scope);
  phoneLocation[scope] = phoneLocation.answers[scope];
}

function requireAccess() {
  if (phoneLocation.foreground !== 'granted' || !phoneLocation.areServicesOn) throw new Error('Not authorized to use location services');
}

export const taskManagerStandIn = {defineTask: (name, executor) => executors.set(name, executor)};

export const locationStandIn = {
  Accuracy: {High: 4, Highest: 5},
  ActivityType: {Fitness: 3},
  PermissionStatus: {UNDETERMINED: 'undetermined'},
  hasServicesEnabledAsync: async () => phoneLocation.areServicesOn,
  getForegroundPermissionsAsync: async () => foregroundPermission(),
  getBackgroundPermissionsAsync: async () => permission('background'),
  async requestForegroundPermissionsAsync() {
    prompt('foreground');
    return foregroundPermission();
  },
  async requestBackgroundPermissionsAsync() {
    requireAccess();
    prompt('background');
    return permission('background');
  },
  async getCurrentPositionAsync() {
    requireAccess();
    if (!phoneLocation.lastLocation) throw new Error('Current location is unavailable');
    return phoneLocation.lastLocation;
  },
  async watchPositionAsync(_options, watcher, onError) {
    requireAccess();
    phoneLocation.watchers.set(watcher, onError);
    if (phoneLocation.lastLocation) watcher(phoneLocation.lastLocation);
    return {remove: () => phoneLocation.watchers.delete(watcher)};
  },
  async startLocationUpdatesAsync(name, options) {
    // With location services off, Android registers the task and starts nothing.
    if (Platform.OS === 'ios' || phoneLocation.areServicesOn) requireAccess();
    phoneLocation.task = {name, options, isDelivering: phoneLocation.areServicesOn};
  },
  hasStartedLocationUpdatesAsync: async (name) => phoneLocation.task?.name === name,
  async stopLocationUpdatesAsync(name) {
    if (phoneLocation.task?.name !== name) throw new Error(`Task '${name}' not found`);
    phoneLocation.task = null;
  },
};
