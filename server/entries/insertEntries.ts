import type {FullEntry} from '@journal/core/entries/entrySchemas';
import {exerciseKey} from '@journal/core/gym/gymSchemas';
import {mediaIdOf} from '@journal/core/media/mediaUrl';
import {bestHand} from '@journal/core/poker/bestHand';
import type {LockedMember} from '../accounts/withMemberLocked';
import type {Database} from '../db/database';
import {insertRows} from '../db/insertRows';
import {entries, gymSets, photos, pokerHands, shaves, tags, tracks} from '../db/schema/entries';
import {mediaUses} from '../db/schema/media';
import {nextRevision} from '../history/revisions';
import {type MediaReference, requireOwnMedia} from '../media/mediaQueries';
import {rememberExercises} from './rememberExercises';

function mediaReferencesOf(entry: FullEntry): MediaReference[] {
  if (entry.type === 'photo') return entry.photos.map(({url}, index) => ({field: `photos.${index}.url`, url}));
  if (!('tags' in entry)) return [];
  const tagPhotos = entry.tags.map(({photoUrl}, index) => ({field: `tags.${index}.photoUrl`, url: photoUrl}));
  return [{field: 'routeImageUrl', url: entry.routeImageUrl}, ...tagPhotos].flatMap(({field, url}) => url ? [{field, url}] : []);
}

/** Stores measured entries with all their parts, in a few statements however many they are. */
export async function insertEntries(tx: Database, member: LockedMember, added: FullEntry[]): Promise<void> {
  const uploads = await requireOwnMedia(tx, member.id, added.flatMap(mediaReferencesOf));
  const stamp = {ownerId: member.id, revision: await nextRevision(tx, member, added.length)};
  const exerciseIds = await rememberExercises(tx, stamp, added);
  const rowsOf = <Part>(partsOf: (entry: FullEntry) => Part[] | false): (Part & {entryId: string; order: number})[] =>
    added.flatMap((entry) => (partsOf(entry) || []).map((part, order) => ({...part, entryId: entry.id, order})));

  await insertRows(tx, entries, added.map((entry, index) => ({
    ...entry,
    ...stamp,
    ...'start' in entry && {startLat: entry.start?.lat, startLng: entry.start?.lng},
    ordinal: member.nextOrdinal + index,
  })));
  await insertRows(tx, tracks, rowsOf((entry) => 'points' in entry && [{points: entry.points}]));
  await insertRows(tx, tags, rowsOf((entry) => 'tags' in entry && entry.tags));
  await insertRows(tx, photos, rowsOf((entry) => entry.type === 'photo' && entry.photos.map(({url}) => uploads.get(url)!)));
  await insertRows(tx, shaves, rowsOf((entry) => entry.type === 'shave' && [entry.shave]));
  await insertRows(tx, gymSets, rowsOf((entry) => entry.type === 'gym'
    && entry.sets.map((set) => ({...set, exerciseId: exerciseIds.get(exerciseKey(set.exercise))!}))));
  await insertRows(tx, pokerHands, rowsOf((entry) => entry.type === 'poker'
    && [{...entry.poker, bestHand: bestHand([...entry.poker.hole, ...entry.poker.board])}]));
  await insertRows(tx, mediaUses, rowsOf((entry) =>
    [...new Set(mediaReferencesOf(entry).map(({url}) => url))].map((url) => ({mediaId: mediaIdOf(url)}))));
}
