import type {Tag} from '@journal/core/entries/entrySchemas';
import type {GymSet} from '@journal/core/gym/gymSchemas';
import type {Session} from '@journal/core/tracking/session';
import {integer, primaryKey, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {ownedByMember} from './membership';

export const sessions = sqliteTable('sessions', {
  id: text('id').primaryKey(),
  memberId: ownedByMember().unique(),
  session: text('session', {mode: 'json'}).$type<Session>().notNull(),
});

export const sessionPoints = sqliteTable('session_points', {
  sessionId: text('session_id').notNull().references(() => sessions.id, {onDelete: 'cascade'}),
  seq: integer('seq').notNull(),
  lat: real('lat').notNull(),
  lng: real('lng').notNull(),
  t: real('t').notNull(),
  accuracyM: real('accuracy_m'),
  segment: integer('segment').notNull(),
}, (table) => [primaryKey({columns: [table.sessionId, table.seq]})]);

export const sessionTags = sqliteTable('session_tags', {
  seq: integer('seq').primaryKey(),
  sessionId: text('session_id').notNull().references(() => sessions.id, {onDelete: 'cascade'}),
  tag: text('tag', {mode: 'json'}).$type<Tag>().notNull(),
});

export const sessionSets = sqliteTable('session_sets', {
  seq: integer('seq').primaryKey(),
  sessionId: text('session_id').notNull().references(() => sessions.id, {onDelete: 'cascade'}),
  id: text('id').notNull(),
  set: text('gym_set', {mode: 'json'}).$type<GymSet>().notNull(),
});
