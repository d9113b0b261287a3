import {afterEach, expect, test, vi} from 'vitest';
import {achievementsOf} from '../achievements/achievementsOf';
import {gymProgress} from '../gym/gymProgress';
import {entriesOnDays} from './entriesOnDays';
import {localDateOf} from './localDate';
import {monthGrid} from './monthGrid';

const SETS = [{exercise: 'Squat', muscleGroup: 'Legs', weightKg: 60, reps: 10}];
const logged = (startedAt, type = 'gym') => ({id: startedAt + type, type, startedAt, sets: SETS});
const markedDays = (month, entries) => monthGrid(month, entries, achievementsOf(entries)).flat().filter((cell) => cell?.types.length);

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Paris, 1 January 00:00', 'Europe/Paris', '2025-12-31T23:00:00Z', '2026-01-01', '2025-12-29'],
  ['Paris, the last moment of the year', 'Europe/Paris', '2025-12-31T22:59:59.999Z', '2025-12-31', '2025-12-29'],
  ['Paris, 23:30 on the 23-hour day', 'Europe/Paris', '2026-03-29T21:30:00Z', '2026-03-29', '2026-03-23'],
  ['Paris, 00:30 after the 23-hour day', 'Europe/Paris', '2026-03-29T22:30:00Z', '2026-03-30', '2026-03-30'],
  ['Paris, 23:30 on the 25-hour day', 'Europe/Paris', '2026-10-25T22:30:00Z', '2026-10-25', '2026-10-19'],
  ['Santiago, a day with no midnight', 'America/Santiago', '2026-09-06T04:00:00Z', '2026-09-06', '2026-08-31'],
  ['Brisbane, Monday 06:00', 'Australia/Brisbane', '2026-06-07T20:00:00Z', '2026-06-08', '2026-06-08'],
  ['Honolulu, Sunday 23:00', 'Pacific/Honolulu', '2026-06-01T09:00:00Z', '2026-05-31', '2026-05-25'],
])('%s has one day and week in the calendar, its list and the charts', (_, zone, startedAt, day, week) => {
  vi.stubEnv('TZ', zone);
  const entries = [logged(startedAt)];
  expect(localDateOf(startedAt)).toEqual({day, week});
  expect(markedDays(new Date(startedAt), entries)).toMatchObject([{day, achievements: [{type: 'gym'}]}]);
  expect(entriesOnDays(entries, day)).toEqual(entries);
  const {weeks} = gymProgress(entries, new Date(Date.parse(startedAt) + 20 * 86_400_000));
  expect(weeks.filter(({sessions}) => sessions)).toEqual([{week, sessions: 1}]);
});

test.each(['Europe/Paris', 'America/Santiago', 'Australia/Lord_Howe'])('every day of a year is in one cell, under its weekday, in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  const weeks = Array.from({length: 12}, (_, month) => monthGrid(new Date(2026, month, 15), [], [])).flat();
  expect(new Set(weeks.flat().filter(Boolean).map(({day}) => day)).size).toBe(365);
  expect(weeks.flat().filter(Boolean)).toHaveLength(365);
  expect(weeks.every((week) => week.every((cell, column) => !cell || cell.date.getDay() === (column + 1) % 7))).toBe(true);
});

test('a day has one dot for each kind, from 00:00 to its last moment', () => {
  vi.stubEnv('TZ', 'UTC');
  const entries = [
    logged('2026-06-01T00:00:00Z'),
    logged('2026-05-31T23:59:59.999Z', 'shave'),
    logged('2026-05-31T12:00:00Z', 'shave'),
    logged('2026-05-31T00:00:00Z', 'walk'),
    logged('2026-04-30T23:59:59Z'),
  ];
  expect(markedDays(new Date(2026, 4), entries)).toMatchObject([{day: '2026-05-31', types: ['walk', 'shave']}]);
  expect(entriesOnDays(entries, '2026-05-31')).toEqual(entries.slice(1, 4));
  expect(entriesOnDays(entries, '2026-05-30')).toEqual([]);
});

test('a backdated entry has the same day in the calendar and the charts, and takes the star', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const entries = [logged('2026-06-20T17:00:00Z'), logged('2026-06-08T05:00:00Z')];
  expect(markedDays(new Date(2026, 5), entries).map(({day, achievements}) => [day, achievements.length]))
    .toEqual([['2026-06-07', 1], ['2026-06-20', 0]]);
  const {weeks, trends} = gymProgress(entries, new Date(2026, 5, 20, 12));
  expect(weeks.slice(-3)).toEqual([{week: '2026-06-01', sessions: 1}, {week: '2026-06-08', sessions: 0}, {week: '2026-06-15', sessions: 1}]);
  expect(trends[0].sessions.map(({startedAt}) => localDateOf(startedAt).day)).toEqual(['2026-06-07', '2026-06-20']);
});
