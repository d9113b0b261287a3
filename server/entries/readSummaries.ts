import {type EntryType, isGpsType} from '@journal/core/entries/entryKinds';
import type {EntrySummary} from '@journal/core/entries/entrySchemas';
import {eq, getTableColumns, inArray, type SQL} from 'drizzle-orm';
import {asOneValue} from '../db/asOneValue';
import type {Database} from '../db/database';
import {entries, gymSets, photos, pokerHands, shaves} from '../db/schema/entries';
import {exercises} from '../db/schema/history';

const {ownerId: _owner, revision: _revision, ordinal: _ordinal, updatedAt: _updated, ...SUMMARY_COLUMNS} = getTableColumns(entries);

type PartsOf<Row> = (entryId: string) => Omit<Row, 'entryId'>[];

/** One query for all entries of a kind, and none when there is no such entry. */
async function readParts<Row extends {entryId: string}>(ids: string[], read: (ids: string[]) => Promise<Row[]>): Promise<PartsOf<Row>> {
  const parts = new Map(ids.map((id) => [id, [] as Omit<Row, 'entryId'>[]]));
  for (const {entryId, ...part} of ids.length ? await read(ids) : []) parts.get(entryId)!.push(part);
  return (entryId) => parts.get(entryId)!;
}

/** The caller holds a snapshot or the owner's lock, so that entries and their parts agree. */
export async function readSummaries(tx: Database, which: SQL | undefined): Promise<EntrySummary[]> {
  const [found] = await tx.select({rows: asOneValue(SUMMARY_COLUMNS, entries.ordinal)}).from(entries).where(which);
  const {rows} = found!;
  const idsOf = (type: EntryType): string[] => rows.filter((row) => row.type === type).map(({id}) => id);

  const setsOf = await readParts(idsOf('gym'), (ids) => tx
    .select({entryId: gymSets.entryId, exercise: exercises.name, muscleGroup: exercises.muscleGroup, weightKg: gymSets.weightKg, reps: gymSets.reps})
    .from(gymSets).innerJoin(exercises, eq(exercises.id, gymSets.exerciseId)).where(inArray(gymSets.entryId, ids)).orderBy(gymSets.order));
  const photosOf = await readParts(idsOf('photo'), (ids) => tx
    .select({entryId: photos.entryId, url: photos.url, width: photos.width, height: photos.height})
    .from(photos).where(inArray(photos.entryId, ids)).orderBy(photos.order));
  const shavesOf = await readParts(idsOf('shave'), (ids) => tx.select().from(shaves).where(inArray(shaves.entryId, ids)));
  const handsOf = await readParts(idsOf('poker'), (ids) => tx.select().from(pokerHands).where(inArray(pokerHands.entryId, ids)));

  return rows.map(({type, distanceM, startLat, startLng, line, routeImageUrl, ...common}): EntrySummary => {
    if (isGpsType(type)) {
      const start = startLat === null ? null : {lat: startLat, lng: startLng!};
      return {type, ...common, distanceM: distanceM!, start, line: line!, routeImageUrl: routeImageUrl ?? undefined};
    }
    if (type === 'gym') return {type, ...common, sets: setsOf(common.id)};
    if (type === 'photo') return {type, ...common, photos: photosOf(common.id)};
    if (type === 'shave') return {type, ...common, shave: shavesOf(common.id)[0]!};
    const {hole, board, streets, outcome, amount} = handsOf(common.id)[0]!;
    return {type, ...common, poker: {hole, board, streets, outcome, amount: amount ?? undefined}};
  });
}
