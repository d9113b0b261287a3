import type {ReactionKind} from '@journal/core/people/peopleSchemas';
import {sql} from 'drizzle-orm';
import {check, index, pgTable, primaryKey, text, timestamp, uuid} from 'drizzle-orm/pg-core';
import {ofEntry} from './entries';
import {members, owned} from './members';

export const follows = pgTable('follows', {
  followerId: uuid().notNull().references(() => members.id, {onDelete: 'cascade'}),
  followeeId: uuid().notNull().references(() => members.id, {onDelete: 'cascade'}),
  createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
}, (table) => [
  primaryKey({columns: [table.followerId, table.followeeId]}),
  index().on(table.followeeId),
  check('follows_another_member', sql`${table.followerId} <> ${table.followeeId}`),
]);

/** A reaction's owner is the member who gave it. */
export const reactions = pgTable('reactions', {
  ...ofEntry,
  ...owned,
  kind: text().$type<ReactionKind>().notNull(),
}, (table) => [primaryKey({columns: [table.entryId, table.ownerId]}), index().on(table.ownerId)]);
