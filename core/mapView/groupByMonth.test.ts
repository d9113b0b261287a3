import {expect, test} from 'vitest';
import {groupByMonth} from './groupByMonth';

const at = (localTime) => ({startedAt: new Date(localTime).toISOString()});

test('splits at local midnight, skips empty months and keeps years apart', () => {
  const entries = ['2026-03-31T23:59:59', '2026-03-01T00:00:00', '2026-02-28T23:59:59', '2025-02-10T12:00:00'].map(at);
  expect(groupByMonth(entries)).toEqual([
    {title: 'March 2026', entries: entries.slice(0, 2)},
    {title: 'February 2026', entries: [entries[2]]},
    {title: 'February 2025', entries: [entries[3]]},
  ]);
});

test('no entries make no months', () => {
  expect(groupByMonth([])).toEqual([]);
});
