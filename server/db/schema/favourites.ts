import {doublePrecision, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {owned} from './members';

export const favourites = pgTable('favourites', {
  id: uuid().primaryKey(),
  ...owned,
  name: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  /** The `placeWords` of the name and then of the address, each after a space. */
  words: text().notNull(),
}, (table) => [index().on(table.ownerId)]);
