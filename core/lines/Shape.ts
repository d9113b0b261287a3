import type {Area} from '../geo/fitView';
import {latToY, lngToX, xToLng, yToLat} from '../geo/mercator';
import type {Position} from '../geo/position';
import {boxAround, overlaps, spanOf} from './box';
import {cutAtDateLine} from './dateLine';
import {decodeLine} from './decodeLine';
import type {Route} from './route';
import {squaredDistanceToEdge} from './squaredDistanceToEdge';

/** A few edges of a route, from `xy[from]` up to `xy[to]`, with their box on the unit world. `reach` is the size of the whole route. */
export type Piece = Area & {xy: number[]; from: number; to: number; reach: number};

const EDGES_PER_PIECE = 8;

function cutIntoPieces({type, line}: Route): Piece[] {
  const xy: number[] = [];
  const ends = cutAtDateLine(decodeLine(line)).map((part) => {
    for (let index = 0; index < part.length; index++) xy.push(lngToX(part[index]!.lng), latToY(part[index]!.lat));
    return xy.length;
  });
  // A saved route has no pin to hide under, however small it is.
  const reach = type === 'saved' ? 1 : spanOf(boxAround(xy, 0, xy.length));
  const pieces: Piece[] = [];
  ends.forEach((end, part) => {
    for (let from = ends[part - 1] ?? 0; from + 2 < end; from += 2 * EDGES_PER_PIECE) {
      const to = Math.min(end, from + 2 * EDGES_PER_PIECE + 2);
      const {left, top, right, bottom} = boxAround(xy, from, to);
      pieces.push({left, top, right, bottom, xy, from, to, reach});
    }
  });
  return pieces;
}

/** A route's geometry, decoded once, when it is first needed. */
export class Shape {
  private decoded?: Piece[];

  constructor(readonly route: Route) {}

  pieces(): Piece[] {
    return this.decoded ??= cutIntoPieces(this.route);
  }

  /** Opposite corners of the route's box; of each piece's, if it crosses the date line. */
  corners(): Position[] {
    const pieces = this.pieces();
    if (!pieces[0]) return [];
    const whole = boxAround(pieces[0].xy, 0, pieces[0].xy.length);
    return (whole.right - whole.left < 0.5 ? [whole] : pieces)
      .flatMap(({left, top, right, bottom}) => [{lat: yToLat(top), lng: xToLng(left)}, {lat: yToLat(bottom), lng: xToLng(right)}]);
  }

  isShapeOf({type, line}: Route): boolean {
    const own = this.route;
    return type === own.type && (line === own.line || (line.length === own.line.length && line.every((part, index) => part === own.line[index])));
  }

  /** From the centre of a box to the route, or Infinity if the route comes nowhere near the box. */
  distanceWithin(box: Area): number {
    const x = (box.left + box.right) / 2;
    const y = (box.top + box.bottom) / 2;
    let nearest = Infinity;
    for (const piece of this.pieces()) {
      if (!overlaps(piece, box)) continue;
      const {xy, from, to} = piece;
      for (let at = from; at + 2 < to; at += 2) {
        nearest = Math.min(nearest, squaredDistanceToEdge(x - xy[at]!, y - xy[at + 1]!, xy[at + 2]! - xy[at]!, xy[at + 3]! - xy[at + 1]!));
      }
    }
    return Math.sqrt(nearest);
  }
}
