import {formatCount} from '@journal/core/format/formatCount';
import {LIMITS} from '@journal/core/limits';
import type {Favourite, NewFavourite} from '@journal/core/places/placeSchemas';
import {and, desc, eq, type SQL, sql} from 'drizzle-orm';
import {withMemberLocked} from '../accounts/withMemberLocked';
import type {Database} from '../db/database';
import {favourites} from '../db/schema/favourites';
import {buryRecord, isNewRecord} from '../history/revisions';
import {InvalidFields, notFound} from '../http/refusals';
import {addressOf} from '../places/addressOf';
import {requireCity} from '../places/bundledCities';
import {placeWords} from '../places/placeWords';

const FAVOURITE = {table: favourites, noun: 'favourite'};
const SHOWN = {id: favourites.id, name: favourites.name, address: favourites.address, lat: favourites.lat, lng: favourites.lng};

const ownedBy = (memberId: string): SQL => eq(favourites.ownerId, memberId);

const wordsOf = (name: string, address: string): string => ['', ...placeWords(name), ...placeWords(address)].join(' ');

async function readFavourite(tx: Database, memberId: string, id: string): Promise<Favourite> {
  const [favourite] = await tx.select(SHOWN).from(favourites).where(and(ownedBy(memberId), eq(favourites.id, id)));
  if (!favourite) throw notFound(FAVOURITE.noun);
  return favourite;
}

export const listFavourites = (db: Database, memberId: string): Promise<Favourite[]> =>
  db.select(SHOWN).from(favourites).where(ownedBy(memberId)).orderBy(favourites.words, favourites.id);

/** Those whose name or address holds every word: first where the name begins with the first of them, then where any word does. */
export async function searchFavourites(db: Database, memberId: string, words: string[], limit: number): Promise<Favourite[]> {
  if (words.length === 0) return [];
  const placeOf = (text: string): SQL => sql`strpos(${favourites.words}, ${text})`;
  const wordStart = placeOf(` ${words[0]}`);
  return db.select(SHOWN).from(favourites)
    .where(and(ownedBy(memberId), ...words.map((word) => sql`${placeOf(word)} > 0`)))
    .orderBy(desc(sql`${wordStart} > 0`), wordStart, favourites.words, favourites.id)
    .limit(limit);
}

export const saveFavourite = (db: Database, memberId: string, {cityId, ...place}: NewFavourite): Promise<Favourite> =>
  withMemberLocked(db, memberId, async (tx, member) => {
    if (!await isNewRecord(tx, member, FAVOURITE, place.id)) return readFavourite(tx, memberId, place.id);
    if (await tx.$count(favourites, ownedBy(memberId)) >= LIMITS.favourites) {
      throw new InvalidFields({favourites: `You can keep at most ${formatCount(LIMITS.favourites, 'favourite')}. Delete one first`});
    }
    const address = cityId === undefined ? addressOf(place) : requireCity(cityId, 'cityId').address;
    await tx.insert(favourites).values({...place, address, ownerId: memberId, words: wordsOf(place.name, address)});
    return {...place, address};
  });

export const renameFavourite = (db: Database, memberId: string, id: string, name: string): Promise<Favourite> =>
  withMemberLocked(db, memberId, async (tx) => {
    const favourite = await readFavourite(tx, memberId, id);
    await tx.update(favourites).set({name, words: wordsOf(name, favourite.address)}).where(eq(favourites.id, id));
    return {...favourite, name};
  });

export const deleteFavourite = (db: Database, memberId: string, id: string): Promise<void> =>
  withMemberLocked(db, memberId, (tx, member) => buryRecord(tx, member, FAVOURITE, id));
