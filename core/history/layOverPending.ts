import type {Account} from '../members/memberSchemas';
import {byName, newestFirst} from './historyOrder';
import type {HistoryEntry, HistoryRecords, HistoryRoute, SyncState} from './historyView';
import {keepRecords, keepValue} from './keepIdentity';
import type {Change, PendingChange} from './pendingChange';
import {rememberExercises} from './rememberExercises';
import {type Order, withChanges} from './withChanges';

type Step<Item> = (item: Item | undefined, change: Change) => Item | undefined;

// A save never replaces what the server has, which may hold later edits; an edit never revives what is gone.
const stepEntry: Step<HistoryEntry> = (entry, change) => {
  if (change.kind === 'saveEntry') return entry ?? change.entry;
  if (change.kind === 'editEntry') return entry && {...entry, ...change.edit};
  return change.kind === 'deleteEntry' ? undefined : entry;
};

const stepRoute: Step<HistoryRoute> = (route, change) => {
  if (change.kind === 'saveRoute') return route ?? change.route;
  if (change.kind === 'renameRoute') return route && {...route, name: change.name};
  return change.kind === 'deleteRoute' ? undefined : route;
};

export const syncStateAfter = (state: SyncState | undefined, {isDelivered, refusal}: PendingChange): SyncState | undefined =>
  isDelivered ? state : {refusal: state?.refusal ?? refusal};

function layOver<Item extends {id: string; sync?: SyncState}>(items: Item[], queue: PendingChange[], step: Step<Item>, order: Order<Item>): Item[] {
  if (queue.length === 0) return items;
  const targets = new Map<string, Item | undefined>(queue.map(({targetId}) => [targetId, undefined]));
  for (const item of items.filter(({id}) => targets.has(id))) targets.set(item.id, item);
  for (const pending of queue) {
    const item = step(targets.get(pending.targetId), pending.change);
    const sync = syncStateAfter(item?.sync, pending);
    targets.set(pending.targetId, item && sync ? {...item, sync} : item);
  }
  return withChanges(items, targets, order);
}

/** What the member sees: the server's records with the queue applied. What is the same as in `shown` keeps its identity. */
export function layOverPending(records: HistoryRecords, queue: PendingChange[], shown: HistoryRecords): HistoryRecords {
  const changes = queue.filter(({change}) => change.kind !== 'editAccount');
  const uses = changes.flatMap(({change}) => {
    if (change.kind !== 'saveEntry' || change.entry.type !== 'gym') return [];
    const {sets, startedAt} = change.entry;
    return sets.map(({exercise, muscleGroup}) => ({name: exercise, muscleGroup, lastUsedAt: startedAt}));
  });
  return {
    entries: keepRecords(shown.entries, layOver(records.entries, changes, stepEntry, newestFirst)),
    savedRoutes: keepRecords(shown.savedRoutes, layOver(records.savedRoutes, changes, stepRoute, byName)),
    exercises: keepValue(shown.exercises, rememberExercises(records.exercises, uses)),
  };
}

export const accountWithPending = (account: Account, queue: PendingChange[]): Account =>
  queue.reduce((edited, {change}) => change.kind === 'editAccount' ? {...edited, ...change.edit} : edited, account);
