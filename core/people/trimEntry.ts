import polyline from '@mapbox/polyline';
import type {EntrySummary, FullEntry, GpsSummary, RoutePoint} from '../entries/entrySchemas';
import type {Position} from '../geo/position';
import {decodeLine} from '../lines/decodeLine';
import {alongEdge, hiddenZonesOf, isInView, spansInView, type Zone} from './hiddenZones';

/** Cuts edges where they meet a zone: a straight street is one edge, and dropping its ends would drop it all. */
function trimLine(line: readonly string[], zones: readonly Zone[]): string[] {
  const parts: Position[][] = [];
  for (const vertices of decodeLine(line)) {
    // How far the last part has come, counted in edges.
    let reached = -1;
    vertices.slice(1).forEach((to, edge) => {
      const from = vertices[edge]!;
      for (const [first, last] of spansInView(zones, from, to)) {
        if (edge + first !== reached) parts.push([alongEdge(from, to, first)]);
        parts[parts.length - 1]!.push(alongEdge(from, to, last));
        reached = edge + last;
      }
    });
  }
  return parts.map((part) => polyline.encode(part.map(({lat, lng}) => [lat, lng])));
}

/** A new segment begins wherever a zone was passed, so that no map joins the points across it. */
function trimPoints(points: readonly RoutePoint[], zones: readonly Zone[]): RoutePoint[] {
  const kept: RoutePoint[] = [];
  let segment = -1;
  points.forEach((point, index) => {
    if (!isInView(zones, point)) return;
    const previous = points[index - 1];
    const [span] = previous?.segment === point.segment ? spansInView(zones, previous, point) : [];
    if (segment < 0 || span?.[0] !== 0 || span[1] !== 1) segment++;
    kept.push({...point, segment});
  });
  return kept;
}

const trimOuting = ({routeImageUrl, ...outing}: GpsSummary, zones: readonly Zone[]): GpsSummary =>
  ({...outing, start: null, line: trimLine(outing.line, zones)});

/** What other members may see of a public entry: no start, no route image, and no line near either end. */
export const trimSummary = (summary: EntrySummary): EntrySummary => 'line' in summary ? trimOuting(summary, hiddenZonesOf(summary.line)) : summary;

/** The same, with the points and tags that are clear of both ends. */
export function trimEntry(entry: FullEntry): FullEntry {
  if (!('line' in entry)) return entry;
  const zones = hiddenZonesOf(entry.line);
  return {...trimOuting(entry, zones), points: trimPoints(entry.points, zones), tags: entry.tags.filter((tag) => isInView(zones, tag))};
}
