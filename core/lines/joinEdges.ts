import {cellAt, EDGE_FIELDS, GRID, stepsAlong} from './tileGrid';

/** Where edges end or meet, in cells. `links` are the knots one edge away; `reach` is that of the largest route that ends an edge here. */
export type Knot = {x: number; y: number; reach: number; links: Knot[]; leader?: Knot};

/** Union-find: knots with the same leader are already joined. */
function leaderOf(knot: Knot): Knot {
  while (knot.leader) {
    if (knot.leader.leader) knot.leader = knot.leader.leader;
    knot = knot.leader;
  }
  return knot;
}

function unite(a: Knot, b: Knot): boolean {
  const first = leaderOf(a);
  const second = leaderOf(b);
  if (first !== second) second.leader = first;
  return first !== second;
}

/** For each cell, one more than the number of the last edge through it. Reused, as it is large and never needed between calls. */
const lastThrough = new Int32Array(GRID * GRID);

/** Turns a tile's loose edges into a graph. Ends in the same cell become one knot, and separate webs get a knot where they touch. */
export function joinEdges(edges: readonly number[]): Knot[] {
  const knots = new Map<number, Knot>();
  const knotAt = (x: number, y: number, reach: number): Knot => {
    let knot = knots.get(cellAt(x, y));
    if (!knot) knots.set(cellAt(x, y), knot = {x, y, reach, links: [], leader: undefined});
    if (reach > knot.reach) knot.reach = reach;
    return knot;
  };

  const stopsOfEdges: Knot[][] = [];
  for (let at = 0; at < edges.length; at += EDGE_FIELDS) {
    const start = knotAt(edges[at]!, edges[at + 1]!, edges[at + 4]!);
    const end = knotAt(edges[at + 2]!, edges[at + 3]!, edges[at + 4]!);
    unite(start, end);
    stopsOfEdges.push([start, end]);
  }

  lastThrough.fill(0);
  stopsOfEdges.forEach((stops, edge) => {
    const start = stops[0]!;
    const dx = stops[1]!.x - start.x;
    const dy = stops[1]!.y - start.y;
    const steps = stepsAlong(dx, dy, 1);
    let previous = 0;
    for (let step = 0, x = start.x, y = start.y; step <= steps; step++, x += dx / steps, y += dy / steps) {
      const cell = cellAt(x, y);
      const through = lastThrough[cell]!;
      lastThrough[cell] = edge + 1;
      if (!through || through === previous) continue;
      previous = through;
      const other = stopsOfEdges[through - 1]!;
      if (!unite(other[0]!, start)) continue;
      const meeting = knotAt(x, y, 0);
      unite(start, meeting);
      stops.push(meeting);
      other.push(meeting);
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
