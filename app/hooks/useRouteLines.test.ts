import {outlineTrack} from '@journal/core/lines/outlineTrack';
import type {Route} from '@journal/core/lines/route';
import {act, renderHook} from '@testing-library/react-native';
import {useRouteIndex} from './useRouteIndex';
import {useRouteLines} from './useRouteLines';

const view = {lat: 10, lng: 10, zoom: 14, width: 390, height: 844};
const routeAt = (lat: number, type: Route['type']): Route => ({id: type, type, line: outlineTrack([[{lat, lng: 9.995}, {lat, lng: 10.005}]])});
const routes = [routeAt(10, 'walk')];

type Props = {routes: Route[]; view: typeof view | null};
const showLines = () => renderHook((props: Props) => useRouteLines(useRouteIndex(props.routes), props.view), {initialProps: {routes, view}});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('gives the same array until what is mounted changes', () => {
  const {result, rerender} = showLines();
  const first = result.current;
  expect(first[0]).toMatchObject({kind: 'walk'});

  rerender({routes: [routeAt(10, 'walk')], view: {...view, lat: 10.0001}});
  expect(result.current).toBe(first);

  rerender({routes: [...routes, routeAt(10.002, 'run')], view});
  expect(result.current[0]).toBe(first[0]);
  expect(result.current.at(-1)).toMatchObject({kind: 'run'});

  rerender({routes, view: null});
  expect(result.current).toEqual([]);
});

test('on a slow phone the last lines stay up until the new ones are ready', () => {
  const {result, rerender} = showLines();
  const first = result.current;
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => now += 10);

  rerender({routes, view: {...view, zoom: 17}});
  expect(result.current).toBe(first);

  act(() => jest.runAllTimers());
  expect(result.current[0]).toMatchObject({kind: 'walk'});
  expect(result.current).not.toContain(first[0]);
});
