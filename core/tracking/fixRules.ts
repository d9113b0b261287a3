import {metresBetween} from '../geo/metresBetween';
import type {Position} from '../geo/position';

/** One reading from the device: `t` is epoch milliseconds, and an unknown accuracy is null. */
export type Fix = Position & {t: number; accuracyM: number | null};

const WORST_ACCURACY_M = 30;
const TOP_SPEED_M_PER_MS = 60_000 / 3_600_000;
// Rounding must not tip exactly 60 km/h over the limit.
const ROUNDING_M = 1e-6;

/** A receiver with no position reports 0,0 or a negative accuracy. */
export const isPlace = ({lat, lng, accuracyM}: Fix): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) && (accuracyM ?? 0) >= 0;

export const isTrustworthy = (fix: Fix): boolean => isPlace(fix) && Number.isFinite(fix.t) && (fix.accuracyM ?? 0) <= WORST_ACCURACY_M;

/** The length of the step, or null if nobody could have made it in the time. */
export function stepLength(from: Fix, to: Fix): number | null {
  const metres = metresBetween(from, to);
  return to.t > from.t && metres <= (to.t - from.t) * TOP_SPEED_M_PER_MS + ROUNDING_M ? metres : null;
}
