import {exerciseKey} from '../gym/gymSchemas';
import {byName, lastUsedFirst, newestFirst} from './historyOrder';
import type {HistoryChanges, HistoryPage} from './historySchemas';
import type {HistorySnapshot} from './historyView';
import {keepRecords, keepValue} from './keepIdentity';
import {type Order, withChanges} from './withChanges';

function merge<Item extends {id: string}>(known: Item[], changed: Item[], deletedIds: string[], order: Order<Item>): Item[] {
  if (changed.length + deletedIds.length === 0) return known;
  const changes = new Map<string, Item | undefined>(changed.map((item) => [item.id, item]));
  for (const id of deletedIds) changes.set(id, undefined);
  return keepRecords(known, withChanges(known, changes, order));
}

/** The first page was read first, so every change that the pages may have missed comes after its version. */
export const snapshotOfPages = (pages: [HistoryPage, ...HistoryPage[]]): HistorySnapshot => ({
  entries: newestFirst(pages.flatMap((page) => page.items)),
  savedRoutes: byName(pages[0].savedRoutes),
  exercises: lastUsedFirst(pages[0].exercises),
  version: pages[0].version,
});

export function advanceSnapshot(snapshot: HistorySnapshot, changes: HistoryChanges): HistorySnapshot {
  const exercises = new Map([...snapshot.exercises, ...changes.exercises].map((exercise) => [exerciseKey(exercise.name), exercise]));
  return {
    entries: merge(snapshot.entries, changes.items, changes.deletedIds, newestFirst),
    savedRoutes: merge(snapshot.savedRoutes, changes.savedRoutes, changes.deletedIds, byName),
    exercises: keepValue(snapshot.exercises, lastUsedFirst([...exercises.values()])),
    version: changes.version,
  };
}
