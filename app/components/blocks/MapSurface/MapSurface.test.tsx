import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import Constants from 'expo-constants';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {captureRef} from 'react-native-view-shot';
import {nativeMaps} from '@/testing/maps/MapsStandIn';
import {layOutMap, longPressMap, mapPins, mapPolylines, mapView, markerMountCount, moveMap, pressMap, topMap} from '@/testing/nativeMap';
import {MapSurface} from './MapSurface';
import type {MapLine} from './types/MapLine';
import type {MapHandle, MapSurfaceProps} from './types/MapSurfaceProps';
import {CAPTURE_PATIENCE_MS} from './utils/captureOrGiveUp';
import {GLIDE_MS} from './utils/Glider';

jest.mock('@/hooks/useUnits', () => ({useUnits: () => 'km'}));

const isApple = Platform.OS === 'ios';
const HOME = {lat: -31.92, lng: 115.8};
const START = {...HOME, zoom: 15};
const east = (steps: number) => ({...HOME, lng: HOME.lng + steps / 1000});
const faceOf = (count: number) => ({count, typeCounts: {walk: count}});
const pin = (id: string, position = HOME, more = {}) => ({id, position, face: faceOf(5), label: id, ...more});
const line = (id: string, more = {}): MapLine => ({id, kind: 'walk', points: [HOME, east(1)], ...more});
const near = (values: object, digits = 5) => Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, digits)]));
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function show(first: Partial<MapSurfaceProps> = {}) {
  const map = createRef<MapHandle>();
  const on = {onViewChange: jest.fn(), onPress: jest.fn(), onLongPress: jest.fn(), onMarkerPress: jest.fn()};
  const surface = (props: Partial<MapSurfaceProps>) =>
    <MapSurface ref={map} label="Map" initialCamera={START} mapStyle="standard" lines={[]} markers={[]} {...on} {...first} {...props} />;
  render(surface({}));
  await layOutMap();
  const rests = () => on.onViewChange.mock.calls.map(([change]) => change).filter(({isResting}) => isResting);
  return {...on, rests, map: map.current!, update: (props: Partial<MapSurfaceProps>) => screen.rerender(surface(props))};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

describe('scale', () => {
  test('opens on the first camera, flat and upright, and says so once', async () => {
    const {rests} = await show({initialCamera: ({width}) => ({...HOME, zoom: width / 26})});
    expect(mapView()).toMatchObject(near({...HOME, zoom: 15}));
    expect(rests()).toEqual([{view: {...HOME, zoom: 15, width: 390, height: 760}, isResting: true, isByMember: false}]);
    expect(topMap().props).toMatchObject({rotateEnabled: false, pitchEnabled: false, moveOnMarkerPress: false});
    expect(topMap().props.mapPadding).toBeUndefined();
  });

  test.each([
    ['a street', {lat: 48.85, lng: 2.35, zoom: 17.3}],
    ['the date line', {lat: -16.8, lng: 179.99, zoom: 9}],
    ['the far north from afar', {lat: 70, lng: 20, zoom: 3}],
    ['the closest zoom', {lat: 0, lng: 0, zoom: 21}],
  ])('reads the camera of %s from the region', async (_, camera) => {
    const {rests} = await show();
    await moveMap(camera);
    expect(rests().at(-1)).toMatchObject({view: near(camera), isByMember: true});
  });

  test.each([0, NaN, -360])('ignores a region whose span is %d', async (longitudeDelta) => {
    const {onViewChange} = await show();
    act(() => topMap().props.onRegionChangeComplete({latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta}, {}));
    expect(onViewChange).toHaveBeenCalledTimes(1);
  });

  test('keeps its view while hidden, and reports a new size', async () => {
    const {rests} = await show();
    await layOutMap({width: 0, height: 0});
    await layOutMap({width: 390, height: 700});
    expect(rests().map(({view}) => view.height)).toEqual([760, 700]);
  });
});

describe('camera', () => {
  const TARGET = {...east(5), zoom: 19};

  test('a move rests once though the event is repeated, and is not the member\'s even after their touch', async () => {
    const {map, rests} = await show();
    await moveMap({zoom: 14});
    act(() => map.moveTo(TARGET));
    act(() => topMap().emit('onRegionChangeComplete', false));
    await wait(2000);
    expect(rests().slice(2)).toMatchObject([{view: near(TARGET), isByMember: false}]);
  });

  test('a move rests where the map really is when its last event never comes', async () => {
    const {map, rests} = await show();
    nativeMaps.dropsRestEvents = true;
    act(() => map.moveTo(TARGET));
    topMap().view.zoom = 18;
    await wait(2000);
    expect(rests().slice(1)).toMatchObject([{view: near({...TARGET, zoom: 18})}]);
  });

  test('a gesture rests too when its last event never comes', async () => {
    const {rests} = await show();
    fireEvent(screen.getByTestId('native-map'), 'touchStart');
    topMap().view.zoom = 12;
    act(() => topMap().emit('onRegionChange', true));
    await wait(2000);
    expect(rests().slice(1)).toMatchObject([{view: near({zoom: 12}), isByMember: true}]);
  });

  test('a move that the map missed while off screen is made when it is ready again', async () => {
    const {map, rests} = await show();
    jest.spyOn(topMap(), 'moveTo').mockImplementationOnce(() => {});
    act(() => map.moveTo(TARGET));
    act(() => topMap().props.onMapReady());
    await wait(2000);
    expect(rests().slice(1)).toMatchObject([{view: near(TARGET)}]);
  });

  test('a move to where the map already is still rests', async () => {
    const {map, rests} = await show();
    act(() => map.moveTo({...HOME, zoom: 15}));
    await wait(2000);
    expect(rests()).toHaveLength(2);
  });

  test('a move asked for before the map has a size is where it opens', async () => {
    const map = createRef<MapHandle>();
    render(<MapSurface ref={map} label="Map" initialCamera={{...HOME, zoom: 3}} mapStyle="standard" lines={[]} markers={[]} />);
    map.current!.moveTo(TARGET);
    await layOutMap();
    expect(mapView()).toMatchObject(near(TARGET));
  });
});

describe('markers', () => {
  test('those that stay keep their native marker and their order', async () => {
    const {update} = await show({markers: [pin('a'), pin('b'), pin('c')]});
    await moveMap({zoom: 16});
    update({markers: [pin('d'), pin('c'), pin('a')]});
    expect(mapPins().map(({label}) => label)).toEqual(['a', 'c', 'd']);
    expect(markerMountCount()).toBe(4);
  });

  test('those that follow the camera are asked for once a view, and told where the zoom came from', async () => {
    const [a, b] = [pin('a'), pin('b', east(1))];
    const markers = jest.fn(({zoom}) => zoom > 15.5 ? [a, b] : [a]);
    const glideFrom = jest.fn();
    const {update} = await show({markers, glideFrom});
    await moveMap({zoom: 16});
    update({ownPosition: HOME});
    expect(mapPins().map(({label}) => label)).toEqual(['a', 'b']);
    expect(markers.mock.calls).toMatchObject([[near({zoom: 15})], [near({zoom: 16})]]);
    expect(glideFrom.mock.lastCall).toMatchObject(['b', near({zoom: 16}), 15]);
  });

  test('a face is centred in a fixed square, and redrawn only when it or the style changes', async () => {
    const {update} = await show({markers: [pin('a')]});
    const marker = nativeMaps.markerMounts[0]!;
    expect(marker.props).toMatchObject({anchor: {x: 0.5, y: 0.5}, tracksViewChanges: false});
    expect(screen.getByRole('button', {name: 'a'})).toHaveStyle({width: 40, height: 40});
    marker.redraws = 0;
    update({markers: [pin('a')], ownPosition: HOME});
    expect(marker.redraws).toBe(0);
    update({markers: [pin('a', HOME, {face: faceOf(6)})]});
    update({markers: [pin('a', HOME, {face: faceOf(6)})], mapStyle: 'night'});
    expect(marker.redraws).toBe(2);
  });

  test('a press on a pin is not also a press on the map, and the next press is', async () => {
    const {onMarkerPress, onPress, onLongPress} = await show({markers: [pin('a')]});
    fireEvent.press(screen.getByRole('button', {name: 'a'}));
    expect(onMarkerPress.mock.calls).toEqual([['a']]);
    expect(onPress).not.toHaveBeenCalled();
    await pressMap(HOME);
    await longPressMap(east(1));
    expect(onPress.mock.calls).toMatchObject([[{position: near(HOME), point: near({x: 195, y: 380}, 2)}]]);
    expect(onLongPress.mock.calls).toMatchObject([[{position: near(east(1))}]]);
  });

  test('a pin glides out of its parent, and back into it before it goes', async () => {
    const {update} = await show({glideFrom: () => HOME, glideTo: () => HOME});
    update({markers: [pin('a', east(1))]});
    await wait(GLIDE_MS + 20);
    const lngs = nativeMaps.markerMounts[0]!.trail.map(({longitude}) => longitude);
    expect(lngs.length).toBeGreaterThan(10);
    expect([lngs[0], lngs.at(-1)]).toEqual([expect.closeTo(HOME.lng, 9), east(1).lng]);
    expect(lngs).toEqual([...lngs].sort());

    update({markers: []});
    expect(mapPins()).toEqual([]);
    expect(screen.getByText('5')).toBeOnTheScreen();
    await wait(GLIDE_MS + 20);
    expect(nativeMaps.markerMounts[0]!.trail.at(-1)!.longitude).toBe(HOME.lng);
    expect(screen.queryByText('5')).toBeNull();
  });

  test('a pin that comes back while leaving stays', async () => {
    const {update} = await show({glideTo: () => HOME, markers: [pin('a', east(1))]});
    update({markers: []});
    await wait(GLIDE_MS / 2);
    update({markers: [pin('a', east(1))]});
    await wait(GLIDE_MS * 2);
    expect(mapPins()).toEqual([{label: 'a', ...east(1)}]);
    expect(nativeMaps.markerMounts.map(({trail}) => trail.at(-1)!.longitude)).toEqual([east(1).lng]);
  });

  test('a pin that leaves a second time has the whole of its second glide', async () => {
    const {update} = await show({glideTo: () => HOME, markers: [pin('a', east(1))]});
    update({markers: []});
    await wait(GLIDE_MS / 2);
    update({markers: [pin('a', east(1))]});
    update({markers: []});
    await wait(GLIDE_MS - 20);
    expect(screen.getByText('5')).toBeOnTheScreen();
    await wait(40);
    expect(screen.queryByText('5')).toBeNull();
  });

  test('with reduced motion pins come and go in place', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    const {update} = await show({glideFrom: () => HOME, glideTo: () => HOME});
    update({markers: [pin('a', east(1))]});
    expect(nativeMaps.markerMounts[0]!.trail.map(({longitude}) => longitude)).not.toContain(HOME.lng);
    update({markers: []});
    expect(screen.queryByText('5')).toBeNull();
  });

  test('the pulse is outside the markers, and hides while the map moves', async () => {
    await show({ownPosition: HOME});
    expect(screen.getByTestId('native-map')).not.toContainElement(screen.getByTestId('own-ripple'));
    topMap().view.zoom = 16;
    act(() => topMap().emit('onRegionChange', true));
    expect(screen.queryByTestId('own-ripple')).toBeNull();
  });
});

describe('lines', () => {
  test('one with under two points is not mounted, and one over the date line is cut', async () => {
    const overDateLine = [{lat: 0, lng: 179}, {lat: 0, lng: -179}];
    await show({lines: [[], [HOME], overDateLine].map((points, id) => line(`${id}`, {points}))});
    expect(mapPolylines().map(({coordinates}) => coordinates.map(({longitude}) => longitude))).toEqual([[179, 180], [-180, -179]]);
  });

  test('at night a wide faint line lies under a thin bright one', async () => {
    await show({mapStyle: 'night', lines: [line('a')]});
    const [glow, trail] = mapPolylines();
    expect([glow!.strokeColor, trail!.strokeColor]).toEqual(['#4ade8029', '#4ade80ff']);
    expect(glow!.strokeWidth).toBeGreaterThan(3 * trail!.strokeWidth);
    expect(glow!.zIndex).toBeLessThan(trail!.zIndex);
  });

  test('glows never take the count past 500, and lit lines get theirs first', async () => {
    await show({mapStyle: 'night', lines: [...Array.from({length: 498}, (_, id) => line(`${id}`)), line('lit', {kind: 'run', emphasis: 'lit'})]});
    expect(mapPolylines()).toHaveLength(500);
    expect(mapPolylines().filter(({strokeColor}) => strokeColor.startsWith('#ff9a4d'))).toHaveLength(2);
  });

  test('a saved route is dashed', async () => {
    await show({lines: [line('saved', {kind: 'saved'})]});
    expect(mapPolylines()).toMatchObject([{lineCap: 'butt', lineDashPattern: [expect.any(Number), expect.any(Number)]}]);
  });
});

test('night is Apple\'s dark map or a style on Google\'s light one, and standard clears it', async () => {
  const {update} = await show({mapStyle: 'night'});
  expect(topMap().props.userInterfaceStyle).toBe(isApple ? 'dark' : 'light');
  expect(topMap().props.customMapStyle?.length > 0).toBe(!isApple);
  update({mapStyle: 'standard'});
  expect(topMap().props).toMatchObject({userInterfaceStyle: 'light', customMapStyle: isApple ? undefined : []});
});

describe('the route image', () => {
  const captureWith = (take: () => Promise<string>) =>
    isApple ? jest.mocked(captureRef).mockImplementationOnce(take) : nativeMaps.takeSnapshot = take;

  test.each([
    ['is the platform\'s own capture', async () => 'file:///own.jpg', 'file:///own.jpg'],
    ['is nothing when that fails', () => Promise.reject(new Error('No surface')), undefined],
    ['is nothing when that hangs', () => new Promise<string>(() => {}), undefined],
  ])('%s', async (_, take, expected) => {
    const {map} = await show();
    captureWith(take);
    const image = map.capture();
    await wait(CAPTURE_PATIENCE_MS);
    expect(await image).toBe(expected);
  });
});

describe('without a Google Maps key', () => {
  beforeEach(() => {
    Constants.expoConfig!.extra!.hasGoogleMapsKey = false;
  });
  afterEach(() => {
    Constants.expoConfig!.extra!.hasGoogleMapsKey = true;
  });

  test('only Android goes without its map, and says why', async () => {
    await show({lines: [line('a')]});
    expect(nativeMaps.maps).toHaveLength(isApple ? 1 : 0);
    expect(screen.queryAllByText(/no Google Maps key/)).toHaveLength(isApple ? 0 : 1);
    expect(screen.queryAllByTestId('sketch-line')).toHaveLength(isApple ? 0 : 1);
  });

  test('pins can still be pressed, and the camera moved', async () => {
    const {map, rests, onMarkerPress} = await show({markers: [pin('a')]});
    fireEvent.press(screen.getByRole('button', {name: 'a'}));
    act(() => map.moveTo({...HOME, zoom: 19}));
    expect(onMarkerPress).toHaveBeenCalledWith('a');
    await waitFor(() => expect(rests().at(-1).view).toMatchObject(near({zoom: 19})));
  });
});
