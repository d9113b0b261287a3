import {PIN_PX} from '../clustering/pinTypes';
import type {Area} from '../geo/fitView';
import {xToLng, yToLat} from '../geo/mercator';
import {boxAround, spanOf} from './box';
import {joinEdges, type Knot} from './joinEdges';
import type {Route, RouteLine} from './route';
import {straightenKnots} from './straightenKnots';
import {GRID, TILE_PX} from './tileGrid';
import {tourKnots} from './tourKnots';

export type PlacedLine = {line: RouteLine; box: Area};

/** A route starts at its pin's centre, and a tile is shown at up to √2 times its size. */
const UNDER_PIN_CELLS = PIN_PX / 2 / Math.SQRT2 * GRID / TILE_PX;
/** MapLibre indexes a line's triangles with 16 bits. */
const MOST_POINTS = 3000;

/** The polylines that draw a tile's edges. */
export function drawTile(edges: readonly number[], tile: Area, kind: Route['type'], tileId: string): PlacedLine[] {
  const cell = spanOf(tile) / GRID;
  const placed: PlacedLine[] = [];
  const place = (knots: Knot[]): void => {
    const {left, top, right, bottom} = boxAround(knots);
    const box = {left: tile.left + left * cell, top: tile.top + top * cell, right: tile.left + right * cell, bottom: tile.top + bottom * cell};
    if (spanOf(box) < UNDER_PIN_CELLS * cell && knots.every(({reach}) => reach < UNDER_PIN_CELLS * cell)) return;
    // A tour passes most knots twice.
    const points = knots.map((knot) => knot.position ??= {lat: yToLat(tile.top + knot.y * cell), lng: xToLng(tile.left + knot.x * cell)});
    placed.push({box, line: {id: `${tileId}/${placed.length}`, kind, points}});
  };
  const graph = edges.length ? joinEdges(edges) : [];
  straightenKnots(graph);
  for (const tour of tourKnots(graph, kind === 'saved')) {
    for (let from = 0; from + 1 < tour.length; from += MOST_POINTS - 1) place(tour.slice(from, from + MOST_POINTS));
  }
  return placed;
}
