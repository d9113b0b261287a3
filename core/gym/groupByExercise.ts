import {exerciseKey, type GymSet} from './gymSchemas';

export type ExerciseGroup<Set extends GymSet> = {key: string; name: string; muscleGroup: GymSet['muscleGroup']; sets: Set[]};

/** A session's sets under their exercises, in the order in which each was first done. */
export function groupByExercise<Set extends GymSet>(sets: readonly Set[]): ExerciseGroup<Set>[] {
  const groups = new Map<string, ExerciseGroup<Set>>();
  for (const set of sets) {
    const key = exerciseKey(set.exercise);
    const group = groups.get(key) ?? {key, name: set.exercise, muscleGroup: set.muscleGroup, sets: []};
    groups.set(key, group);
    group.sets.push(set);
  }
  return [...groups.values()];
}

export const totalRepsOf = (sets: readonly GymSet[]): number => sets.reduce((total, {reps}) => total + reps, 0);
