import {isOnEarth} from './isOnEarth';
import {latToY, lngToX, type Viewport, worldWidthPx, xToLng, yToLat} from './mercator';
import type {Position} from './position';

/** How much of each edge of a map is covered, in layout points. */
export type Insets = {top?: number; right?: number; bottom?: number; left?: number};

export type MapSize = Pick<Viewport, 'width' | 'height'>;

/** A part of the screen. */
export type Area = Required<Insets>;

type FitOptions = {insets?: Insets; paddingPx?: number; minZoom?: number; maxZoom: number};

/** The part of a map that nothing covers, less a padding all round. */
export const clearArea = (size: MapSize, {top = 0, right = 0, bottom = 0, left = 0}: Insets, paddingPx: number): Area => ({
  left: left + paddingPx,
  top: top + paddingPx,
  right: size.width - right - paddingPx,
  bottom: size.height - bottom - paddingPx,
});

/** The smallest box on the unit world around one or more positions. Across the date line `right` is over 1. */
export function worldBounds(positions: readonly Position[]): Area {
  let [south, north, west, east] = [90, -90, 180, -180];
  for (const {lat, lng} of positions) {
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
  }
  if (east - west > 180) {
    // The box is what remains of the world without the widest gap between two longitudes.
    const sorted = Float64Array.from(positions, ({lng}) => lng).sort();
    for (let i = 1; i < sorted.length; i++) {
      if (sorted[i - 1]! + 360 - sorted[i]! < east - west) [west, east] = [sorted[i]!, sorted[i - 1]! + 360];
    }
  }
  return {left: lngToX(west), right: lngToX(east), top: latToY(north), bottom: latToY(south)};
}

/** The closest camera that shows every position in the clear part of the map. With no positions, the whole world. */
export function fitView(positions: readonly Position[], size: MapSize, {insets = {}, paddingPx = 0, minZoom = 0, maxZoom}: FitOptions): Viewport {
  const valid = positions.filter(({lat, lng}) => isOnEarth(lat, lng));
  const bounds = valid.length > 0 ? worldBounds(valid) : {left: 0, right: 1, top: 0, bottom: 1};
  const area = clearArea(size, insets, paddingPx);
  const zoomToFit = (roomPx: number, span: number): number => Math.log2((roomPx > 1 ? roomPx : 1) / worldWidthPx(0) / span);
  const zoom = Math.max(minZoom, Math.min(
    maxZoom,
    zoomToFit(area.right - area.left, bounds.right - bounds.left),
    zoomToFit(area.bottom - area.top, bounds.bottom - bounds.top),
  ));
  const x = (bounds.left + bounds.right + ((insets.right ?? 0) - (insets.left ?? 0)) / worldWidthPx(zoom)) / 2;
  const y = (bounds.top + bounds.bottom + ((insets.bottom ?? 0) - (insets.top ?? 0)) / worldWidthPx(zoom)) / 2;
  return {lat: yToLat(Math.max(0, Math.min(1, y))), lng: xToLng(x), zoom, width: size.width, height: size.height};
}
