import type {Account} from '@journal/core/members/memberSchemas';
import type {NotNull} from 'drizzle-orm';
import {integer, sqliteTable, text, type SQLiteTextBuilderInitial} from 'drizzle-orm/sqlite-core';

/** Everyone who has signed in here. Their other rows refer to this one, so deleting it wipes them. */
export const members = sqliteTable('members', {
  id: text('id').primaryKey(),
  account: text('account', {mode: 'json'}).$type<Account>().notNull(),
  isCurrent: integer('is_current', {mode: 'boolean'}).notNull(),
});

export const ownedByMember = (): NotNull<SQLiteTextBuilderInitial<'member_id', [string, ...string[]], number | undefined>> =>
  text('member_id').notNull().references(() => members.id, {onDelete: 'cascade'});
