import {expect, test} from 'vitest';
import {sumTotals, totalsByKind} from './totalsByKind';

const entries = [
  {type: 'gym', durationSec: 3000},
  {type: 'run', durationSec: 1500, distanceM: 5000},
  {type: 'walk', durationSec: 600, distanceM: 800},
  {type: 'run', durationSec: 900, distanceM: 2500},
] as const;

test('counts each kind separately, in a fixed order', () => {
  expect(totalsByKind(entries)).toEqual([
    {type: 'walk', count: 1, distanceM: 800, durationSec: 600},
    {type: 'run', count: 2, distanceM: 7500, durationSec: 2400},
    {type: 'gym', count: 1, distanceM: 0, durationSec: 3000},
  ]);
});

test('adds kinds together', () => {
  expect(sumTotals(totalsByKind(entries))).toEqual({count: 4, distanceM: 8300, durationSec: 6000});
});

test('an empty history has no kinds and adds up to nothing', () => {
  expect(totalsByKind([])).toEqual([]);
  expect(sumTotals([])).toEqual({count: 0, distanceM: 0, durationSec: 0});
});
