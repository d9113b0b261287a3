import {EARTH_RADIUS_M} from '../../geo/metresBetween';

export const DOOR = {lat: -31.92, lng: 115.8};

/** A fix so many metres north of the door. */
export const fixAt = (metres: number, t: number, accuracyM: number | null = 5) =>
  ({lat: DOOR.lat + metres / EARTH_RADIUS_M * 180 / Math.PI, lng: DOOR.lng, t, accuracyM});

/** A walk due north: a fix at the start, then one for every 10 m and 5 s. */
export const fixesNorth = (metres: number, startT: number, fromM = 0) =>
  Array.from({length: metres / 10 + 1}, (_, step) => fixAt(fromM + step * 10, startT + step * 5000));
