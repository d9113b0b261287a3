import {and, eq} from 'drizzle-orm';
import type {LockedMember} from '../accounts/withMemberLocked';
import type {Database} from '../db/database';
import type {entries} from '../db/schema/entries';
import type {favourites} from '../db/schema/favourites';
import {type savedRoutes, tombstones} from '../db/schema/history';
import {members} from '../db/schema/members';
import {idTaken, notFound, Refusal} from '../http/refusals';

/** Where a device-made id lives, and what to call it in a message. */
export type RecordKind = {table: typeof entries | typeof savedRoutes | typeof favourites; noun: string};

/** Revisions follow the clock, so those made after restoring a backup are still news to every device. */
export async function nextRevision(tx: Database, member: LockedMember, addedEntries: number = 0): Promise<number> {
  const revision = Math.max(member.revision + 1, Date.now());
  await tx.update(members).set({revision, nextOrdinal: member.nextOrdinal + addedEntries}).where(eq(members.id, member.id));
  return revision;
}

async function ownerOf(tx: Database, {table}: RecordKind, id: string): Promise<string | undefined> {
  const [record] = await tx.select({ownerId: table.ownerId}).from(table).where(eq(table.id, id));
  return record?.ownerId;
}

/** False for a repeated upload. Refuses an id that was deleted, or that is another member's. */
export async function isNewRecord(tx: Database, member: LockedMember, kind: RecordKind, id: string): Promise<boolean> {
  const ownerId = await ownerOf(tx, kind, id);
  if (ownerId === member.id) return false;
  if (ownerId) throw idTaken();
  const wasDeleted = await tx.$count(tombstones, and(eq(tombstones.ownerId, member.id), eq(tombstones.id, id)));
  if (wasDeleted) throw new Refusal(410, `This ${kind.noun} was deleted`);
  return true;
}

/** An id that has not arrived yet is buried too: its upload may still be on the way. */
export async function buryRecord(tx: Database, member: LockedMember, kind: RecordKind, id: string): Promise<void> {
  if ((await ownerOf(tx, kind, id) ?? member.id) !== member.id) throw notFound(kind.noun);
  await tx.delete(kind.table).where(and(eq(kind.table.id, id), eq(kind.table.ownerId, member.id)));
  await tx.insert(tombstones).values({id, ownerId: member.id, revision: await nextRevision(tx, member)}).onConflictDoNothing();
}
