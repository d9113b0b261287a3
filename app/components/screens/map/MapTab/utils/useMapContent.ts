import type {EntryType} from '@journal/core/entries/entryKinds';
import type {RouteIndex} from '@journal/core/lines/RouteIndex';
import {type MapContent, mapContentOf, routesOf} from '@journal/core/mapView/mapContent';
import {type MapOuting, mapOutingsOf} from '@journal/core/mapView/mapOutings';
import {useAtomValue} from 'jotai';
import {selectAtom} from 'jotai/vanilla/utils';
import {useMemo} from 'react';
import {useAppServices} from '@/hooks/useAppServices';
import {useHistory} from '@/hooks/useHistory';
import {useRouteIndex} from '@/hooks/useRouteIndex';

export type IndexedContent = MapContent & {routeIndex: RouteIndex};

/** The route index holds every kind, so that a filter redoes none of its work. */
export function useMapContent(kinds: ReadonlySet<EntryType> | undefined): IndexedContent {
  const {viewAtom} = useAppServices().history;
  const outings = useAtomValue(useMemo(
    () => selectAtom(viewAtom, ({entries}, before?: readonly MapOuting[]) => mapOutingsOf(entries, before)),
    [viewAtom],
  ));
  const {savedRoutes} = useHistory();
  const routeIndex = useRouteIndex(useMemo(() => routesOf(outings, savedRoutes), [outings, savedRoutes]));
  const content = useMemo(() => mapContentOf(outings, savedRoutes, kinds), [outings, savedRoutes, kinds]);
  return useMemo(() => ({...content, routeIndex}), [content, routeIndex]);
}
