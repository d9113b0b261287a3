import {outlineTrack} from '@journal/core/lines/outlineTrack';
import type {Route} from '@journal/core/lines/route';
import {act, renderHook} from '@testing-library/react-native';
import {useRouteIndex} from './useRouteIndex';
import {useRouteLines} from './useRouteLines';

const view = {lat: 10, lng: 10, zoom: 14, width: 390, height: 844};
const routeAt = (lat: number, type: Route['type']): Route => ({id: type, type, line: outlineTrack([[{lat, lng: 9.995}, {lat, lng: 10.005}]])});
const routes = [routeAt(10, 'walk')];

function showLines() {
  const {result, rerender} = renderHook((props: {routes: Route[]; ids?: Set<string>}) => useRouteLines(useRouteIndex(props.routes), props), {
    initialProps: {routes},
  });
  const showView = (next) => act(() => result.current[1](next));
  expect(result.current[0].latest()).toEqual({all: [], lit: []});
  showView(view);
  return {lines: () => result.current[0].latest(), showView, rerender};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('gives the same lines until what is mounted changes', () => {
  const {lines, showView, rerender} = showLines();
  const first = lines();
  expect(first.all[0]).toMatchObject({kind: 'walk'});

  rerender({routes: [routeAt(10, 'walk')]});
  showView({...view, lat: 10.0001});
  expect(lines()).toBe(first);

  rerender({routes: [...routes, routeAt(10.002, 'run')], ids: new Set(['run'])});
  expect(lines().all[0]).toBe(first.all[0]);
  expect(lines().all.at(-1)).toMatchObject({kind: 'run'});
  expect(new Set(lines().lit.map(({kind}) => kind))).toEqual(new Set(['run']));
});

test('on a slow phone the last lines stay up until the new ones are ready', () => {
  const {lines, showView} = showLines();
  const first = lines();
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => now += 10);

  showView({...view, zoom: 17});
  expect(lines()).toBe(first);

  act(() => jest.runAllTimers());
  expect(lines().all[0]).toMatchObject({kind: 'walk'});
  expect(lines().all).not.toContain(first.all[0]);
});
