import type {EntrySummary} from '../entries/entrySchemas';
import type {Exercise} from '../gym/gymSchemas';
import type {SavedRoute} from '../savedRoutes/savedRouteSchemas';

/** Present while a record has changes that the server has not taken. */
export type SyncState = {refusal: string | null};

export type HistoryEntry = EntrySummary & {sync?: SyncState};
export type HistoryRoute = SavedRoute & {sync?: SyncState};

/** Entries are newest first, saved routes by name, and exercises last used first. */
export type HistoryRecords = {entries: HistoryEntry[]; savedRoutes: HistoryRoute[]; exercises: Exercise[]};

/** A member's complete history as the server had it at `version`. */
export type HistorySnapshot = HistoryRecords & {version: string};

export const NO_RECORDS: HistoryRecords = {entries: [], savedRoutes: [], exercises: []};
