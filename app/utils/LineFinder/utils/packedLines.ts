import type {RouteLine} from '@journal/core/lines/route';
import type {PackedLine} from '../types/workerMessages';

// Thousands of points cross between threads far quicker as numbers than as objects.

export function packLine({id, kind, points}: RouteLine): PackedLine {
  const degrees = new Float64Array(2 * points.length);
  points.forEach(({lat, lng}, index) => {
    degrees[2 * index] = lat;
    degrees[2 * index + 1] = lng;
  });
  return {id, kind, degrees};
}

function unpackLine({id, kind, degrees}: PackedLine): RouteLine {
  const points = [];
  for (let at = 0; at < degrees.length; at += 2) points.push({lat: degrees[at]!, lng: degrees[at + 1]!});
  return {id, kind, points};
}

/** A line that was shown before stays the same object, so that the map leaves it alone. */
export function unpackLines(packed: PackedLine[], shown: RouteLine[]): RouteLine[] {
  const byId = new Map(shown.map((line) => [line.id, line]));
  return packed.map((line) => byId.get(line.id) ?? unpackLine(line));
}
