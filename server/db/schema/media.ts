import {index, integer, pgTable, primaryKey, timestamp, uuid} from 'drizzle-orm/pg-core';
import {ofEntry} from './entries';
import {owned} from './members';

export const media = pgTable('media', {
  id: uuid().primaryKey(),
  ...owned,
  /** Each upload gets a file of its own, so a retry and a deletion never meet on one path. */
  fileId: uuid().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  uploadedAt: timestamp({withTimezone: true}).notNull().defaultNow(),
}, (table) => [index().on(table.ownerId)]);

/** Which entries show a picture, whether as a photo, a tag's photo or the route image. */
export const mediaUses = pgTable('media_uses', {
  ...ofEntry,
  mediaId: uuid().notNull().references(() => media.id, {onDelete: 'cascade'}),
}, (table) => [primaryKey({columns: [table.entryId, table.mediaId]}), index().on(table.mediaId)]);
