import type {Area} from '../geo/fitView';
import * as tileGrid from './tileGrid';

// Read once: Metro makes each use of an import a call.
const {EDGE_FIELDS, GRID, isCrowded, stepsAlong} = tileGrid;

/** Clipped edges stay just inside the tile, so no cell is ever out of range. */
const LOW = 1e-6;
const HIGH = GRID - LOW;
/** Nearly all edges are repeats, so they are probed this many cells apart; only kept ones are inked cell by cell. */
const PROBE_CELLS = 4;
/** Close up, edges and ink are both long and straight: an edge that meets ink this often, evenly, runs along it. */
const MOST_PROBES = 10;
/** Each row of ink has a spare cell, so that a wide stroke at one side does not come out at the other. */
const ROW = GRID + 1;

/** Whether an edge reaches a cell with no ink. This runs for every edge, so it makes no calls: Hermes does not inline them. */
function addsInk(ink: Uint8Array, ax: number, ay: number, bx: number, by: number): boolean {
  const first = (ay | 0) * ROW + (ax | 0);
  const last = (by | 0) * ROW + (bx | 0);
  // Dropping an edge that stays in one cell is what simplifies a line as the map zooms out.
  if (first === last) return false;
  if (!ink[last] || !ink[first]) return true;
  const across = bx > ax ? bx - ax : ax - bx;
  const down = by > ay ? by - ay : ay - by;
  let probes = (across > down ? across : down) / PROBE_CELLS | 0;
  if (probes > MOST_PROBES) probes = MOST_PROBES;
  const stepX = (bx - ax) / (probes + 1);
  const stepY = (by - ay) / (probes + 1);
  for (let x = ax + stepX, y = ay + stepY, row = ROW; probes > 0; probes--, x += stepX, y += stepY) {
    if (!ink[(y | 0) * row + (x | 0)]) return true;
  }
  return false;
}

/** Keeps, of the edges offered for one tile, those that reach a cell which no earlier one has inked. */
export class Sieve {
  readonly kept: number[] = [];
  private readonly ink = new Uint8Array(GRID * ROW);

  constructor(private readonly tile: Area) {}

  /** Offers the edges between the points of `xy` from `from` up to `to`, which are on the unit world. */
  offerPath(xy: Float64Array, from: number, to: number, reach: number): void {
    const {ink, tile: {left, top, right}} = this;
    const scale = GRID / (right - left);
    let ax = 0;
    let ay = 0;
    // A bit for each side of the tile that a point lies beyond. The first point ends no edge.
    let aSides = -1;
    for (let at = from; at < to; at += 2) {
      const bx = (xy[at]! - left) * scale;
      const by = (xy[at + 1]! - top) * scale;
      const bSides = (bx < LOW ? 1 : bx > HIGH ? 2 : 0) | (by < LOW ? 4 : by > HIGH ? 8 : 0);
      if (!(aSides | bSides)) {
        if (addsInk(ink, ax, ay, bx, by)) this.keep(ax, ay, bx, by, reach);
      } else if (!(aSides & bSides) && at > from) {
        this.clip(ax, ay, bx, by, reach);
      }
      ax = bx;
      ay = by;
      aSides = bSides;
    }
  }

  /** Offers what one of the tile's four quarters kept. */
  offerQuarter(edges: readonly number[], quarter: Area): void {
    const x = quarter.left > this.tile.left ? GRID / 2 : 0;
    const y = quarter.top > this.tile.top ? GRID / 2 : 0;
    for (let at = 0; at < edges.length; at += EDGE_FIELDS) {
      this.offer(x + edges[at]! / 2, y + edges[at + 1]! / 2, x + edges[at + 2]! / 2, y + edges[at + 3]! / 2, edges[at + 4]!);
    }
  }

  /** Liang-Barsky. */
  private clip(ax: number, ay: number, bx: number, by: number, reach: number): void {
    const dx = bx - ax;
    const dy = by - ay;
    const enter = Math.max(0, dx && ((dx > 0 ? LOW : HIGH) - ax) / dx, dy && ((dy > 0 ? LOW : HIGH) - ay) / dy);
    const leave = Math.min(1, dx ? ((dx > 0 ? HIGH : LOW) - ax) / dx : 1, dy ? ((dy > 0 ? HIGH : LOW) - ay) / dy : 1);
    if (enter < leave) this.offer(ax + enter * dx, ay + enter * dy, ax + leave * dx, ay + leave * dy, reach);
  }

  private offer(ax: number, ay: number, bx: number, by: number, reach: number): void {
    if (addsInk(this.ink, ax, ay, bx, by)) this.keep(ax, ay, bx, by, reach);
  }

  private keep(ax: number, ay: number, bx: number, by: number, reach: number): void {
    const {ink} = this;
    const isWide = isCrowded(this.kept);
    const steps = stepsAlong(bx - ax, by - ay, isWide ? 2 : 1);
    const stepX = (bx - ax) / steps;
    const stepY = (by - ay) / steps;
    for (let step = 0, x = ax, y = ay; step <= steps; step++, x += stepX, y += stepY) {
      const cell = (y | 0) * ROW + (x | 0);
      if (!isWide) ink[cell] = 1;
      // A typed array ignores what is written past its ends.
      else for (let middle = cell - ROW; middle <= cell + ROW; middle += ROW) ink[middle - 1] = ink[middle] = ink[middle + 1] = 1;
    }
    this.kept.push(ax, ay, bx, by, reach);
  }
}
