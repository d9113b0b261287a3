import type {EntryType} from '@journal/core/entries/entryKinds';
import type {NewEntry, RoutePoint} from '@journal/core/entries/entrySchemas';
import type {OUTCOMES, STREETS} from '@journal/core/poker/pokerHandSchema';
import type {GUARD_SIZES} from '@journal/core/shave/shaveSchema';
import {sql} from 'drizzle-orm';
import {boolean, doublePrecision, index, integer, pgTable, primaryKey, text, timestamp, unique, uuid} from 'drizzle-orm/pg-core';
import {instant, packedPoints, polylines} from './columns';
import {exercises, inHistory} from './history';

export const entries = pgTable('entries', {
  id: uuid().primaryKey(),
  ...inHistory,
  /** Counts the owner's entries in order of arrival and is never reused, so it fixes the history page. */
  ordinal: integer().notNull(),
  type: text().$type<EntryType>().notNull(),
  source: text().$type<NewEntry['source']>().notNull(),
  startedAt: instant().notNull(),
  durationSec: integer().notNull(),
  isPublic: boolean().notNull(),
  note: text().notNull(),
  distanceM: doublePrecision(),
  startLat: doublePrecision(),
  startLng: doublePrecision(),
  line: polylines(),
  routeImageUrl: text(),
  updatedAt: timestamp({withTimezone: true}).notNull().defaultNow().$onUpdate(() => new Date()),
}, (table) => [
  unique().on(table.ownerId, table.ordinal),
  index().on(table.ownerId, table.revision),
  index('entries_public_index').on(table.ownerId, table.startedAt, table.id).where(sql`${table.isPublic}`),
]);

export const ofEntry = {entryId: uuid().notNull().references(() => entries.id, {onDelete: 'cascade'})};
const listedInEntry = {...ofEntry, order: integer().notNull()};

export const tracks = pgTable('tracks', {
  ...ofEntry,
  points: packedPoints().$type<RoutePoint[]>().notNull(),
}, (table) => [primaryKey({columns: [table.entryId]})]);

export const tags = pgTable('tags', {
  ...listedInEntry,
  id: uuid().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  label: text().notNull(),
  photoUrl: text(),
}, (table) => [primaryKey({columns: [table.entryId, table.order]})]);

export const photos = pgTable('photos', {
  ...listedInEntry,
  url: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
}, (table) => [primaryKey({columns: [table.entryId, table.order]})]);

export const gymSets = pgTable('gym_sets', {
  ...listedInEntry,
  exerciseId: uuid().notNull().references(() => exercises.id, {onDelete: 'cascade'}),
  weightKg: doublePrecision().notNull(),
  reps: integer().notNull(),
}, (table) => [primaryKey({columns: [table.entryId, table.order]}), index().on(table.exerciseId)]);

export const shaves = pgTable('shaves', {
  ...ofEntry,
  guard: doublePrecision().$type<typeof GUARD_SIZES[number]>().notNull(),
  area: text().notNull(),
}, (table) => [primaryKey({columns: [table.entryId]})]);

export const pokerHands = pgTable('poker_hands', {
  ...ofEntry,
  hole: text().array().notNull(),
  board: text().array().notNull(),
  streets: text().$type<typeof STREETS[number]>().notNull(),
  bestHand: text().notNull(),
  outcome: text().$type<typeof OUTCOMES[number]>().notNull(),
  amount: doublePrecision(),
}, (table) => [primaryKey({columns: [table.entryId]})]);
