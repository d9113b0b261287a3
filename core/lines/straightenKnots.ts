import type {Knot} from './joinEdges';
import {squaredDistanceToEdge} from './squaredDistanceToEdge';

/** Half a pixel. */
const MOST_DRIFT_CELLS = 0.25;

/** Unlinks the knots that a line would pass through anyway. At town zooms they are a quarter of all. */
export function straightenKnots(knots: readonly Knot[]): void {
  for (let index = 0, count = knots.length; index < count; index++) {
    const knot = knots[index]!;
    if (knot.links.length !== 2) continue;
    const from = knot.links[0]!;
    const to = knot.links[1]!;
    const drift = knot.drift + Math.sqrt(squaredDistanceToEdge(knot.x - from.x, knot.y - from.y, to.x - from.x, to.y - from.y));
    if (drift > MOST_DRIFT_CELLS || from.links.includes(to)) continue;
    from.links[from.links.indexOf(knot)] = to;
    to.links[to.links.indexOf(knot)] = from;
    knot.links.length = 0;
    // Or a gentle curve would be straightened bit by bit into its chord.
    if (drift > from.drift) from.drift = drift;
    if (drift > to.drift) to.drift = drift;
  }
}
