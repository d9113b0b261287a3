import type {Fix} from '@journal/core/tracking/fixRules';

/** `off`: the device's location services are switched off. */
export type LocationAccess = 'unasked' | 'denied' | 'off' | 'approximate' | 'precise';

export type FixListener = (fixes: Fix[]) => Promise<void>;

/** What a phone or a browser offers. */
export type LocationDevice = {
  recordsInBackground: boolean;
  readAccess: () => Promise<LocationAccess>;
  askAccess: () => Promise<LocationAccess>;
  /** Prompts only if the member has never answered. */
  askBackgroundAccess: () => Promise<void>;
  /** Null where an app cannot open them. */
  openSettings: (() => Promise<void>) | null;
  locate: () => Promise<Fix>;
  /** While the app is in front. Resolves with the call that ends it. On iOS an error ends the watch for good, and calls `onEnd`. */
  watch: (onFix: (fix: Fix) => void, onEnd: () => void) => Promise<() => void>;
  /** Starts the updates that feed a recording, or starts them afresh. */
  startUpdates: () => Promise<void>;
  stopUpdates: () => Promise<void>;
  onUpdates: (listener: FixListener) => void;
};
