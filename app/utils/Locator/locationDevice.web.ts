import type {Fix} from '@journal/core/tracking/fixRules';
import type {FixListener, LocationAccess, LocationDevice} from './types/LocationDevice';
import {toFix} from './utils/toFix';

// The browser's own API: expo-location's web watcher mixes up its ids with the browser's, and then drops every fix.
const FRESH: PositionOptions = {enableHighAccuracy: true, maximumAge: 0};
const ACCESS: Record<PermissionState, LocationAccess> = {granted: 'precise', denied: 'denied', prompt: 'unasked'};

let listener: FixListener | undefined;
let endUpdates: (() => void) | undefined;
// Safari and Firefox still answer "prompt" after the member has allowed it for this visit.
let lastAnswer: LocationAccess = 'unasked';

function watch(onFix: (fix: Fix) => void): () => void {
  const id = navigator.geolocation.watchPosition((position) => onFix(toFix(position)), undefined, FRESH);
  return () => navigator.geolocation.clearWatch(id);
}

const locate = (options: PositionOptions): Promise<GeolocationPosition> =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));

export const locationDevice: LocationDevice = {
  recordsInBackground: false,
  async readAccess() {
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    return state === 'prompt' ? lastAnswer : ACCESS[state];
  },
  async askAccess() {
    // Asking for a position is the only way to prompt. A timeout can come before a standing refusal does, so it proves nothing.
    const isRefused = await locate({maximumAge: Infinity, timeout: 1000})
      .then(() => false, (error: GeolocationPositionError) => error.code === error.PERMISSION_DENIED);
    lastAnswer = isRefused ? 'denied' : 'precise';
    return locationDevice.readAccess();
  },
  askBackgroundAccess: async () => undefined,
  openSettings: null,
  locate: async () => toFix(await locate({enableHighAccuracy: true, maximumAge: 10_000})),
  watch: async (onFix) => watch(onFix),
  async startUpdates() {
    endUpdates?.();
    endUpdates = watch((fix) => void listener?.([fix]));
  },
  async stopUpdates() {
    endUpdates?.();
  },
  onUpdates(next) {
    listener = next;
  },
};
