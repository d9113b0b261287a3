import type {Change} from '@journal/core/history/pendingChange';
import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {ownedByMember} from './membership';

export const pendingChanges = sqliteTable('pending_changes', {
  seq: integer('seq').primaryKey({autoIncrement: true}),
  memberId: ownedByMember(),
  targetId: text('target_id').notNull(),
  change: text('change', {mode: 'json'}).$type<Change>().notNull(),
  refusal: text('refusal'),
  isDelivered: integer('is_delivered', {mode: 'boolean'}).notNull().default(false),
});
