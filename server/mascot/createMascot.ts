import {MASCOT} from '@journal/core/people/mascot';
import {eq} from 'drizzle-orm';
import type {Stores} from '../context';
import {members} from '../db/schema/members';
import {saveEntry} from '../entries/entryQueries';
import {storePhoto} from '../media/mediaQueries';
import {nameColumns} from '../people/nameColumns';
import {drawMascot} from './drawMascot';
import {mascotWalk} from './mascotWalk';

const PHOTO_ID = '0d060000-0000-4000-8000-000000000003';

/** With no e-mail, password or home, it cannot sign in and has no rank. */
export const createMascot = ({db, files}: Stores): Promise<void> => db.transaction(async (tx) => {
  // A second server waits here until the first has committed, and then has nothing to do.
  const [created] = await tx.insert(members).values({id: MASCOT.id, ...nameColumns(MASCOT.name)}).onConflictDoNothing().returning();
  if (!created) return;
  const {url} = await storePhoto({db: tx, files}, MASCOT.id, PHOTO_ID, await drawMascot());
  await tx.update(members).set({photoUrl: url}).where(eq(members.id, MASCOT.id));
  await saveEntry(tx, MASCOT.id, mascotWalk());
});
