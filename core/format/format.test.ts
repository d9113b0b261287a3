import {expect, test} from 'vitest';
import {formatCount} from './formatCount';
import {formatDistance} from './formatDistance';
import {formatDuration} from './formatDuration';

test.each([
  [0, 'km', '0 m'],
  [999.4, 'km', '999 m'],
  [999.6, 'km', '1.00 km'],
  [99_996, 'km', '100 km'],
  [12_345_678, 'km', '12,346 km'],
  [100, 'mi', '328 ft'],
  [1609.344, 'mi', '1.00 mi'],
])('%d metres in %s reads %s', (metres, units, text) => {
  expect(formatDistance(metres, units)).toBe(text);
});

test.each([[-3, '0:00'], [59.9, '0:59'], [245, '4:05'], [3845, '1:04:05']])('%d seconds reads %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test('a count agrees with its noun', () => {
  expect(formatCount(1, 'activity', 'activities')).toBe('1 activity');
  expect(formatCount(1200, 'walk')).toBe('1,200 walks');
});
