import type {Change, PendingChange} from './pendingChange';

const isSave = ({kind}: Change): boolean => kind === 'saveEntry' || kind === 'saveRoute';

/**
 * What is left to send of an earlier change to the same target. As no two queued edits set one field,
 * a refused edit can be retried at any time without undoing a later one.
 */
export function remainderOf(earlier: Change, later: Change): Change | null {
  if (later.kind === 'deleteEntry' || later.kind === 'deleteRoute') return null;
  if (earlier.kind === 'renameRoute' && later.kind === 'renameRoute') return null;
  if (!('edit' in earlier && 'edit' in later)) return earlier;
  const left = Object.entries(earlier.edit).filter(([field]) => !(field in later.edit));
  return left.length > 0 ? {...earlier, edit: Object.fromEntries(left)} : null;
}

/**
 * The change to send now: the oldest of those that have failed least, so that one which always fails holds up no other.
 * A change waits only for the save of its own target.
 */
export function nextToSend<Queued extends PendingChange>(queue: Queued[], failures: ReadonlyMap<number, number>): Queued | undefined {
  const unsaved = new Set<string>();
  const failuresOf = ({seq}: PendingChange): number => failures.get(seq) ?? 0;
  let next: Queued | undefined;
  for (const pending of queue) {
    if (pending.isDelivered || unsaved.has(pending.targetId)) continue;
    if (isSave(pending.change)) unsaved.add(pending.targetId);
    if (pending.refusal === null && (!next || failuresOf(pending) < failuresOf(next))) next = pending;
  }
  return next;
}

/** What a change amounts to if `status` says that its target was deleted elsewhere. A save gives way only to a tombstone's 410. */
export function deletionInPlaceOf(change: Change, status: number): Change | null {
  const isGone = status === 410 || (status === 404 && !isSave(change));
  if (!isGone || change.kind === 'editAccount') return null;
  return {kind: ['saveEntry', 'editEntry', 'deleteEntry'].includes(change.kind) ? 'deleteEntry' : 'deleteRoute'};
}
