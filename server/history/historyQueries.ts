import type {Exercise} from '@journal/core/gym/gymSchemas';
import type {HistoryChanges, HistoryPage} from '@journal/core/history/historySchemas';
import {and, between, desc, eq, gt, type SQL} from 'drizzle-orm';
import {type Database, SNAPSHOT} from '../db/database';
import {entries} from '../db/schema/entries';
import {exercises, savedRoutes, tombstones} from '../db/schema/history';
import {members} from '../db/schema/members';
import {readSummaries} from '../entries/readSummaries';
import {signedOut} from '../http/refusals';
import {readSavedRoutes} from '../savedRoutes/savedRouteQueries';

export const ENTRIES_PER_PAGE = 500;
/** Past this many changed entries, pages in parallel are quicker than one long reply. */
export const MAX_CHANGED_ENTRIES = 2 * ENTRIES_PER_PAGE;

/** A version is `lineage.revision`, and revisions compare only within one lineage. */
type Head = {lineage: string; revision: number; version: string; pageCount: number};
type Revised = typeof entries | typeof savedRoutes | typeof exercises | typeof tombstones;

const NO_RECORDS = {items: [], savedRoutes: [], exercises: [], deletedIds: []};

const fromHead = <Result>(db: Database, memberId: string, read: (tx: Database, head: Head) => Promise<Result>): Promise<Result> =>
  db.transaction(async (tx) => {
    const {restoreId, revision, nextOrdinal} = members;
    const [member] = await tx.select({restoreId, revision, nextOrdinal}).from(members).where(eq(members.id, memberId));
    if (!member) throw signedOut();
    const pageCount = Math.max(1, Math.ceil(member.nextOrdinal / ENTRIES_PER_PAGE));
    const lineage = member.restoreId ?? memberId;
    return read(tx, {lineage, revision: member.revision, version: `${lineage}.${member.revision}`, pageCount});
  }, SNAPSHOT);

const revisedAfter = (table: Revised, memberId: string, revision: number): SQL | undefined =>
  and(eq(table.ownerId, memberId), gt(table.revision, revision));

const readExercises = (tx: Database, which: SQL | undefined): Promise<Exercise[]> => tx
  .select({name: exercises.name, muscleGroup: exercises.muscleGroup, lastUsedAt: exercises.lastUsedAt})
  .from(exercises).where(which).orderBy(desc(exercises.lastUsedAt), exercises.key);

export const readHistoryPage = (db: Database, memberId: string, page: number): Promise<HistoryPage> =>
  fromHead(db, memberId, async (tx, {version, pageCount}) => {
    const onPage = between(entries.ordinal, (page - 1) * ENTRIES_PER_PAGE, page * ENTRIES_PER_PAGE - 1);
    return {
      items: page <= pageCount ? await readSummaries(tx, and(eq(entries.ownerId, memberId), onPage)) : [],
      savedRoutes: page === 1 ? await readSavedRoutes(tx, eq(savedRoutes.ownerId, memberId)) : [],
      exercises: page === 1 ? await readExercises(tx, eq(exercises.ownerId, memberId)) : [],
      version,
      pageCount,
    };
  });

export const readChanges = (db: Database, memberId: string, since: string): Promise<HistoryChanges> =>
  fromHead(db, memberId, async (tx, {lineage, revision, version}) => {
    if (since === version) return {...NO_RECORDS, version, mustReload: false};
    const [, markedLineage, markedRevision] = /^(.+)\.(\d{1,15})$/.exec(since) ?? [];
    const changed = (table: Revised): SQL | undefined => revisedAfter(table, memberId, Number(markedRevision));
    const isKnown = markedLineage === lineage && Number(markedRevision) < revision;
    if (!isKnown || await tx.$count(entries, changed(entries)) > MAX_CHANGED_ENTRIES) return {...NO_RECORDS, version, mustReload: true};
    const deleted = await tx.select({id: tombstones.id}).from(tombstones).where(changed(tombstones));
    return {
      items: await readSummaries(tx, changed(entries)),
      savedRoutes: await readSavedRoutes(tx, changed(savedRoutes)),
      exercises: await readExercises(tx, changed(exercises)),
      deletedIds: deleted.map(({id}) => id),
      version,
      mustReload: false,
    };
  });
