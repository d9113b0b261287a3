import type {NewEntry} from '@journal/core/entries/entrySchemas';
import type {GymSet} from '@journal/core/gym/gymSchemas';
import {earliestStreet, OUTCOMES} from '@journal/core/poker/pokerHandSchema';
import type {Dice} from '@journal/core/testing/Dice';

export type EntryBasics = Pick<NewEntry, 'id' | 'startedAt' | 'isPublic' | 'note'>;

/** Each with the weight that the member started on. */
const WORKOUTS: Omit<GymSet, 'reps'>[][] = [
  [
    {exercise: 'Bench press', muscleGroup: 'Chest', weightKg: 50},
    {exercise: 'Overhead press', muscleGroup: 'Shoulders', weightKg: 30},
    {exercise: 'Dips', muscleGroup: 'Arms', weightKg: 0},
  ],
  [
    {exercise: 'Squat', muscleGroup: 'Legs', weightKg: 65},
    {exercise: 'Deadlift', muscleGroup: 'Back', weightKg: 80},
    {exercise: 'Barbell row', muscleGroup: 'Back', weightKg: 40},
  ],
];

const DECK = [...'23456789TJQKA'].flatMap((rank) => [...'shdc'].map((suit) => rank + suit));

function liftSets(progress: number, dice: Dice): GymSet[] {
  return dice.pick(WORKOUTS).flatMap((lift) => {
    const weightKg = 2.5 * Math.round(lift.weightKg * (1 + 0.55 * progress + 0.02 * dice.bell()) / 2.5);
    return [10, 8, 5 + dice.below(3)].map((reps) => ({...lift, weightKg, reps}));
  });
}

/** A gym session, a shave or a poker hand. `progress` runs from 0 to 1 over the history, and the weights grow with it. */
export function indoorEntry(basics: EntryBasics, progress: number, dice: Dice): NewEntry {
  if (dice.chance(0.65)) return {...basics, type: 'gym', source: 'tracked', durationSec: 2400 + dice.below(1500), sets: liftSets(progress, dice)};
  const logged = {...basics, source: 'manual', durationSec: 0} as const;
  if (dice.chance(0.6)) return {...logged, type: 'shave', shave: {guard: dice.pick([0.5, 1, 2, 3] as const), area: dice.pick(['Beard', 'Head'])}};
  const deck = [...DECK];
  const deal = (count: number): string[] => Array.from({length: count}, () => deck.splice(dice.below(deck.length), 1)[0]!);
  const board = deal(dice.pick([3, 4, 5, 5]));
  const poker = {hole: deal(2), board, streets: earliestStreet(board.length), outcome: dice.pick(OUTCOMES), amount: 5 + 5 * dice.below(16)};
  return {...logged, type: 'poker', poker};
}
