import {eq} from 'drizzle-orm';
import type {Database} from '../db/database';
import {members} from '../db/schema/members';
import {signedOut} from '../http/refusals';

export type LockedMember = Pick<typeof members.$inferSelect, 'id' | 'photoUrl' | 'revision' | 'nextOrdinal'>;

/** One member's writes take turns, across processes too. So revisions commit in order, and a check holds until the commit. */
export function withMemberLocked<Result>(
  db: Database,
  memberId: string,
  write: (tx: Database, member: LockedMember) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const {id, photoUrl, revision, nextOrdinal} = members;
    const [member] = await tx.select({id, photoUrl, revision, nextOrdinal}).from(members).where(eq(id, memberId)).for('no key update');
    if (!member) throw signedOut();
    return write(tx, member);
  });
}
