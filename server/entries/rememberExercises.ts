import type {FullEntry} from '@journal/core/entries/entrySchemas';
import {exerciseKey} from '@journal/core/gym/gymSchemas';
import {sql} from 'drizzle-orm';
import type {Database} from '../db/database';
import {exercises} from '../db/schema/history';

type Stamp = {ownerId: string; revision: number};

/** The first spelling and muscle group to arrive stay, so entries that devices already hold never change. Returns ids by key. */
export async function rememberExercises(tx: Database, stamp: Stamp, added: FullEntry[]): Promise<Map<string, string>> {
  const used = new Map<string, typeof exercises.$inferInsert>();
  for (const entry of added) {
    for (const {exercise, muscleGroup} of entry.type === 'gym' ? entry.sets : []) {
      const key = exerciseKey(exercise);
      const row = used.get(key) ?? {...stamp, key, name: exercise, muscleGroup, lastUsedAt: entry.startedAt};
      if (Date.parse(entry.startedAt) > Date.parse(row.lastUsedAt)) row.lastUsedAt = entry.startedAt;
      used.set(key, row);
    }
  }
  if (used.size === 0) return new Map();
  const rows = await tx.insert(exercises).values([...used.values()]).onConflictDoUpdate({
    target: [exercises.ownerId, exercises.key],
    set: {revision: stamp.revision, lastUsedAt: sql`greatest(${exercises.lastUsedAt}, excluded.last_used_at)`},
  }).returning({key: exercises.key, id: exercises.id});
  return new Map(rows.map(({key, id}) => [key, id]));
}
