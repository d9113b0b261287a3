import type {Fix} from '@journal/core/tracking/fixRules';

type Reading = {timestamp: number; coords: {latitude: number; longitude: number; accuracy: number | null}};

/** Phones report fractions of a millisecond. */
export const toFix = ({timestamp, coords}: Reading): Fix =>
  ({lat: coords.latitude, lng: coords.longitude, t: Math.round(timestamp), accuracyM: coords.accuracy ?? null});
