import {completeSavedRoute} from '@journal/core/savedRoutes/completeSavedRoute';
import type {NewSavedRoute, SavedRoute} from '@journal/core/savedRoutes/savedRouteSchemas';
import {and, eq, type SQL} from 'drizzle-orm';
import {withMemberLocked} from '../accounts/withMemberLocked';
import type {Database} from '../db/database';
import {savedRoutes} from '../db/schema/history';
import {buryRecord, isNewRecord, nextRevision} from '../history/revisions';
import {notFound} from '../http/refusals';

const SAVED_ROUTE = {table: savedRoutes, noun: 'route'};

const ownRoute = (memberId: string, id: string): SQL | undefined => and(eq(savedRoutes.id, id), eq(savedRoutes.ownerId, memberId));

export function readSavedRoutes(tx: Database, which: SQL | undefined): Promise<SavedRoute[]> {
  const {id, name, distanceM, line, points} = savedRoutes;
  return tx.select({id, name, distanceM, line, points}).from(savedRoutes).where(which).orderBy(savedRoutes.revision);
}

async function readSavedRoute(tx: Database, memberId: string, id: string): Promise<SavedRoute> {
  const [route] = await readSavedRoutes(tx, ownRoute(memberId, id));
  if (!route) throw notFound(SAVED_ROUTE.noun);
  return route;
}

export const saveRoute = (db: Database, memberId: string, route: NewSavedRoute): Promise<SavedRoute> =>
  withMemberLocked(db, memberId, async (tx, member) => {
    if (!await isNewRecord(tx, member, SAVED_ROUTE, route.id)) return readSavedRoute(tx, memberId, route.id);
    const measured = completeSavedRoute(route);
    await tx.insert(savedRoutes).values({...measured, ownerId: memberId, revision: await nextRevision(tx, member)});
    return measured;
  });

export const renameRoute = (db: Database, memberId: string, id: string, name: string): Promise<SavedRoute> =>
  withMemberLocked(db, memberId, async (tx, member) => {
    await tx.update(savedRoutes).set({name, revision: await nextRevision(tx, member)}).where(ownRoute(memberId, id));
    return readSavedRoute(tx, memberId, id);
  });

export const deleteRoute = (db: Database, memberId: string, id: string): Promise<void> =>
  withMemberLocked(db, memberId, (tx, member) => buryRecord(tx, member, SAVED_ROUTE, id));
