import {completeEntry} from '@journal/core/entries/completeEntry';
import {newEntrySchema} from '@journal/core/entries/entrySchemas';
import {metresBetween} from '@journal/core/geo/metresBetween';
import {expect, test} from 'vitest';
import {generateHistory} from './generateHistory';

const now = Date.parse('2027-01-06T12:00:00Z');
const history = [...generateHistory({outings: 400, now})];
const outings = history.filter((entry) => 'points' in entry);

test('makes the asked number of valid outings, with indoor entries among them', () => {
  expect(outings).toHaveLength(400);
  expect(history.map((entry) => newEntrySchema.parse(entry))).toEqual(history);
  expect(new Set(history.map(({id}) => id)).size).toBe(history.length);
  expect(new Set(history.map(({type}) => type))).toEqual(new Set(['walk', 'run', 'bike', 'kayak', 'golf', 'gym', 'shave', 'poker']));
});

test('runs oldest first and ends in the hours before now', () => {
  const starts = history.map(({startedAt}) => Date.parse(startedAt));
  expect(starts).toEqual(starts.toSorted((a, b) => a - b));
  expect(now - starts.at(-1)!).toBe(3 * 3600_000);
  expect(Math.max(...outings.map(({points}) => points.at(-1)!.t))).toBeLessThan(now);
});

test('a seed fixes the history', () => {
  const make = (seed) => [...generateHistory({outings: 5, now, seed})];
  expect(make(2)).toEqual(make(2));
  expect(make(2)).not.toEqual(make(3));
});

test('most outings leave one door, and a few are far away', () => {
  const starts = outings.map(({points}) => points[0]);
  const neighbours = starts.map((start) => starts.filter((other) => metresBetween(start, other) < 20).length);
  const door = starts[neighbours.indexOf(Math.max(...neighbours))];
  expect(Math.max(...neighbours)).toBeGreaterThan(240);
  expect(starts.filter((start) => metresBetween(start, door) > 100_000)).toHaveLength(8);
});

test('only kayaks go on the lake, and the distance rule keeps what was recorded', () => {
  const afloat = outings.filter(({points}) => points.some((point) => metresBetween(point, {lat: -31.92, lng: 115.805}) < 900));
  expect(new Set(afloat.map(({type}) => type))).toEqual(new Set(['kayak']));
  for (const entry of outings) expect(completeEntry(entry).full.points.length).toBeGreaterThan(0.95 * entry.points.length);
});
