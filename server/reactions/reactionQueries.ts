import {REACTION_KINDS, type ReactionKind, type Reactions} from '@journal/core/people/peopleSchemas';
import {and, count, eq, inArray, sql} from 'drizzle-orm';
import {withMemberLocked} from '../accounts/withMemberLocked';
import type {Database} from '../db/database';
import {reactions} from '../db/schema/people';
import {requireVisibleEntry} from '../entries/requireVisibleEntry';
import {InvalidFields} from '../http/refusals';

/** One query for all the entries, which the reader must be allowed to see. */
export async function tallyReactions(db: Database, readerId: string, entryIds: string[]): Promise<(entryId: string) => Reactions> {
  const {entryId, kind, ownerId} = reactions;
  const tallies = await db.select({entryId, kind, count: count(), isMine: sql<boolean>`bool_or(${ownerId} = ${readerId})`})
    .from(reactions).where(inArray(entryId, entryIds)).groupBy(entryId, kind);
  return (id) => {
    const given = tallies.filter((tally) => tally.entryId === id);
    const counts = Object.fromEntries(REACTION_KINDS.map((each) => [each, given.find((tally) => tally.kind === each)?.count ?? 0]));
    return {counts: counts as Reactions['counts'], mine: given.find(({isMine}) => isMine)?.kind ?? null};
  };
}

export async function readReactions(db: Database, readerId: string, entryId: string): Promise<Reactions> {
  await requireVisibleEntry(db, readerId, entryId);
  return (await tallyReactions(db, readerId, [entryId]))(entryId);
}

export const setReaction = (db: Database, ownerId: string, entryId: string, kind: ReactionKind): Promise<void> =>
  withMemberLocked(db, ownerId, async (tx) => {
    const {isPublic} = await requireVisibleEntry(tx, ownerId, entryId, 'key share');
    if (!isPublic) throw new InvalidFields({id: 'Only a public entry can have reactions'});
    await tx.insert(reactions).values({entryId, ownerId, kind}).onConflictDoUpdate({target: [reactions.entryId, reactions.ownerId], set: {kind}});
  });

export async function clearReaction(db: Database, ownerId: string, entryId: string): Promise<void> {
  await db.delete(reactions).where(and(eq(reactions.entryId, entryId), eq(reactions.ownerId, ownerId)));
}
