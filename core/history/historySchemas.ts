import {z} from 'zod';
import {entrySummarySchema} from '../entries/entrySchemas';
import {exerciseSchema} from '../gym/gymSchemas';
import {savedRouteSchema} from '../savedRoutes/savedRouteSchemas';

const records = {
  items: z.array(entrySummarySchema),
  savedRoutes: z.array(savedRouteSchema),
  exercises: z.array(exerciseSchema),
  /** An opaque mark of the member's history, read before the records; pass it to `GET /changes`. */
  version: z.string(),
};

/** An entry stays on one page for life, so pages can load in parallel. Saved routes and exercises come on page 1. */
export const historyPageSchema = z.object({...records, pageCount: z.int()});

export const historyChangesSchema = z.object({
  ...records,
  /** Of entries and saved routes. */
  deletedIds: z.array(z.string()),
  /** The mark is unknown or too far behind: load the pages again. */
  mustReload: z.boolean(),
});

export type HistoryPage = z.infer<typeof historyPageSchema>;
export type HistoryChanges = z.infer<typeof historyChangesSchema>;
