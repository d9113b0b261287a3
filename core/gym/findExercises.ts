import {foldText} from '../input/foldText';
import {exerciseKey, type Exercise} from './gymSchemas';

export type NamedExercise = Pick<Exercise, 'name' | 'muscleGroup'>;

/** The exercises that hold the typed text, in their given order and each once, with the one that it names in full. */
export function findExercises(known: readonly NamedExercise[], typed: string): {matches: NamedExercise[]; named?: NamedExercise} {
  const byKey = new Map<string, NamedExercise>();
  for (const exercise of known) {
    if (!byKey.has(exerciseKey(exercise.name))) byKey.set(exerciseKey(exercise.name), exercise);
  }
  const wanted = foldText(typed);
  return {matches: [...byKey.values()].filter(({name}) => foldText(name).includes(wanted)), named: byKey.get(exerciseKey(typed))};
}
