import {latToY, lngToX, type Viewport, worldWidthPx, xToLng, yToLat} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import {Platform} from 'react-native';
import type {BoundingBox, Camera as GoogleCamera, LatLng, Region} from 'react-native-maps';
import type {Camera} from '../../types/MapSurfaceProps';

const WIDEST_SPAN = 359;

export const toLatLng = ({lat, lng}: Position): LatLng => ({latitude: lat, longitude: lng});

export const fromLatLng = ({latitude, longitude}: LatLng): Position => ({lat: latitude, lng: xToLng(lngToX(longitude))});

/** For Apple, whose camera has no zoom: a thin strip across the view. A region is fitted whole, so its width alone sets the zoom. */
export function regionOf({lat, lng, zoom, width}: Viewport): Region {
  const longitudeDelta = Math.min(WIDEST_SPAN, 360 * width / worldWidthPx(zoom));
  return {latitude: yToLat(latToY(lat)), longitude: lng, latitudeDelta: longitudeDelta / 1000, longitudeDelta};
}

/** Never a region for Google: fitting one crashes a map that says it is ready before it is laid out. */
export const googleCameraOf = ({lat, lng, zoom}: Camera): GoogleCamera => ({center: toLatLng({lat, lng}), zoom, heading: 0, pitch: 0});

/** Across the date line a span comes as a negative number. A map that is not laid out reports none, and has no camera. */
function cameraOf(centre: LatLng, span: number, width: number): Camera | undefined {
  const zoom = Math.log2(360 * width / (span < 0 ? span + 360 : span) / worldWidthPx(0));
  return Number.isFinite(zoom + centre.latitude + centre.longitude) ? {...fromLatLng(centre), zoom} : undefined;
}

const latBetween = (north: number, south: number): number => yToLat((latToY(north) + latToY(south)) / 2);

export function cameraOfRegion({latitude, longitude, latitudeDelta, longitudeDelta}: Region, width: number): Camera | undefined {
  // Google gives the mean of the edges' latitudes, which on a Mercator map is not the middle of the view.
  const middle = Platform.OS === 'android' ? latBetween(latitude + latitudeDelta / 2, latitude - latitudeDelta / 2) : latitude;
  return cameraOf({latitude: middle, longitude}, longitudeDelta, width);
}

export function cameraOfBounds({northEast, southWest}: BoundingBox, width: number): Camera | undefined {
  const span = northEast.longitude - southWest.longitude;
  const longitude = southWest.longitude + span / 2 + (span < 0 ? 180 : 0);
  return cameraOf({latitude: latBetween(northEast.latitude, southWest.latitude), longitude}, span, width);
}
