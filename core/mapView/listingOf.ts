import {formatCount} from '../format/formatCount';
import type {SavedRoute} from '../savedRoutes/savedRouteSchemas';
import type {MapContent} from './mapContent';
import type {MapOuting} from './mapOutings';

export type Listing = {title: string; outings: MapOuting[]; savedRoutes: SavedRoute[]};

/** Those of `ids` that are still on the map, in the history's order. */
export function listingOf(ids: ReadonlySet<string>, content: Pick<MapContent, 'outings' | 'savedRoutes'>): Listing {
  const outings = [...content.outings.values()].filter(({id}) => ids.has(id));
  const savedRoutes = content.savedRoutes.filter(({id}) => ids.has(id));
  const count = outings.length + savedRoutes.length;
  return {title: savedRoutes.length > 0 ? formatCount(count, 'route') : formatCount(count, 'activity', 'activities'), outings, savedRoutes};
}
