import type {Position} from './position';

/** What a map shows: its centre, its zoom (the world is 256·2^zoom wide) and its size in layout points. */
export type Viewport = Position & {zoom: number; width: number; height: number};

export const MAX_ZOOM = 21;

export const worldWidthPx = (zoom: number): number => 256 * 2 ** zoom;

// The world is a unit square: x runs east from the date line, y south from the top of the map.
export const lngToX = (lng: number): number => lng / 360 + 0.5;

/** The poles have no place on a Mercator map, so they land on its edge. */
export function latToY(lat: number): number {
  const sine = Math.sin(lat * Math.PI / 180);
  const y = 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
  return y < 0 ? 0 : y > 1 ? 1 : y;
}

export const xToLng = (x: number): number => (x - Math.floor(x) - 0.5) * 360;

export const yToLat = (y: number): number => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180 / Math.PI;

/** The shorter way round the world. */
export const wrapDx = (dx: number): number => dx - Math.round(dx);

/** A place on a map, measured from its top left corner. */
export type ScreenPoint = {x: number; y: number};

export function toScreen(position: Position, view: Viewport): ScreenPoint {
  const scale = worldWidthPx(view.zoom);
  return {
    x: view.width / 2 + wrapDx(lngToX(position.lng) - lngToX(view.lng)) * scale,
    y: view.height / 2 + (latToY(position.lat) - latToY(view.lat)) * scale,
  };
}

export function fromScreen(point: ScreenPoint, view: Viewport): Position {
  const scale = worldWidthPx(view.zoom);
  return {
    lat: yToLat(latToY(view.lat) + (point.y - view.height / 2) / scale),
    lng: xToLng(lngToX(view.lng) + (point.x - view.width / 2) / scale),
  };
}
