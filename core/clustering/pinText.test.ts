import {expect, it} from 'vitest';
import {pinCountText, spokenPinLabel} from './pinText';

it.each([
  [2, '2'], [999, '999'], [1_000, '1k'], [1_299, '1.2k'], [9_999, '9.9k'], [10_000, '10k'], [123_456, '123k'],
])('writes %d as %s', (count, text) => {
  expect(pinCountText(count)).toBe(text);
});

it.each([
  [1, {bike: 1}, 'Bike'],
  [5, {run: 2, walk: 3, golf: 0}, '5 activities: 3 walks, 2 runs'],
  [1_202, {kayak: 1, walk: 1, bike: 1_200}, '1,202 activities: 1,200 rides, 1 walk, 1 paddle'],
])('speaks %d starts of %o as %s', (count, typeCounts, label) => {
  expect(spokenPinLabel({count, typeCounts})).toBe(label);
});
