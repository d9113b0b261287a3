import {pathLength} from '../geo/pathLength';
import {outlineTrack} from '../lines/outlineTrack';
import {splitAtPauses} from '../tracking/splitAtPauses';
import type {NewSavedRoute, SavedRoute} from './savedRouteSchemas';

export function completeSavedRoute(route: NewSavedRoute): SavedRoute {
  const segments = splitAtPauses(route.points);
  return {...route, distanceM: pathLength(segments), line: outlineTrack(segments)};
}
