import {describe, expect, test} from 'vitest';
import {MAX_ZOOM} from '../geo/mercator';
import {RouteIndex} from './RouteIndex';
import {compareRasters} from './testing/compareRasters';
import {busiestStart, moveRoute, routesFromOneDoor, spreadOverCity, spreadOverTrips} from './testing/sampleRoutes';

const oneDoor = routesFromOneDoor(10_000);
const door = busiestStart(oneDoor);
const phoneAt = (centre, zoom) => ({...centre, zoom, width: 390, height: 844});
const zoomsFrom = (first, last, step) => Array.from({length: Math.floor((last - first) / step) + 1}, (_, index) => first + index * step);

/** Tiles are most stretched just under a half zoom, and most numerous just over it. */
function expectFaithful({routes, drawn = routes, choice, centre, zooms, mostLines, tolerancePx}) {
  const index = new RouteIndex(routes);
  const compare = compareRasters(drawn);
  let pixels = 0;
  for (const zoom of zooms) {
    const view = phoneAt(centre, zoom + 0.49);
    const result = compare(index.linesIn(view, choice), view);
    pixels += result.pixels;
    expect(result.missingPx, `missing at ${zoom}`).toBeLessThanOrEqual(tolerancePx);
    expect(result.strayPx, `stray at ${zoom}`).toBeLessThanOrEqual(tolerancePx);
    expect(result.closeShare, `close at ${zoom}`).toBeGreaterThan(tolerancePx > 8 ? 0.9 : 0.97);
  }
  expect(pixels).toBeGreaterThan(1000);
  const counts = zoomsFrom(0, MAX_ZOOM, 0.25).map((zoom) => index.linesIn(phoneAt(centre, zoom), choice).length);
  expect(Math.max(...counts)).toBeLessThanOrEqual(mostLines);
}

describe('few lines are mounted, and no route is visibly missing', () => {
  test('10,000 outings from one door, at every zoom', () => {
    expectFaithful({routes: oneDoor, centre: door, zooms: zoomsFrom(7, 20, 1), mostLines: 100, tolerancePx: 7});
  });

  test('8,000 of them chosen', () => {
    const drawn = oneDoor.slice(2000);
    const choice = {ids: new Set(drawn.map(({id}) => id))};
    expectFaithful({routes: oneDoor, drawn, choice, centre: door, zooms: [12, 18], mostLines: 100, tolerancePx: 7});
  });

  test('10,000 that never repeat, over a city', () => {
    expectFaithful({routes: spreadOverCity(oneDoor), centre: {lat: 51.5, lng: -0.1}, zooms: [9, 11, 14], mostLines: 500, tolerancePx: 10});
  });

  test('trips to 300 towns', () => {
    const routes = spreadOverTrips(oneDoor.slice(0, 3000));
    expectFaithful({routes, centre: busiestStart(routes), zooms: [7, 10, 13], mostLines: 100, tolerancePx: 7});
  });

  test('a home on the date line', () => {
    const centre = {lat: -16.8, lng: 179.998};
    const routes = oneDoor.slice(0, 300).map((route) => moveRoute(route, centre));
    expectFaithful({routes, centre, zooms: [10, 13, 16], mostLines: 100, tolerancePx: 7});
  });

  test('200 saved routes over the same streets', () => {
    const routes = oneDoor.slice(0, 200).map((route) => ({...route, type: 'saved'}));
    expectFaithful({routes, centre: door, zooms: [11, 15], mostLines: 150, tolerancePx: 7});
  });
});

test('work cut into the smallest steps gives the same lines', () => {
  const routes = oneDoor.slice(0, 2000);
  const [sliced, whole] = [new RouteIndex(routes), new RouteIndex(routes)];
  for (const view of [phoneAt(door, 12), phoneAt(door, 18)]) {
    let lines;
    let calls = 0;
    while (!(lines = sliced.linesIn(view, {}, () => true))) calls++;
    expect(calls).toBeGreaterThan(20);
    expect(lines.map(({points}) => points)).toEqual(whole.linesIn(view).map(({points}) => points));
  }
});
