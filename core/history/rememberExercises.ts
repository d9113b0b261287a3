import {exerciseKey, type Exercise} from '../gym/gymSchemas';
import {lastUsedFirst} from './historyOrder';

/** One exercise for each name. It keeps its first spelling, and takes the rest from its latest use. */
export function rememberExercises(known: Exercise[], uses: Exercise[]): Exercise[] {
  if (uses.length === 0) return known;
  const byKey = new Map<string, Exercise>();
  for (const use of [...known, ...uses]) {
    const key = exerciseKey(use.name);
    const earlier = byKey.get(key);
    if (!earlier || Date.parse(use.lastUsedAt) > Date.parse(earlier.lastUsedAt)) byKey.set(key, {...use, name: earlier?.name ?? use.name});
  }
  return lastUsedFirst([...byKey.values()]);
}
