import {toScreen} from '@journal/core/geo/mercator';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {layOutMap, mapPolylines, mapView, moveMap, topMap} from '@/testing/nativeMap';
import {PathMap} from './PathMap';
import type {PathMapHandle} from './types/PathMapProps';

jest.mock('@/hooks/useAccount', () => ({useAccount: () => ({mapStyle: 'standard'})}));
jest.mock('expo-font', () => ({isLoaded: () => true}));

const north = (steps: number) => ({lat: -31.92 + steps / 1000, lng: 115.8});
const PATH = [[north(0), north(5)], [north(8), north(20)]];

const isInView = (position) => {
  const {x, y} = toScreen(position, mapView());
  return x > 20 && x < mapView().width - 20 && y > 20 && y < mapView().height - 45;
};

test('shows the whole path and its tags above the credits, with no line across a pause', async () => {
  const tag = {id: 't', label: 'Black swans', ...north(24)};
  const onTagPress = jest.fn();
  render(<PathMap isStill kind="walk" segments={PATH} tags={[tag]} onTagPress={onTagPress} />);
  await layOutMap({width: 360, height: 240});

  expect([...PATH.flat(), tag].every(isInView)).toBe(true);
  expect(mapView().zoom).toBeGreaterThan(12.5);
  expect(new Set(mapPolylines().map(({coordinates}) => coordinates.map(({latitude}) => latitude).join())))
    .toEqual(new Set(PATH.map((points) => points.map(({lat}) => lat).join())));
  expect(topMap().props).toMatchObject({scrollEnabled: false, zoomEnabled: false});

  fireEvent.press(screen.getByRole('button', {name: 'Tag: Black swans'}));
  expect(onTagPress).toHaveBeenCalledWith(tag);
});

test('a path of one point is shown at street level', async () => {
  render(<PathMap kind="golf" segments={[[north(0)]]} />);
  await layOutMap();
  expect(mapView().zoom).toBeCloseTo(17);
  expect(mapPolylines()).toEqual([]);
});

test('a live map follows each fix, leaves the member be once they pan, and follows again when asked', async () => {
  const first = [north(0), north(1)];
  const live = (steps: number) => <PathMap isLive kind="run" segments={[first, [north(1), north(steps)]]} />;
  render(live(2));
  await layOutMap();
  const drawnFirst = mapPolylines().map(({coordinates}) => coordinates).find(([start]) => start.latitude === north(0).lat);

  screen.rerender(live(3));
  expect(mapView().lat).toBeCloseTo(north(3).lat, 6);
  expect(mapPolylines().some(({coordinates}) => coordinates === drawnFirst)).toBe(true);

  await moveMap(north(-9));
  screen.rerender(live(4));
  expect(mapView().lat).toBeCloseTo(north(-9).lat, 6);

  fireEvent.press(screen.getByRole('button', {name: 'Follow my position'}));
  expect(mapView().lat).toBeCloseTo(north(4).lat, 6);
});

test.each([[PATH, 'file:///cache/route.jpg'], [[], undefined]])('has an image only when it has a path', async (segments, image) => {
  const map = createRef<PathMapHandle>();
  render(<PathMap ref={map} kind="walk" segments={segments} />);
  await layOutMap();
  expect(await map.current!.capture()).toBe(image);
});
