import {expect, test} from 'vitest';
import {completeSavedRoute} from '../savedRoutes/completeSavedRoute';
import {DOOR, fixAt, fixesNorth} from '../tracking/testing/fixesNorth';
import {completeEntry} from './completeEntry';
import {newEntrySchema} from './entrySchemas';

const id = '3f0c1d52-6a54-4c1b-9d55-0d6f1f0b7a11';
const entry = (fields) => newEntrySchema.parse({id, type: 'walk', source: 'tracked', startedAt: '2026-03-01T08:00:00Z', durationSec: 9, ...fields});
const afterPause = fixesNorth(50, 1e6, 900).map((fix) => ({...fix, segment: 1}));

test('a tracked entry keeps only good points, and starts at the first of them', () => {
  const {full, summary} = completeEntry(entry({points: [fixAt(2000, 0), ...fixesNorth(100, 1000), ...afterPause]}));
  expect(full.points).toHaveLength(17);
  expect(summary).toMatchObject({distanceM: expect.closeTo(150, 6), start: DOOR, line: [expect.any(String), expect.any(String)]});
  expect(summary).not.toHaveProperty('points');
  expect(completeEntry(full).full).toEqual(full);
});

test('an entry with no points has no pin', () => {
  expect(completeEntry(entry({})).summary).toMatchObject({distanceM: 0, start: null, line: []});
});

test('a converted entry and a saved route keep the whole path at any speed', () => {
  const {points} = entry({points: [fixAt(0, 0), fixAt(5000, 0), ...afterPause]});
  const whole = {points, distanceM: expect.closeTo(5050, 6)};
  expect(completeEntry(entry({source: 'converted', points})).full).toMatchObject(whole);
  expect(completeSavedRoute({id, name: 'Loop', points})).toMatchObject(whole);
});
