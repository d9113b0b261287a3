import type {EntryEdit, EntrySummary} from '../entries/entrySchemas';
import type {AccountEdit} from '../members/memberSchemas';
import type {SavedRoute} from '../savedRoutes/savedRouteSchemas';

/** Something that a member did on a device. Applying one twice is the same as applying it once. */
export type Change =
  | {kind: 'saveEntry'; entry: EntrySummary}
  | {kind: 'editEntry'; edit: EntryEdit}
  | {kind: 'deleteEntry'}
  | {kind: 'saveRoute'; route: SavedRoute}
  | {kind: 'renameRoute'; name: string}
  | {kind: 'deleteRoute'}
  | {kind: 'editAccount'; edit: AccountEdit};

export type PendingChange = {
  /** Its place in the queue. */
  seq: number;
  /** The entry, saved route or member that it changes. */
  targetId: string;
  change: Change;
  /** Why the server would not take it. */
  refusal: string | null;
  /** The server has it. It stays in the queue until the cached history shows it too. */
  isDelivered: boolean;
};
