import {and, eq, isNull} from 'drizzle-orm';
import type {Stores} from '../context';
import {members} from '../db/schema/members';
import {createMascot} from '../mascot/createMascot';
import {nameColumns} from './nameColumns';

/** Adds what a new database, or one from before name search, lacks. Any number of servers may run it at once. */
export async function preparePeople({db, files}: Stores): Promise<void> {
  await createMascot({db, files});
  const unfolded = isNull(members.searchName);
  for (const {displayName} of await db.selectDistinct({displayName: members.displayName}).from(members).where(unfolded)) {
    await db.update(members).set(nameColumns(displayName)).where(and(unfolded, eq(members.displayName, displayName)));
  }
}
