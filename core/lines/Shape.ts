import type {Area} from '../geo/fitView';
import {xToLng, yToLat} from '../geo/mercator';
import type {Position} from '../geo/position';
import {overlaps} from './box';
import type {PieceStore, StoredRoute} from './PieceStore';
import type {Route} from './route';

/** A route's geometry, decoded once, when it is first needed. */
export class Shape {
  private stored?: StoredRoute;

  constructor(readonly route: Route, private readonly store: PieceStore) {}

  isShapeOf({type, line}: Route): boolean {
    const own = this.route;
    return type === own.type && (line === own.line || (line.length === own.line.length && line.every((part, index) => part === own.line[index])));
  }

  decode(): StoredRoute {
    return this.stored ??= this.store.add(this.route);
  }

  /** Opposite corners of the route's box; of each piece's, if it crosses the date line. */
  corners(): Position[] {
    const stored = this.decode();
    const isWhole = stored.first < stored.end && stored.right - stored.left < 0.5;
    const boxes = isWhole ? [stored] : this.store.listPieces(stored, []).map((piece) => this.store.boxOf(piece));
    return boxes.flatMap(({left, top, right, bottom}) => [{lat: yToLat(top), lng: xToLng(left)}, {lat: yToLat(bottom), lng: xToLng(right)}]);
  }

  distanceWithin(near: Area): number {
    const stored = this.decode();
    return overlaps(stored, near) ? this.store.distanceWithin(stored, near) : Infinity;
  }
}
