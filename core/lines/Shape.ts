import type {Area} from '../geo/fitView';
import {xToLng, yToLat} from '../geo/mercator';
import type {Position} from '../geo/position';
import {overlaps} from './box';
import {BOTTOM, LEFT, NEXT, type PieceStore, POINTS, RIGHT, type StoredRoute, TOP} from './PieceStore';
import type {Route} from './route';
import {squaredDistanceToEdge} from './squaredDistanceToEdge';

/** A route's geometry, decoded once, when it is first needed. */
export class Shape {
  private stored?: StoredRoute;

  constructor(readonly route: Route, private readonly store: PieceStore) {}

  isShapeOf({type, line}: Route): boolean {
    const own = this.route;
    return type === own.type && (line === own.line || (line.length === own.line.length && line.every((part, index) => part === own.line[index])));
  }

  /** Appends the route's pieces to a list. */
  listPieces(pieces: number[]): number[] {
    const {first, end} = this.decode();
    const {numbers} = this.store;
    for (let piece = first; piece < end; piece = numbers[piece + NEXT]!) pieces.push(piece);
    return pieces;
  }

  /** Opposite corners of the route's box; of each piece's, if it crosses the date line. */
  corners(): Position[] {
    const {first, end, box} = this.decode();
    const boxes = first < end && box.right - box.left < 0.5 ? [box] : this.listPieces([]).map((piece) => this.store.boxOf(piece));
    return boxes.flatMap(({left, top, right, bottom}) => [{lat: yToLat(top), lng: xToLng(left)}, {lat: yToLat(bottom), lng: xToLng(right)}]);
  }

  /** From the centre of a box to the route, or Infinity if the route comes nowhere near the box. */
  distanceWithin(near: Area): number {
    const {first, end, box} = this.decode();
    if (box.right - box.left < 0.5 && !overlaps(box, near)) return Infinity;
    const {numbers} = this.store;
    const {left, top, right, bottom} = near;
    const x = (left + right) / 2;
    const y = (top + bottom) / 2;
    let nearest = Infinity;
    for (let piece = first; piece < end; piece = numbers[piece + NEXT]!) {
      if (numbers[piece + LEFT]! > right || numbers[piece + RIGHT]! < left) continue;
      if (numbers[piece + TOP]! > bottom || numbers[piece + BOTTOM]! < top) continue;
      for (let at = piece + POINTS, last = numbers[piece + NEXT]! - 2; at < last; at += 2) {
        const fromX = numbers[at]!;
        const fromY = numbers[at + 1]!;
        const distance = squaredDistanceToEdge(x - fromX, y - fromY, numbers[at + 2]! - fromX, numbers[at + 3]! - fromY);
        if (distance < nearest) nearest = distance;
      }
    }
    return Math.sqrt(nearest);
  }

  private decode(): StoredRoute {
    return this.stored ??= this.store.add(this.route);
  }
}
