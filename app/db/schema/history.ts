import type {RoutePoint, Tag} from '@journal/core/entries/entrySchemas';
import {primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {ownedByMember} from './membership';

/** The last complete history, as a few JSON documents: reading a row an entry would be far slower. */
export const historyChunks = sqliteTable('history_chunks', {
  memberId: ownedByMember(),
  name: text('name').notNull(),
  content: text('content', {mode: 'json'}).notNull(),
}, (table) => [primaryKey({columns: [table.memberId, table.name]})]);

/** The points and tags of entries that were saved or opened here. They never change. */
export const entryTracks = sqliteTable('entry_tracks', {
  memberId: ownedByMember(),
  entryId: text('entry_id').notNull(),
  track: text('track', {mode: 'json'}).$type<{points: RoutePoint[]; tags: Tag[]}>().notNull(),
}, (table) => [primaryKey({columns: [table.memberId, table.entryId]})]);
