import {MOST_JOINED} from '@journal/core/input/fieldSchemas';
import {LIMITS} from '@journal/core/limits';
import {and, eq, lt} from 'drizzle-orm';
import type {Database} from '../db/database';
import {members, spentNonces} from '../db/schema/members';
import {nameColumns} from '../people/nameColumns';
import {refusedToken, type Identity} from './idTokens';

// Far more than the clocks of two servers differ by.
const KEPT_AFTER_EXPIRY_MS = 24 * 3_600_000;

/** As much of the name as fits, in whole characters; undefined leaves the default name. */
function displayNameOf(name = ''): string | undefined {
  let fitting = '';
  const tidy = name.replace(/[\s\p{Cc}\p{Surrogate}]+/gu, ' ').trim().slice(0, MOST_JOINED * (LIMITS.nameLength + 1));
  for (const {segment} of new Intl.Segmenter().segment(tidy.normalize())) {
    if (fitting.length + segment.length > LIMITS.nameLength) break;
    fitting += segment;
  }
  return fitting.trim() || undefined;
}

/** By nonce, since one token can be spelled in several ways. */
export async function spendToken(db: Database, {nonce, exp}: Identity): Promise<void> {
  await db.delete(spentNonces).where(lt(spentNonces.expiresAt, new Date(Date.now() - KEPT_AFTER_EXPIRY_MS)));
  const spent = await db.insert(spentNonces).values({nonce, expiresAt: new Date(exp * 1000)}).onConflictDoNothing().returning();
  if (spent.length === 0) throw refusedToken('has been used already');
}

export async function isKnownIdentity(db: Database, {provider, sub}: Identity): Promise<boolean> {
  return await db.$count(members, and(eq(members.provider, provider), eq(members.providerSubject, sub))) > 0;
}

/** One statement, so two first sign-ins at once make one member. The name is only ever a new member's. */
export async function memberIdOfIdentity(db: Database, {provider, sub, name, email}: Identity): Promise<string> {
  const kept = {provider, providerEmail: email};
  const [member] = await db.insert(members)
    .values({...kept, providerSubject: sub, ...nameColumns(displayNameOf(name))})
    .onConflictDoUpdate({target: [members.provider, members.providerSubject], set: kept})
    .returning({id: members.id});
  return member!.id;
}
