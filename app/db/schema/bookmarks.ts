import {primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {ownedByMember} from './membership';

export const bookmarks = sqliteTable('bookmarks', {
  memberId: ownedByMember(),
  key: text('key').notNull(),
  value: text('value', {mode: 'json'}).notNull(),
}, (table) => [primaryKey({columns: [table.memberId, table.key]})]);
