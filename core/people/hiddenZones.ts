import {wrapDx} from '../geo/mercator';
import {EARTH_RADIUS_M} from '../geo/metresBetween';
import type {Position} from '../geo/position';
import {decodeLine} from '../lines/decodeLine';

/** Other members see nothing of a route this close to its start or its end. */
export const HIDDEN_RADIUS_M = 200;

// A line is rounded to about a metre, both where a zone is centred and where it is cut.
const ROUNDING_M = 3;
const RADIUS_DEG = (HIDDEN_RADIUS_M + ROUNDING_M) / EARTH_RADIUS_M * 180 / Math.PI;

/** `lngScale` turns degrees of longitude into degrees of latitude. It is the zone's least, so it errs towards hiding. */
export type Zone = Position & {lngScale: number};

/** A part of an edge, as shares of its length. */
type Span = [from: number, to: number];

/** The zones round the two ends of an entry's line. An entry with no line has none. */
export function hiddenZonesOf(line: readonly string[]): Zone[] {
  const vertices = decodeLine(line).flat();
  return (vertices.length ? [vertices[0]!, vertices[vertices.length - 1]!] : [])
    .map((end) => ({...end, lngScale: Math.cos(Math.min(90, Math.abs(end.lat) + RADIUS_DEG) * Math.PI / 180)}));
}

const degreesEast = (from: Position, to: Position): number => wrapDx((to.lng - from.lng) / 360) * 360;

export const alongEdge = (from: Position, to: Position, share: number): Position =>
  ({lat: from.lat + share * (to.lat - from.lat), lng: wrapDx((from.lng + share * degreesEast(from, to)) / 360) * 360});

/** Where the endless line through the edge is inside the zone. */
function spanInside(zone: Zone, from: Position, to: Position): Span | null {
  const edgeEast = degreesEast(from, to);
  // Measured by way of the edge's middle, so that even one half way round the world is on the zone's side of the date line.
  const x = (degreesEast(zone, alongEdge(from, to, 0.5)) - edgeEast / 2) * zone.lngScale;
  const y = from.lat - zone.lat;
  const edgeX = edgeEast * zone.lngScale;
  const edgeY = to.lat - from.lat;
  const squaredLength = edgeX ** 2 + edgeY ** 2;
  const nearest = squaredLength && -(x * edgeX + y * edgeY) / squaredLength;
  const room = RADIUS_DEG ** 2 - (x + nearest * edgeX) ** 2 - (y + nearest * edgeY) ** 2;
  if (room <= 0) return null;
  const reach = Math.sqrt(room / squaredLength);
  return [nearest - reach, nearest + reach];
}

/** The parts of an edge that are outside every zone, in order. */
export function spansInView(zones: readonly Zone[], from: Position, to: Position): Span[] {
  let spans: Span[] = [[0, 1]];
  for (const zone of zones) {
    const hidden = spanInside(zone, from, to);
    if (!hidden) continue;
    spans = spans
      .flatMap(([first, last]): Span[] => [[first, Math.min(last, hidden[0])], [Math.max(first, hidden[1]), last]])
      .filter(([first, last]) => first < last);
  }
  return spans;
}

/** Without zones nothing is known about where the member set out, so nothing is in view. */
export const isInView = (zones: readonly Zone[], place: Position): boolean => zones.length > 0 && spansInView(zones, place, place).length > 0;
