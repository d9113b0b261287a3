import {buildPinIndex} from '../clustering/buildPinIndex';
import type {PinIndex, Start} from '../clustering/pinTypes';
import {type EntryType, isGpsType} from '../entries/entryKinds';
import type {Route, RouteChoice} from '../lines/route';
import type {SavedRoute} from '../savedRoutes/savedRouteSchemas';
import type {MapOuting} from './mapOutings';

/** What is on the map. `outings` and `starts` are by id, in the history's order. */
export type MapContent = {
  outings: ReadonlyMap<string, MapOuting>;
  starts: ReadonlyMap<string, Start>;
  savedRoutes: readonly SavedRoute[];
  pinIndex: PinIndex;
  routeTypes: RouteChoice['types'];
};

/** Without `kinds`, everything is shown. A saved route has no kind, so any filter hides it. */
export function mapContentOf(entries: readonly MapOuting[], savedRoutes: readonly SavedRoute[], kinds?: ReadonlySet<EntryType>): MapContent {
  const outings = new Map<string, MapOuting>();
  const starts = new Map<string, Start>();
  for (const entry of entries) {
    if (!entry.start || kinds?.has(entry.type) === false) continue;
    outings.set(entry.id, entry);
    starts.set(entry.id, {id: entry.id, type: entry.type, lat: entry.start.lat, lng: entry.start.lng});
  }
  return {
    outings,
    starts,
    savedRoutes: kinds ? [] : savedRoutes,
    pinIndex: buildPinIndex([...starts.values()]),
    routeTypes: kinds && new Set([...kinds].filter(isGpsType)),
  };
}

export const routesOf = (outings: readonly MapOuting[], savedRoutes: readonly SavedRoute[]): Route[] => [
  ...outings,
  ...savedRoutes.map(({id, line}) => ({id, line, type: 'saved' as const})),
];
