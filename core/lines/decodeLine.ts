import polyline from '@mapbox/polyline';
import type {Position} from '../geo/position';

/** The segments of a line that `outlineTrack` made. */
export const decodeLine = (line: readonly string[]): Position[][] =>
  line.map((segment) => polyline.decode(segment).map(([lat, lng]) => ({lat, lng})));
