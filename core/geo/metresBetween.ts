import type {Position} from './position';

export const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Haversine distance. */
export function metresBetween(from: Position, to: Position): number {
  const northward = Math.sin((to.lat - from.lat) * RADIANS / 2);
  const eastward = Math.sin((to.lng - from.lng) * RADIANS / 2);
  const halfChordSquared = northward ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}
