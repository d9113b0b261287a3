import polyline from '@mapbox/polyline';
import type {Area} from '../geo/fitView';
import {cutAtDateLine} from './dateLine';
import {decodeLine} from './decodeLine';
import {projectLine} from './projectLine';
import type {Route} from './route';
import type {Sieve} from './Sieve';
import {squaredDistanceToEdge} from './squaredDistanceToEdge';

const EDGES_PER_PIECE = 8;

// A piece is a few edges of a route on the unit world. It is known by its offset in `pieces`, and these are its fields from there.
// Only this file reads them: Metro makes each use of an imported constant a call.
const LEFT = 0;
const TOP = 1;
const RIGHT = 2;
const BOTTOM = 3;
/** Its points lie in `xy` from FROM up to TO. */
const FROM = 4;
const TO = 5;
/** The size of the whole route. */
const REACH = 6;
const FIELDS = 7;

/** A route's box. Its pieces lie one after another from `first` up to `end`. */
export type StoredRoute = Area & {first: number; end: number};

/** North-west, north-east, south-west, south-east. */
export type Quarters<Item> = [Item[], Item[], Item[], Item[]];

function withRoom(numbers: Float64Array, length: number): Float64Array {
  if (length <= numbers.length) return numbers;
  const grown = new Float64Array(2 * length);
  grown.set(numbers);
  return grown;
}

/** The decoded geometry of all routes, in two flat arrays: as objects, a long history was slow to scan and to collect. */
export class PieceStore {
  private xy: Float64Array = new Float64Array(0);
  private pieces: Float64Array = new Float64Array(0);
  private xyEnd = 0;
  private piecesEnd = 0;

  add({type, line}: Route): StoredRoute {
    let route = this.addParts(line);
    const {left, top, right, bottom} = route;
    if (right - left > 0.5) {
      route = this.addParts(cutAtDateLine(decodeLine(line)).map((part) => polyline.encode(part.map(({lat, lng}) => [lat, lng]))));
    }
    // A saved route has no pin to hide under, however small it is.
    const reach = type === 'saved' ? 1 : Math.max(right - left, bottom - top);
    for (let piece = route.first; piece < route.end; piece += FIELDS) this.pieces[piece + REACH] = reach;
    return route;
  }

  /** Appends a route's pieces to a list. */
  listPieces({first, end}: StoredRoute, list: number[]): number[] {
    for (let piece = first; piece < end; piece += FIELDS) list[list.length] = piece;
    return list;
  }

  boxOf(piece: number): Area {
    const {pieces} = this;
    return {left: pieces[piece + LEFT]!, top: pieces[piece + TOP]!, right: pieces[piece + RIGHT]!, bottom: pieces[piece + BOTTOM]!};
  }

  /** Each piece goes to every quarter around a point that its box reaches. */
  shareOut(list: readonly number[], x: number, y: number): Quarters<number> {
    const {pieces} = this;
    const quarters: Quarters<number> = [[], [], [], []];
    const [northWest, northEast, southWest, southEast] = quarters;
    for (let index = 0, count = list.length; index < count; index++) {
      const piece = list[index]!;
      const isWest = pieces[piece + LEFT]! < x;
      const isEast = !isWest || pieces[piece + RIGHT]! >= x;
      const isNorth = pieces[piece + TOP]! < y;
      if (isNorth && isWest) northWest[northWest.length] = piece;
      if (isNorth && isEast) northEast[northEast.length] = piece;
      if (isNorth && pieces[piece + BOTTOM]! < y) continue;
      if (isWest) southWest[southWest.length] = piece;
      if (isEast) southEast[southEast.length] = piece;
    }
    return quarters;
  }

  offer(piece: number, sieve: Sieve): void {
    const {pieces} = this;
    sieve.offerPath(this.xy, pieces[piece + FROM]!, pieces[piece + TO]!, pieces[piece + REACH]!);
  }

  /** From the centre of a box to a route, or Infinity if the route comes nowhere near the box. */
  distanceWithin({first, end}: StoredRoute, {left, top, right, bottom}: Area): number {
    const {pieces, xy} = this;
    const x = (left + right) / 2;
    const y = (top + bottom) / 2;
    let nearest = Infinity;
    for (let piece = first; piece < end; piece += FIELDS) {
      if (pieces[piece + LEFT]! > right || pieces[piece + RIGHT]! < left || pieces[piece + TOP]! > bottom || pieces[piece + BOTTOM]! < top) continue;
      for (let at = pieces[piece + FROM]!, last = pieces[piece + TO]! - 2; at < last; at += 2) {
        const fromX = xy[at]!;
        const fromY = xy[at + 1]!;
        const distance = squaredDistanceToEdge(x - fromX, y - fromY, xy[at + 2]! - fromX, xy[at + 3]! - fromY);
        if (distance < nearest) nearest = distance;
      }
    }
    return Math.sqrt(nearest);
  }

  private addParts(parts: readonly string[]): StoredRoute {
    const route = {left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity, first: this.piecesEnd, end: 0};
    for (let index = 0; index < parts.length; index++) {
      const start = this.xyEnd;
      const part = parts[index]!;
      const end = this.xyEnd = projectLine(part, this.xy = withRoom(this.xy, start + part.length), start);
      this.pieces = withRoom(this.pieces, this.piecesEnd + end - start + FIELDS);
      for (let from = start; from + 2 < end; from += 2 * EDGES_PER_PIECE) {
        const to = from + 2 * EDGES_PER_PIECE + 2;
        this.addPiece(from, to < end ? to : end, route);
      }
    }
    route.end = this.piecesEnd;
    return route;
  }

  /** Also stretches the route's box around the piece. */
  private addPiece(from: number, to: number, route: Area): void {
    const {pieces, xy, piecesEnd: piece} = this;
    let left = xy[from]!;
    let top = xy[from + 1]!;
    let right = left;
    let bottom = top;
    for (let at = from + 2; at < to; at += 2) {
      const x = xy[at]!;
      const y = xy[at + 1]!;
      if (x < left) left = x;
      else if (x > right) right = x;
      if (y < top) top = y;
      else if (y > bottom) bottom = y;
    }
    if ((pieces[piece + LEFT] = left) < route.left) route.left = left;
    if ((pieces[piece + TOP] = top) < route.top) route.top = top;
    if ((pieces[piece + RIGHT] = right) > route.right) route.right = right;
    if ((pieces[piece + BOTTOM] = bottom) > route.bottom) route.bottom = bottom;
    pieces[piece + FROM] = from;
    pieces[piece + TO] = to;
    this.piecesEnd += FIELDS;
  }
}
