import {createHash, randomBytes} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {Database} from '../db/database';
import {sessions} from '../db/schema/members';

// A token is 256 random bits, so a fast hash is enough to keep a leaked table useless.
const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');

export async function openSession(db: Database, memberId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({tokenHash: hashOf(token), ownerId: memberId});
  return token;
}

export async function memberIdOfToken(db: Database, token: string): Promise<string | undefined> {
  const [session] = await db.select({ownerId: sessions.ownerId}).from(sessions).where(eq(sessions.tokenHash, hashOf(token)));
  return session?.ownerId;
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}
