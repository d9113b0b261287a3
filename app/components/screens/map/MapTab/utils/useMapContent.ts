import type {EntryType} from '@journal/core/entries/entryKinds';
import type {RouteIndex} from '@journal/core/lines/RouteIndex';
import {type MapContent, mapContentOf, routesOf} from '@journal/core/mapView/mapContent';
import {useMemo} from 'react';
import {useHistory} from '@/hooks/useHistory';
import {useRouteIndex} from '@/hooks/useRouteIndex';

export type IndexedContent = MapContent & {routeIndex: RouteIndex};

/** The route index holds every kind, so that a filter redoes none of its work. */
export function useMapContent(kinds: ReadonlySet<EntryType> | undefined): IndexedContent {
  const {entries, savedRoutes} = useHistory();
  const routeIndex = useRouteIndex(useMemo(() => routesOf(entries, savedRoutes), [entries, savedRoutes]));
  const content = useMemo(() => mapContentOf(entries, savedRoutes, kinds), [entries, savedRoutes, kinds]);
  return useMemo(() => ({...content, routeIndex}), [content, routeIndex]);
}
