import {expect, test} from 'vitest';
import {outlines, towns} from './worldFeatures';

const world = outlines();
const polygons = world.land.features.flatMap(({geometry}) => geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates);

const ringHolds = (ring, lng, lat) => ring.filter(([x, y], index) => {
  const [nextX, nextY] = ring[(index + 1) % ring.length];
  return (y > lat) !== (nextY > lat) && lng < x + (lat - y) / (nextY - y) * (nextX - x);
}).length % 2 === 1;

const isLand = (lat, lng) => polygons.some(([outline = [], ...holes]) =>
  [-360, 0, 360].some((turn) => ringHolds(outline, lng + turn, lat) && !holes.some((hole) => ringHolds(hole, lng + turn, lat))));

test.each([
  ['Paris', 48.86, 2.35, true],
  ['Chukotka, east of the date line', 66.5, -176, true],
  ['Antarctica', -82, 20, true],
  ['the Caspian Sea', 42, 50.5, false],
  ['the Norwegian Sea, level with Chukotka', 67, 0, false],
  ['the Atlantic, level with Fiji', -16.5, -20, false],
])('land is where it should be: %s', (_, lat, lng, expected) => {
  expect(isLand(lat, lng)).toBe(expected);
});

test('large cities are named from further out than small towns, and districts not at all', () => {
  const named = towns(15_000).map(({properties}) => properties);
  const firstZoom = (name) => Math.min(...named.filter((town) => town.name === name).map((town) => town.minZoom));
  expect(firstZoom('Tokyo')).toBe(1);
  expect(firstZoom('Perth')).toBeLessThan(firstZoom('Bunbury'));
  expect(firstZoom("Hell's Kitchen")).toBe(Infinity);
});
