import polyline from '@mapbox/polyline';
import type {Area} from '../geo/fitView';
import {latToY, lngToX} from '../geo/mercator';
import {boxAround, spanOf} from './box';
import {cutAtDateLine} from './dateLine';
import {decodeLine} from './decodeLine';
import type {Route} from './route';

const EDGES_PER_PIECE = 8;

// A piece is a few edges of a route on the unit world. It is known by its offset in `numbers`, and these are its fields from there.
export const LEFT = 0;
export const TOP = 1;
export const RIGHT = 2;
export const BOTTOM = 3;
/** The size of the whole route. */
export const REACH = 4;
/** The offset of the next piece. */
export const NEXT = 5;
/** x, y, x, y... up to the next piece. */
export const POINTS = 6;

/** A route's pieces lie one after another from `first` up to `end`. */
export type StoredRoute = {first: number; end: number; box: Area};

/** The parts of a line, each as x, y, x, y... */
function project(parts: [lat: number, lng: number][][]): number[][] {
  return parts.map((points) => {
    const xy: number[] = [];
    for (let index = 0; index < points.length; index++) xy.push(lngToX(points[index]![1]), latToY(points[index]![0]));
    return xy;
  });
}

/** The decoded geometry of all routes, in one flat array: as objects, a long history was slow to scan and to collect. */
export class PieceStore {
  numbers = new Float64Array(1024);
  private length = 0;

  add({type, line}: Route): StoredRoute {
    let parts = project(line.map((part) => polyline.decode(part)));
    const all = parts.length === 1 ? parts[0]! : parts.flat();
    const box = boxAround(all, 0, all.length);
    if (box.right - box.left > 0.5) parts = project(cutAtDateLine(decodeLine(line)).map((part) => part.map(({lat, lng}) => [lat, lng])));
    // A saved route has no pin to hide under, however small it is.
    const reach = type === 'saved' ? 1 : spanOf(box);
    const first = this.length;
    for (const xy of parts) {
      for (let from = 0; from + 2 < xy.length; from += 2 * EDGES_PER_PIECE) {
        this.addPiece(xy, from, Math.min(xy.length, from + 2 * EDGES_PER_PIECE + 2), reach);
      }
    }
    return {first, end: this.length, box};
  }

  boxOf(piece: number): Area {
    const {numbers} = this;
    return {left: numbers[piece + LEFT]!, top: numbers[piece + TOP]!, right: numbers[piece + RIGHT]!, bottom: numbers[piece + BOTTOM]!};
  }

  private addPiece(xy: number[], from: number, to: number, reach: number): void {
    const piece = this.length;
    this.length += POINTS + to - from;
    if (this.length > this.numbers.length) {
      const grown = new Float64Array(2 * this.length);
      grown.set(this.numbers);
      this.numbers = grown;
    }
    const {numbers} = this;
    const box = boxAround(xy, from, to);
    numbers[piece + LEFT] = box.left;
    numbers[piece + TOP] = box.top;
    numbers[piece + RIGHT] = box.right;
    numbers[piece + BOTTOM] = box.bottom;
    numbers[piece + REACH] = reach;
    numbers[piece + NEXT] = this.length;
    for (let at = from, into = piece + POINTS; at < to;) numbers[into++] = xy[at++]!;
  }
}
