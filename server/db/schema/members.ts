import type {MapStyle, Units} from '@journal/core/members/memberSchemas';
import type {Provider} from '@journal/core/members/socialSignIn';
import {DEFAULT_NAME} from '@journal/core/members/newcomer';
import {bigint, boolean, doublePrecision, index, integer, pgTable, text, timestamp, unique, uuid} from 'drizzle-orm/pg-core';

export const members = pgTable('members', {
  id: uuid().primaryKey().defaultRandom(),
  // Social accounts and the mascot have neither.
  email: text().unique(),
  passwordHash: text(),
  provider: text().$type<Provider>(),
  providerSubject: text(),
  /** Shown to its member, and never used to find an account. */
  providerEmail: text(),
  displayName: text().notNull().default(DEFAULT_NAME),
  /** The folded name; see `nameColumns`. */
  searchName: text(),
  photoUrl: text(),
  homeLat: doublePrecision(),
  homeLng: doublePrecision(),
  homeCityId: integer(),
  city: text(),
  onboardingDone: boolean().notNull().default(false),
  tourDone: boolean().notNull().default(false),
  menuGolf: boolean().notNull().default(false),
  menuGym: boolean().notNull().default(true),
  units: text().$type<Units>(),
  mapStyle: text().$type<MapStyle>().notNull().default('standard'),
  friendsFeed: boolean().notNull().default(true),
  recordingReminder: boolean().notNull().default(false),
  /** Grows with each change to the member's history; the changed rows carry the same number. */
  revision: bigint({mode: 'number'}).notNull().default(0),
  /** New with each restore from a backup, which turns the history back: what devices have cached is then unknown. */
  restoreId: uuid(),
  nextOrdinal: integer().notNull().default(0),
  createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
}, (table) => [unique().on(table.provider, table.providerSubject), index().on(table.homeCityId, table.createdAt)]);

export const owned = {ownerId: uuid().notNull().references(() => members.id, {onDelete: 'cascade'})};

export const sessions = pgTable('sessions', {
  tokenHash: text().primaryKey(),
  ...owned,
  createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
}, (table) => [index().on(table.ownerId)]);

/** Of the ID tokens that have signed someone in. They have no owner, so deleting an account does not revive its token. */
export const spentNonces = pgTable('spent_nonces', {
  nonce: text().primaryKey(),
  expiresAt: timestamp({withTimezone: true}).notNull(),
}, (table) => [index().on(table.expiresAt)]);
