import {fromScreen} from '@journal/core/geo/mercator';
import {metresBetween} from '@journal/core/geo/metresBetween';
import {scaleOf} from './scaleOf';

test.each([
  [0, 15, 'km', '200 m', 200],
  [60, 15, 'km', '200 m', 200],
  [-32, 8, 'km', '20 km', 20_000],
  [40, 21, 'km', '5 m', 5],
  [40, 16, 'mi', '500 ft', 152.4],
  [40, 10, 'mi', '5 mi', 8046.72],
] as const)('at latitude %d and zoom %d in %s the bar is %s long', (lat, zoom, units, label, metres) => {
  const view = {lat, lng: 0, zoom, width: 0, height: 0};
  const scale = scaleOf(view, units);
  expect(scale.label).toBe(label);
  expect(metresBetween(view, fromScreen({x: scale.width, y: 0}, view)) / metres).toBeCloseTo(1, 1);
});
