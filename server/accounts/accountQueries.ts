import {mediaIdOf} from '@journal/core/media/mediaUrl';
import type {Account, AccountEdit} from '@journal/core/members/memberSchemas';
import {eq, sql} from 'drizzle-orm';
import type {Stores} from '../context';
import type {Database} from '../db/database';
import {members} from '../db/schema/members';
import {signedOut} from '../http/refusals';
import {dropUnusedMedia, requireOwnMedia} from '../media/mediaQueries';
import {nameColumns} from '../people/nameColumns';
import {bundledCities, requireCity} from '../places/bundledCities';
import {withMemberLocked} from './withMemberLocked';

export async function readAccount(db: Database, memberId: string): Promise<Account> {
  const [member] = await db.select().from(members).where(eq(members.id, memberId));
  if (!member) throw signedOut();
  const {id, displayName, photoUrl, homeLat, homeLng, homeCityId} = member;
  const {onboardingDone, tourDone, menuGolf, menuGym, units, mapStyle, friendsFeed, recordingReminder} = member;
  const home = homeLat === null || homeLng === null || homeCityId === null ? null : {lat: homeLat, lng: homeLng, cityId: homeCityId};
  // Version 0.1.0 stored a city's id without its name.
  const city = home && (member.city ?? bundledCities().byId(home.cityId)?.name ?? null);
  const preferences = {onboardingDone, tourDone, menuGolf, menuGym, units, mapStyle, friendsFeed, recordingReminder};
  return {id, email: member.email ?? member.providerEmail, displayName, photoUrl, home, city, ...preferences};
}

export const memberExists = async (db: Database, id: string): Promise<boolean> => await db.$count(members, eq(members.id, id)) > 0;

/** The id that the member already has is taken back even if the list lacks it, as version 0.1.0 stored any. */
async function homeColumns(db: Database, memberId: string, home: Account['home']): Promise<Partial<typeof members.$inferInsert>> {
  if (!home) return {homeLat: null, homeLng: null, homeCityId: null, city: null};
  const before = await readAccount(db, memberId);
  const city = home.cityId === before.home?.cityId ? before.city : requireCity(home.cityId, 'home.cityId').name;
  return {homeLat: home.lat, homeLng: home.lng, homeCityId: home.cityId, city};
}

export async function editAccount({db, files}: Stores, memberId: string, {home, ...fields}: AccountEdit): Promise<Account> {
  const homeFields = home === undefined ? {} : await homeColumns(db, memberId, home);
  const unusedFiles = await withMemberLocked(db, memberId, async (tx, before) => {
    if (fields.photoUrl) await requireOwnMedia(tx, memberId, [{field: 'photoUrl', url: fields.photoUrl}]);
    // The id keeps an empty edit a valid statement.
    await tx.update(members).set({id: memberId, ...fields, ...nameColumns(fields.displayName), ...homeFields}).where(eq(members.id, memberId));
    return dropUnusedMedia(tx, before.photoUrl ? [mediaIdOf(before.photoUrl)] : []);
  });
  await files.remove(memberId, unusedFiles);
  return readAccount(db, memberId);
}

/** The files go before the commit: once the member is gone, nobody could retry and no sweep would find them. */
export const deleteAccount = ({db, files}: Stores, memberId: string): Promise<void> => withMemberLocked(db, memberId, async (tx) => {
  // Deletions take turns: two members who follow each other would lock those rows in opposite orders.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('delete an account'))`);
  await tx.delete(members).where(eq(members.id, memberId));
  await files.removeOwner(memberId);
});
