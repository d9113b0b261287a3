import {exerciseKey, type GymSet} from './gymSchemas';

export type ExerciseGroup<Set extends GymSet = GymSet> = {key: string; name: string; sets: Set[]; totalReps: number; heaviestKg: number};

/** A session's sets under their exercises, in the order in which each was first done. */
export function groupByExercise<Set extends GymSet>(sets: readonly Set[]): ExerciseGroup<Set>[] {
  const groups = new Map<string, ExerciseGroup<Set>>();
  for (const set of sets) {
    const key = exerciseKey(set.exercise);
    const group = groups.get(key) ?? {key, name: set.exercise, sets: [], totalReps: 0, heaviestKg: 0};
    groups.set(key, group);
    group.sets.push(set);
    group.totalReps += set.reps;
    group.heaviestKg = Math.max(group.heaviestKg, set.weightKg);
  }
  return [...groups.values()];
}
