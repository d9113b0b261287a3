import type {Area} from '../geo/fitView';
import {NEXT, POINTS, REACH} from './PieceStore';
import {cellAt, EDGE_FIELDS, forCellsAround, GRID, isCrowded, stepsAlong} from './tileGrid';

/** Clipped edges stay just inside the tile, so no cell is ever out of range. */
const LOW = 1e-6;
const HIGH = GRID - LOW;
/** Nearly all edges are repeats, so they are probed this many cells apart; only kept ones are inked cell by cell. */
const PROBE_CELLS = 4;

const mayCross = (from: number, to: number): boolean => (from > LOW || to > LOW) && (from < HIGH || to < HIGH);

/** Keeps, of the edges offered for one tile, those that reach a cell which no earlier one has inked. */
export class Sieve {
  readonly kept: number[] = [];
  private readonly ink = new Uint8Array(GRID * GRID);
  private readonly inkCell = (cell: number): void => {
    this.ink[cell] = 1;
  };

  constructor(private readonly tile: Area) {}

  offerPiece(numbers: Float64Array, piece: number): void {
    const {left, top, right} = this.tile;
    const scale = GRID / (right - left);
    const reach = numbers[piece + REACH]!;
    let ax = (numbers[piece + POINTS]! - left) * scale;
    let ay = (numbers[piece + POINTS + 1]! - top) * scale;
    for (let at = piece + POINTS + 2, end = numbers[piece + NEXT]!; at < end; at += 2) {
      const bx = (numbers[at]! - left) * scale;
      const by = (numbers[at + 1]! - top) * scale;
      if (ax > LOW && ax < HIGH && ay > LOW && ay < HIGH && bx > LOW && bx < HIGH && by > LOW && by < HIGH) this.offer(ax, ay, bx, by, reach);
      else if (mayCross(ax, bx) && mayCross(ay, by)) this.clip(ax, ay, bx, by, reach);
      ax = bx;
      ay = by;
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
    // Dropping an edge that stays in one cell is what simplifies a line as the map zooms out.
    if (cellAt(ax, ay) === cellAt(bx, by) || this.isInked(ax, ay, bx - ax, by - ay)) return;
    const isWide = isCrowded(this.kept);
    const steps = stepsAlong(bx - ax, by - ay, isWide ? 2 : 1);
    for (let step = 0; step <= steps; step++) {
      const cell = cellAt(ax + (bx - ax) * step / steps, ay + (by - ay) * step / steps);
      if (isWide) forCellsAround(cell, 1, this.inkCell);
      else this.ink[cell] = 1;
    }
    this.kept.push(ax, ay, bx, by, reach);
  }

  private isInked(x: number, y: number, dx: number, dy: number): boolean {
    const {ink} = this;
    const steps = stepsAlong(dx, dy, PROBE_CELLS);
    const stepX = dx / steps;
    const stepY = dy / steps;
    for (let step = 0; step <= steps; step++, x += stepX, y += stepY) {
      // `cellAt`, written out: this is the hottest line, and Hermes does not inline it.
      if (!ink[(y | 0) * GRID + (x | 0)]) return false;
    }
    return true;
  }
}
