import {expect, test} from 'vitest';
import {fieldErrorsOf} from '../input/fieldErrors';
import {findExercises} from './findExercises';
import {formatWeight} from './formatWeight';
import {groupByExercise, totalRepsOf} from './groupByExercise';
import {gymProgress} from './gymProgress';
import {setFormSchema} from './setFormSchema';

const set = (exercise, weightKg, reps = 10, muscleGroup = 'Legs') => ({exercise, muscleGroup, weightKg, reps});
const session = (month, day, ...sets) => ({type: 'gym', startedAt: new Date(2026, month - 1, day, 18).toISOString(), sets});

test('totals join the spellings of an exercise, also when its sets alternate with another', () => {
  const groups = groupByExercise([set('Squat', 60), set('Row', 13.75, 8), set('SQUAT', 62.5, 5)]);
  expect(groups.map(({name, sets}) => [name, sets.length, totalRepsOf(sets)])).toEqual([['Squat', 2, 15], ['Row', 1, 8]]);
});

test.each([['13,75', '13.75 kg'], ['500', '500 kg'], ['0', 'Bodyweight'], ['', 'Bodyweight']])('the weight "%s" shows as %s', (weightKg, text) => {
  expect(formatWeight(setFormSchema.parse({weightKg, reps: '999'}).weightKg)).toBe(text);
});

test.each([
  [{weightKg: '500.01'}, /0 to 500/],
  [{weightKg: '-1'}, /0 to 500/],
  [{weightKg: '1,000'}, /1000 or 1/],
  [{reps: ''}, /1 to 999/],
  [{reps: '0'}, /1 to 999/],
  [{reps: '1000'}, /1 to 999/],
  [{reps: '7,5'}, /whole number/],
])('%o gets a message beside its field', (change, message) => {
  const {error} = setFormSchema.safeParse({weightKg: '60', reps: '10', ...change});
  expect(fieldErrorsOf(error)).toEqual({[Object.keys(change)[0]]: expect.stringMatching(message)});
});

test('progress counts 12 weeks of sessions and sets, and follows each exercise from its first session', () => {
  const {weeks, effort, trends} = gymProgress([
    session(6, 17, set('Curl', 13.75, 10, 'Arms'), set('Squat', 70), set('squat', 80), set('Squat', 75)),
    {type: 'walk', startedAt: new Date(2026, 5, 16).toISOString()},
    session(6, 15),
    session(3, 30, set('SQUAT', 60)),
    session(3, 29, set('Squat', 50), set('Plank', 0, 1, 'Core')),
  ], new Date(2026, 5, 17, 20));

  expect(weeks.map(({sessions}) => sessions)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
  expect(effort).toEqual([{muscleGroup: 'Legs', sets: 4}, {muscleGroup: 'Arms', sets: 1}]);
  expect(trends.map(({name, sessions}) => [name, ...sessions.map(({heaviestKg}) => heaviestKg)]))
    .toEqual([['Curl', 13.75], ['Squat', 50, 60, 80], ['Plank', 0]]);
});

test.each([
  ['', ['Squat', 'Développé couché', 'Front squat'], undefined],
  ['  SQUAT ', ['Squat', 'Front squat'], 'Squat'],
  ['front   squat', ['Front squat'], 'Front squat'],
  ['developpe', ['Développé couché'], undefined],
  ['.*', [], undefined],
])('typing "%s" finds %j', (typed, names, named) => {
  const found = findExercises(['Squat', 'Développé couché', 'squat', 'Front squat'].map((name) => ({name, muscleGroup: 'Other'})), typed);
  expect([found.matches.map(({name}) => name), found.named?.name]).toEqual([names, named]);
});
