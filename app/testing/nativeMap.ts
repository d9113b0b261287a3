// What a member does to a phone's map, and what a test can see of it. Markers are buttons with their spoken labels.
import type {Viewport} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_SIZE, nativeMaps} from './maps/MapsStandIn';

/** The map of the screen that was opened last. */
export const topMap = () => nativeMaps.maps.at(-1)!;

/** Jest lays nothing out, and a map draws nothing until it has a size. */
export async function layOutMap(size = DEFAULT_SIZE) {
  nativeMaps.size = size;
  const surface = (await screen.findAllByTestId('map-surface')).at(-1)!;
  await act(async () => fireEvent(surface, 'layout', {nativeEvent: {layout: {x: 0, y: 0, ...size}}}));
}

export const mapView = (): Viewport => topMap().view;

/** A pan or a pinch, to its end. */
export async function moveMap(camera: Partial<Viewport>) {
  const map = topMap();
  fireEvent(screen.getAllByTestId('native-map').at(-1)!, 'touchStart');
  map.view = {...map.view, ...camera};
  await act(async () => map.emit('onRegionChange', true));
  await act(async () => map.emit('onRegionChangeComplete', true));
}

const touch = (name: string, {lat, lng}: Position) =>
  act(async () => topMap().props[name]({nativeEvent: {coordinate: {latitude: lat, longitude: lng}}}));

export const pressMap = (position: Position) => touch('onPress', position);

export const longPressMap = (position: Position) => touch('onLongPress', position);

/** The pins that can be pressed, with their places. */
export const mapPins = () => screen.queryAllByTestId('native-marker')
  .map(({props: {children, coordinate}}) => ({label: children.props['aria-label'] as string, lat: coordinate.latitude, lng: coordinate.longitude}))
  .filter(({label}) => label !== undefined);

/** The props of each native polyline. */
export const mapPolylines = () => screen.queryAllByTestId('native-polyline').map(({props}) => props);

/** How many native markers have been created in this test. */
export const markerMountCount = () => nativeMaps.markerMounts.length;
