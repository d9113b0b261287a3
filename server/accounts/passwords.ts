import type {Credentials} from '@journal/core/members/memberSchemas';
import {hash, verify} from '@node-rs/argon2';
import {and, eq, isNotNull} from 'drizzle-orm';
import type {Database} from '../db/database';
import {members, sessions} from '../db/schema/members';
import {InvalidFields} from '../http/refusals';
import {openSession} from './sessions';

type CheckedPassword = {memberId: string; passwordHash: string};

// The library's algorithm is argon2id; these costs are OWASP's.
const hashPassword = (password: string): Promise<string> => hash(password, {memoryCost: 19_456, timeCost: 2, parallelism: 1});

export async function registerMember(db: Database, {email, password}: Credentials): Promise<string> {
  const passwordHash = await hashPassword(password);
  const [member] = await db.insert(members).values({email, passwordHash}).onConflictDoNothing().returning({id: members.id});
  if (!member) throw new InvalidFields({email: 'This e-mail address already has an account. Sign in instead.'});
  return member.id;
}

export async function checkCredentials(db: Database, {email, password}: Credentials): Promise<CheckedPassword | undefined> {
  const [member] = await db.select({id: members.id, passwordHash: members.passwordHash}).from(members).where(eq(members.email, email));
  if (member?.passwordHash) return await verify(member.passwordHash, password) ? {memberId: member.id, passwordHash: member.passwordHash} : undefined;
  // An unknown address takes as long as a wrong password.
  await hashPassword(password);
  return undefined;
}

/** Undefined if the password was replaced during its slow check. The lock makes a later reset wait, and then end this session too. */
export const openSessionByPassword = (db: Database, {memberId, passwordHash}: CheckedPassword): Promise<string | undefined> =>
  db.transaction(async (tx) => {
    const isCurrent = and(eq(members.id, memberId), eq(members.passwordHash, passwordHash));
    const [member] = await tx.select({id: members.id}).from(members).where(isCurrent).for('share');
    return member && openSession(tx, memberId);
  });

/** Among the members who have a password. */
export async function memberIdOfEmail(db: Database, email: string): Promise<string | undefined> {
  const [member] = await db.select({id: members.id}).from(members).where(and(eq(members.email, email), isNotNull(members.passwordHash)));
  return member?.id;
}

/** Also ends the member's sessions, since the old password may have opened one for somebody else. */
export async function replacePassword(db: Database, memberId: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction(async (tx) => {
    await tx.update(members).set({passwordHash}).where(eq(members.id, memberId));
    await tx.delete(sessions).where(eq(sessions.ownerId, memberId));
  });
}
