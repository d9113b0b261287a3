import type {Exercise} from '@journal/core/gym/gymSchemas';
import type {SavedRoute} from '@journal/core/savedRoutes/savedRouteSchemas';
import {bigint, doublePrecision, index, pgTable, primaryKey, text, unique, uuid} from 'drizzle-orm/pg-core';
import {instant, packedPoints, polylines} from './columns';
import {owned} from './members';

export const inHistory = {...owned, revision: bigint({mode: 'number'}).notNull()};

export const savedRoutes = pgTable('saved_routes', {
  id: uuid().primaryKey(),
  ...inHistory,
  name: text().notNull(),
  distanceM: doublePrecision().notNull(),
  line: polylines().notNull(),
  points: packedPoints().$type<SavedRoute['points']>().notNull(),
}, (table) => [index().on(table.ownerId, table.revision)]);

export const exercises = pgTable('exercises', {
  id: uuid().primaryKey().defaultRandom(),
  ...inHistory,
  key: text().notNull(),
  name: text().notNull(),
  muscleGroup: text().$type<Exercise['muscleGroup']>().notNull(),
  lastUsedAt: instant().notNull(),
}, (table) => [unique().on(table.ownerId, table.key)]);

/** The ids of deleted entries, saved routes and favourites: other devices learn of them, and a late upload cannot revive them. */
export const tombstones = pgTable('tombstones', {
  id: uuid().notNull(),
  ...inHistory,
}, (table) => [primaryKey({columns: [table.ownerId, table.id]}), index().on(table.ownerId, table.revision)]);
