import {unwrapSegments} from '@journal/core/lines/dateLine';
import type {Position} from 'geojson';

const meanLng = (ring: Position[]): number => ring.reduce((sum, [lng]) => sum + lng!, 0) / ring.length;

const spanOf = (ring: Position[]): number => Math.max(...ring.map(([lng]) => lng!)) - Math.min(...ring.map(([lng]) => lng!));

export const unwrapLine = (line: Position[]): Position[] =>
  unwrapSegments([line.map(([lng, lat]) => ({lat: lat!, lng: lng!}))])[0]!.map(({lat, lng}) => [lng, lat]);

/** Antarctica's coast goes all the way round, and must be closed through the pole. */
function unwrapRing(ring: Position[]): Position[] {
  const line = unwrapLine(ring);
  const [first, last] = [line[0]!, line.at(-1)!];
  return Math.abs(first[0]! - last[0]!) < 180 ? line : [...line, [last[0]!, -90], [first[0]!, -90], first];
}

/** The outlines are drawn for a globe. On a flat map, an edge that crosses the date line would streak across the world. */
export function unwrapPolygon(rings: Position[][]): Position[][] {
  // On a globe any ring may come first: Eurasia's first is the Caspian Sea.
  const [outline, ...holes] = rings.map(unwrapRing).sort((a, b) => spanOf(b) - spanOf(a));
  if (!outline) return [];
  const centre = meanLng(outline);
  const home = centre - 360 * Math.round(centre / 360);
  return [outline, ...holes].map((ring) => {
    const turns = Math.round((home - meanLng(ring)) / 360);
    return ring.map(([lng, lat]) => [lng! + 360 * turns, lat!]);
  });
}
