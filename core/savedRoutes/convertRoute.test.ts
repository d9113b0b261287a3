import {expect, test} from 'vitest';
import {newEntrySchema} from '../entries/entrySchemas';
import {fieldErrorsOf} from '../input/fieldErrors';
import {conversionSchema, convertRoute} from './convertRoute';

const ID = '3f0c1f0e-8a54-4f0b-9d55-0c6f3c1d2a10';
const START = new Date('2026-01-05T09:00:00Z');
const FORM = {type: 'bike', minutes: '45', startedAt: START};
const ROUTE = {id: ID, name: 'Loop', points: [0, 0, 1, 1].map((segment, index) => ({lat: 50 + index / 10, lng: 8, segment}))};

test('a conversion keeps every point and pause, and lasts as long as was typed', () => {
  const entry = newEntrySchema.parse(convertRoute(ID, ROUTE, conversionSchema.parse(FORM)));
  expect(entry).toMatchObject({type: 'bike', source: 'converted', startedAt: START.toISOString(), durationSec: 2700, points: ROUTE.points});
  expect(entry.points.map(({t}) => (t - START.getTime()) / 60_000)).toEqual([0, 15, 30, 45]);
});

test.each([['1', 1], ['1440', 1440], [' 45 min', 45], ['22,5', 22.5]])('"%s" is %d minutes', (minutes, value) => {
  expect(conversionSchema.parse({...FORM, minutes}).minutes).toBe(value);
});

test.each([
  [{minutes: ''}, /1 to 1,440/],
  [{minutes: '0'}, /1 to 1,440/],
  [{minutes: '1441'}, /1 to 1,440/],
  [{minutes: '1:30'}, /such as 45/],
  [{type: 'gym'}, /Choose an activity/],
  [{startedAt: new Date('2999-01-01')}, /future/],
  [{startedAt: new Date('0026-01-01')}, /1970/],
  [{startedAt: new Date(NaN)}, /Choose a date and time/],
])('%o gets a message beside its field', (change, message) => {
  expect(fieldErrorsOf(conversionSchema.safeParse({...FORM, ...change}).error)).toEqual({[Object.keys(change)[0]]: expect.stringMatching(message)});
});
