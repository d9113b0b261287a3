import {expect, test} from 'vitest';
import {mapOutingsOf} from './mapOutings';

const walk = {id: 'a', type: 'walk', startedAt: '2026-01-01T09:00:00Z', durationSec: 60, distanceM: 80, start: {lat: 1, lng: 2}, line: ['_p~iF']};
const before = mapOutingsOf([walk]);

test('an indoor entry, a note and a sync leave the same list', () => {
  const edited = {...structuredClone(walk), note: 'Windy', isPublic: true, sync: {refusal: null}};
  expect(mapOutingsOf([{id: 'b', type: 'shave'}, edited], before)).toBe(before);
});

test.each([
  [[]],
  [[walk, {...walk, id: 'b'}]],
  [[{...walk, id: 'b'}]],
  [[{...walk, distanceM: 81}]],
  [[{...walk, start: {lat: 1, lng: 3}}]],
  [[{...walk, line: ['_p~iG']}]],
])('any change to what the map shows gives a new one (%#)', (entries) => {
  expect(mapOutingsOf(entries, before)).toEqual(entries);
});
