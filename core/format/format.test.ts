import {expect, test, vi} from 'vitest';
import {formatCount} from './formatCount';
import {formatDistance} from './formatDistance';
import {formatDuration} from './formatDuration';
import {formatDay, formatTime} from './formatInstant';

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

test('a day is named in local time, with its year once that has passed', () => {
  vi.setSystemTime(new Date(2027, 0, 6, 0, 5));
  const days = [new Date(2027, 0, 6), new Date(2027, 0, 5, 23, 59), new Date(2027, 0, 4), new Date(2020, 4, 9)];
  expect(days.map((day) => formatDay(day.toISOString()))).toEqual(['Today', 'Yesterday', 'Mon 4 Jan', 'Sat 9 May 2020']);
  expect(formatTime(new Date(2027, 0, 6, 9, 5))).toBe('09:05');
  vi.useRealTimers();
});
