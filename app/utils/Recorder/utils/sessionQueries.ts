import type {RoutePoint, Tag} from '@journal/core/entries/entrySchemas';
import {extendPath} from '@journal/core/tracking/livePath';
import type {Session} from '@journal/core/tracking/session';
import {and, eq, gte} from 'drizzle-orm';
import type {LocalDatabase, LocalTransaction} from '@/db/createLocalDatabase';
import {sessionPoints, sessions, sessionSets, sessionTags} from '@/db/schema/recording';
import type {LiveSession, LiveSet} from '../types/LiveSession';

// SQLite limits the values in one statement.
const POINTS_PER_INSERT = 500;

export const emptyLiveSession = (session: Session): LiveSession =>
  ({...session, distanceM: session.meter.distanceM, path: [], tags: [], sets: [], signal: 'waiting'});

export function readPoints(db: LocalDatabase, sessionId: string): Promise<RoutePoint[]> {
  const {lat, lng, t, accuracyM, segment} = sessionPoints;
  return db.select({lat, lng, t, accuracyM, segment}).from(sessionPoints).where(eq(sessionPoints.sessionId, sessionId)).orderBy(sessionPoints.seq);
}

export async function readSession(db: LocalDatabase, memberId: string): Promise<LiveSession | null> {
  const [row] = await db.select().from(sessions).where(eq(sessions.memberId, memberId));
  if (!row) return null;
  const tags = await db.select().from(sessionTags).where(eq(sessionTags.sessionId, row.id)).orderBy(sessionTags.seq);
  const sets = await db.select().from(sessionSets).where(eq(sessionSets.sessionId, row.id)).orderBy(sessionSets.seq);
  return {
    ...emptyLiveSession(row.session),
    path: extendPath([], await readPoints(db, row.id)),
    tags: tags.map(({tag}) => tag),
    sets: sets.map(({id, set}) => ({...set, id})),
  };
}

/** Of every member's session, since one who is signed out may come back to theirs. */
export async function readTagPhotoUrls(db: LocalDatabase): Promise<string[]> {
  return (await db.select().from(sessionTags)).flatMap(({tag}) => tag.photoUrl ?? []);
}

export async function insertSession(tx: LocalTransaction, memberId: string, session: Session): Promise<void> {
  await tx.insert(sessions).values({id: session.id, memberId, session});
}

export async function updateSession(tx: LocalTransaction, live: LiveSession): Promise<void> {
  const {distanceM, path, tags, sets, signal, ...session} = live;
  await tx.update(sessions).set({session}).where(eq(sessions.id, session.id));
}

export async function deleteSession(tx: LocalTransaction, sessionId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deletePointsFrom(tx: LocalTransaction, sessionId: string, seq: number): Promise<void> {
  await tx.delete(sessionPoints).where(and(eq(sessionPoints.sessionId, sessionId), gte(sessionPoints.seq, seq)));
}

export async function insertPoints(tx: LocalTransaction, sessionId: string, firstSeq: number, points: RoutePoint[]): Promise<void> {
  const rows = points.map((point, index) => ({...point, sessionId, seq: firstSeq + index}));
  for (let from = 0; from < rows.length; from += POINTS_PER_INSERT) {
    await tx.insert(sessionPoints).values(rows.slice(from, from + POINTS_PER_INSERT));
  }
}

export async function insertTag(tx: LocalTransaction, sessionId: string, tag: Tag): Promise<void> {
  await tx.insert(sessionTags).values({sessionId, tag});
}

export async function insertSet(tx: LocalTransaction, sessionId: string, {id, ...set}: LiveSet): Promise<void> {
  await tx.insert(sessionSets).values({sessionId, id, set});
}

export async function updateSet(tx: LocalTransaction, {id, ...set}: LiveSet): Promise<void> {
  await tx.update(sessionSets).set({set}).where(eq(sessionSets.id, id));
}

export async function deleteSet(tx: LocalTransaction, id: string): Promise<void> {
  await tx.delete(sessionSets).where(eq(sessionSets.id, id));
}
