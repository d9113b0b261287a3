import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {ownedByMember} from './membership';

/** The images that have a file on this device. */
export const photoCopies = sqliteTable('photo_copies', {
  url: text('url').primaryKey(),
  memberId: ownedByMember(),
  keptAt: integer('kept_at').notNull(),
});
