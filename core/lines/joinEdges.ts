import type {Position} from '../geo/position';
import * as tileGrid from './tileGrid';

// Read once: Metro makes each use of an import a call.
const {EDGE_FIELDS, GRID, isCrowded, stepsAlong} = tileGrid;

/**
 * Where edges end or meet, in cells. `links` are the knots one edge away; `reach` is that of the largest route that ends an edge here;
 * `drift` is how far straightening has moved its edges, at most.
 */
export type Knot = {x: number; y: number; reach: number; drift: number; visits: number; links: Knot[]; leader?: Knot; position?: Position};

/** Union-find: knots with the same leader are already joined. */
function leaderOf(knot: Knot): Knot {
  while (knot.leader) {
    if (knot.leader.leader) knot.leader = knot.leader.leader;
    knot = knot.leader;
  }
  return knot;
}

function unite(a: Knot, b: Knot): void {
  const first = leaderOf(a);
  const second = leaderOf(b);
  if (first !== second) second.leader = first;
}

/** For each cell, one more than the number of an edge through it. Reused, as it is large and never needed between calls. */
const edgeThrough = new Int32Array(GRID * GRID);

/** Turns a tile's loose edges into a graph. Ends in the same cell become one knot, and separate webs are tied where they touch. */
export function joinEdges(edges: readonly number[]): Knot[] {
  const knots = new Map<number, Knot>();
  const knotAt = (x: number, y: number, reach: number): Knot => {
    const cell = (y | 0) * GRID + (x | 0);
    let knot = knots.get(cell);
    if (!knot) knots.set(cell, knot = {x, y, reach, drift: 0, visits: 0, links: [], leader: undefined, position: undefined});
    if (reach > knot.reach) knot.reach = reach;
    knot.visits++;
    return knot;
  };

  const stopsOfEdges: Knot[][] = [];
  for (let at = 0; at < edges.length; at += EDGE_FIELDS) {
    const start = knotAt(edges[at]!, edges[at + 1]!, edges[at + 4]!);
    const end = knotAt(edges[at + 2]!, edges[at + 3]!, edges[at + 4]!);
    unite(start, end);
    stopsOfEdges.push([start, end]);
  }

  /** Nearly all that touch are already joined, and point straight at one leader. */
  const isApart = (knot: Knot, through: number): boolean => {
    const other = stopsOfEdges[through - 1]![0]!;
    return (knot.leader ?? knot) !== (other.leader ?? other) && leaderOf(knot) !== leaderOf(other);
  };

  /** Gives the edge through a cell a knot there, and adds that to these stops, which are of another web. */
  const tie = (stops: Knot[], cell: number): void => {
    const other = stopsOfEdges[edgeThrough[cell]! - 1]!;
    unite(other[0]!, stops[0]!);
    const meeting = knotAt(cell % GRID + 0.5, (cell / GRID | 0) + 0.5, 0);
    unite(stops[0]!, meeting);
    stops.push(meeting);
    other.push(meeting);
  };

  edgeThrough.fill(0);
  stopsOfEdges.forEach((stops, edge) => {
    let {x, y} = stops[0]!;
    const steps = stepsAlong(stops[1]!.x - x, stops[1]!.y - y, 1);
    const stepX = (stops[1]!.x - x) / steps;
    const stepY = (stops[1]!.y - y) / steps;
    for (let step = 0, met = 0; step <= steps; step++, x += stepX, y += stepY) {
      const cell = (y | 0) * GRID + (x | 0);
      const through = edgeThrough[cell]!;
      if (!through) edgeThrough[cell] = edge + 1;
      else if (through !== met && isApart(stops[0]!, through)) tie(stops, cell);
      met = through;
    }
  });

  // The sieve leaves small gaps, wider in a crowd, where it drops an edge between two inked cells.
  const widestGap = isCrowded(edges) ? 3 : 1;
  knots.forEach((knot, cell) => {
    if (knot.visits > 1) return;
    const x = cell % GRID;
    const y = (cell - x) / GRID;
    const firstX = x > widestGap ? x - widestGap : 0;
    const lastX = x + widestGap < GRID ? x + widestGap : GRID - 1;
    for (let row = y > widestGap ? y - widestGap : 0; row <= y + widestGap && row < GRID; row++) {
      for (let near = row * GRID + firstX, last = row * GRID + lastX; near <= last; near++) {
        const through = edgeThrough[near]!;
        if (!through || !isApart(knot, through)) continue;
        const hop = [knot];
        tie(hop, near);
        linkInOrder(hop);
      }
    }
  });

  stopsOfEdges.forEach(linkInOrder);
  return Array.from(knots.values());
}

function linkInOrder(stops: Knot[]): void {
  const {x, y} = stops[0]!;
  if (stops.length > 2) stops.sort((a, b) => Math.abs(a.x - x) + Math.abs(a.y - y) - Math.abs(b.x - x) - Math.abs(b.y - y));
  for (let index = 1; index < stops.length; index++) {
    const from = stops[index - 1]!;
    const to = stops[index]!;
    if (from === to || from.links.includes(to)) continue;
    from.links.push(to);
    to.links.push(from);
  }
}
