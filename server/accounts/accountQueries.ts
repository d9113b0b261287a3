import {mediaIdOf} from '@journal/core/media/mediaUrl';
import type {Account, AccountEdit} from '@journal/core/members/memberSchemas';
import {eq} from 'drizzle-orm';
import type {Stores} from '../context';
import type {Database} from '../db/database';
import {members} from '../db/schema/members';
import {signedOut} from '../http/refusals';
import {dropUnusedMedia, requireOwnMedia} from '../media/mediaQueries';
import {withMemberLocked} from './withMemberLocked';

export async function readAccount(db: Database, memberId: string): Promise<Account> {
  const [member] = await db.select().from(members).where(eq(members.id, memberId));
  if (!member) throw signedOut();
  const {id, displayName, photoUrl, city, homeLat, homeLng, homeCityId} = member;
  const {onboardingDone, tourDone, menuGolf, menuGym, units, mapStyle, friendsFeed, recordingReminder} = member;
  const home = homeLat === null || homeLng === null || homeCityId === null ? null : {lat: homeLat, lng: homeLng, cityId: homeCityId};
  const preferences = {onboardingDone, tourDone, menuGolf, menuGym, units, mapStyle, friendsFeed, recordingReminder};
  return {id, email: member.email ?? member.providerEmail, displayName, photoUrl, home, city, ...preferences};
}

export async function editAccount({db, files}: Stores, memberId: string, {home, ...fields}: AccountEdit): Promise<Account> {
  const homeFields = home === undefined ? {} : {homeLat: home?.lat ?? null, homeLng: home?.lng ?? null, homeCityId: home?.cityId ?? null};
  const unusedFiles = await withMemberLocked(db, memberId, async (tx, before) => {
    if (fields.photoUrl) await requireOwnMedia(tx, memberId, [{field: 'photoUrl', url: fields.photoUrl}]);
    // The id keeps an empty edit a valid statement.
    await tx.update(members).set({id: memberId, ...fields, ...homeFields}).where(eq(members.id, memberId));
    return dropUnusedMedia(tx, before.photoUrl ? [mediaIdOf(before.photoUrl)] : []);
  });
  await files.remove(memberId, unusedFiles);
  return readAccount(db, memberId);
}

/** The files go before the commit: once the member is gone, nobody could retry and no sweep would find them. */
export const deleteAccount = ({db, files}: Stores, memberId: string): Promise<void> => withMemberLocked(db, memberId, async (tx) => {
  await tx.delete(members).where(eq(members.id, memberId));
  await files.removeOwner(memberId);
});
