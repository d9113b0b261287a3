import {foldText} from '@journal/core/input/foldText';
import {MASCOT} from '@journal/core/people/mascot';
import type {Person, Profile} from '@journal/core/people/peopleSchemas';
import {and, desc, eq, exists, max, ne, not, type SQL, sql} from 'drizzle-orm';
import {withMemberLocked} from '../accounts/withMemberLocked';
import type {Database} from '../db/database';
import {entries} from '../db/schema/entries';
import {members} from '../db/schema/members';
import {follows} from '../db/schema/people';
import {InvalidFields, notFound} from '../http/refusals';

const MOST_PEOPLE = 20;

/** The only columns of a member that reach another. */
export const AUTHOR_COLUMNS = {id: members.id, displayName: members.displayName, photoUrl: members.photoUrl};

const isFollowedBy = (db: Database, readerId: string): SQL<boolean> =>
  exists(db.select().from(follows).where(and(eq(follows.followerId, readerId), eq(follows.followeeId, members.id)))).mapWith(Boolean);

/** The counts are counted, not kept, so nothing can put them wrong. */
export async function readProfile(db: Database, readerId: string, id: string): Promise<Profile> {
  const [profile] = await db.select({
    ...AUTHOR_COLUMNS,
    isFollowed: isFollowedBy(db, readerId),
    followerCount: db.$count(follows, eq(follows.followeeId, id)),
    followingCount: db.$count(follows, eq(follows.followerId, id)),
  }).from(members).where(eq(members.id, id));
  if (!profile) throw notFound('member');
  return profile;
}

const listOthers = (db: Database, readerId: string, which: SQL | undefined, order: SQL[]): Promise<Person[]> => db
  .select({...AUTHOR_COLUMNS, isFollowed: isFollowedBy(db, readerId)})
  .from(members).where(and(ne(members.id, readerId), which)).orderBy(...order, members.id).limit(MOST_PEOPLE);

/** Names that hold the typed text, the earliest match and the shortest name first. */
export function searchPeople(db: Database, readerId: string, typed: string): Promise<Person[]> {
  // The default name is plain letters, and is not folded when a member signs up.
  const name = sql`coalesce(${members.searchName}, lower(${members.displayName}))`;
  const matchAt = sql`strpos(${name}, ${foldText(typed)})`;
  return listOthers(db, readerId, sql`${matchAt} > 0`, [matchAt, sql`length(${name})`, name]);
}

/** Whom the reader does not follow yet: the mascot, then the authors of the latest public entries. */
export function suggestPeople(db: Database, readerId: string): Promise<Person[]> {
  const latest = db.select({at: max(entries.startedAt)}).from(entries).where(and(eq(entries.ownerId, members.id), sql`${entries.isPublic}`));
  return listOthers(db, readerId, and(not(isFollowedBy(db, readerId)), sql`${latest} is not null`), [desc(eq(members.id, MASCOT.id)), desc(latest)]);
}

export async function follow(db: Database, followerId: string, followeeId: string): Promise<void> {
  if (followerId === followeeId) throw new InvalidFields({id: 'You cannot follow yourself'});
  await withMemberLocked(db, followerId, async (tx) => {
    // The lock keeps the other account from being deleted before the commit.
    const [followee] = await tx.select({id: members.id}).from(members).where(eq(members.id, followeeId)).for('key share');
    if (followee) await tx.insert(follows).values({followerId, followeeId}).onConflictDoNothing();
  });
}

export async function unfollow(db: Database, followerId: string, followeeId: string): Promise<void> {
  await db.delete(follows).where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
}
