import {expect, test} from 'vitest';
import {achievementTitle, achievementsOf} from './achievementsOf';

const entry = (id, type, day, distanceM?) => ({id, type, startedAt: `2026-03-${day}T10:00:00Z`, distanceM});
const earned = (entries) => Object.fromEntries(achievementsOf(entries).map((each) => [achievementTitle(each), each.entryId]));

const HISTORY = [
  entry('short', 'run', 10, 4999.9),
  entry('five', 'run', 11, 5000),
  entry('ten', 'run', 12, 10_000),
  entry('again', 'run', 13, 12_000),
  entry('ride', 'bike', 14, 30_000),
  entry('shave', 'shave', 15),
];

test('the first of each kind earns a star, and so do the first 5 km and 10 km of each GPS kind', () => {
  expect(earned(HISTORY)).toEqual({
    'First run': 'short',
    'First 5 km run': 'five',
    'First 10 km run': 'ten',
    'First ride': 'ride',
    'First 5 km ride': 'ride',
    'First 10 km ride': 'ride',
    'First shave': 'shave',
  });
});

test('deleting passes a star on, and backdating takes it', () => {
  expect(earned(HISTORY.filter(({id}) => id !== 'ten'))['First 10 km run']).toBe('again');
  expect(earned([...HISTORY, entry('old', 'run', '01', 6000)]))
    .toMatchObject({'First run': 'old', 'First 5 km run': 'old', 'First 10 km run': 'ten'});
});

test('neither the order of entries nor the way their time is written matters', () => {
  const entries = [entry('b', 'gym', 10), {...entry('a', 'gym', 10), startedAt: '2026-03-10T20:00:00+10:00'}];
  expect(earned(entries)).toEqual({'First gym session': 'a'});
  expect(earned(entries.reverse())).toEqual({'First gym session': 'a'});
});
