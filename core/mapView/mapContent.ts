import {buildPinIndex} from '../clustering/buildPinIndex';
import type {PinIndex, Start} from '../clustering/pinTypes';
import {type EntryType, isGpsType} from '../entries/entryKinds';
import type {EntrySummary, GpsSummary} from '../entries/entrySchemas';
import type {Route, RouteChoice} from '../lines/route';
import type {SavedRoute} from '../savedRoutes/savedRouteSchemas';

/** What is on the map. `outings` and `starts` are by id, in the history's order. */
export type MapContent = {
  outings: ReadonlyMap<string, GpsSummary>;
  starts: ReadonlyMap<string, Start>;
  savedRoutes: readonly SavedRoute[];
  pinIndex: PinIndex;
  routeTypes: RouteChoice['types'];
};

/** Without `kinds`, everything is shown. A saved route has no kind, so any filter hides it. */
export function mapContentOf(entries: readonly EntrySummary[], savedRoutes: readonly SavedRoute[], kinds?: ReadonlySet<EntryType>): MapContent {
  const outings = new Map<string, GpsSummary>();
  const starts = new Map<string, Start>();
  for (const entry of entries) {
    if (!('start' in entry) || !entry.start || kinds?.has(entry.type) === false) continue;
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

export const routesOf = (entries: readonly EntrySummary[], savedRoutes: readonly SavedRoute[]): Route[] => [
  ...entries.filter((entry) => 'line' in entry),
  ...savedRoutes.map(({id, line}) => ({id, line, type: 'saved' as const})),
];
