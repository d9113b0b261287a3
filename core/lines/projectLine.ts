import {latToY} from '../geo/mercator';

const UNITS_PER_DEGREE = 1e5;
const RADIANS_PER_UNIT = Math.PI / 180 / UNITS_PER_DEGREE;
const X_PER_UNIT = 1 / 360 / UNITS_PER_DEGREE;
/** Over a twentieth of a degree, a parabola follows the projection to a few centimetres. */
const PARABOLA_UNITS = 5000;
const LAST_PARABOLA_LAT = 80;

/**
 * Writes an encoded polyline into `xy` from `at`, as x, y, x, y... on the unit world, and gives the offset after it.
 * That takes at most a number for each character. It stands in for `decodeLine` and `latToY`, whose array, sine and logarithm
 * for every point were half of the time that a long history took to open.
 */
export function projectLine(encoded: string, xy: Float64Array, at: number): number {
  let lat = 0;
  let lng = 0;
  let baseLat = 0;
  let baseY = 0;
  let slope = 0;
  let bend = 0;
  let range = -1;
  for (let index = 0, length = encoded.length, isLat = true; index < length; isLat = !isLat) {
    let bits = 0;
    for (let shift = 0, byte = 32; byte >= 32; shift += 5) {
      byte = encoded.charCodeAt(index++) - 63;
      bits |= (byte & 31) << shift;
    }
    const change = bits & 1 ? ~(bits >> 1) : bits >> 1;
    if (isLat) {
      lat += change;
      continue;
    }
    lng += change;
    if (lat - baseLat > range || baseLat - lat > range) {
      baseLat = lat;
      baseY = latToY(lat / UNITS_PER_DEGREE);
      slope = -X_PER_UNIT / Math.cos(lat * RADIANS_PER_UNIT);
      bend = slope * Math.tan(lat * RADIANS_PER_UNIT) * RADIANS_PER_UNIT / 2;
      range = Math.abs(lat) < LAST_PARABOLA_LAT * UNITS_PER_DEGREE ? PARABOLA_UNITS : 0;
    }
    const north = lat - baseLat;
    xy[at++] = lng * X_PER_UNIT + 0.5;
    xy[at++] = baseY + north * (slope + north * bend);
  }
  return at;
}
