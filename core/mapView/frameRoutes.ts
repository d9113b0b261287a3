import {PIN_PX} from '../clustering/pinTypes';
import {fitView, type Insets, type MapSize} from '../geo/fitView';
import type {Viewport} from '../geo/mercator';
import type {RouteChoice} from '../lines/route';
import type {RouteIndex} from '../lines/RouteIndex';
import type {MapContent} from './mapContent';

const STREET_ZOOM = 17;

/** The closest camera that shows routes whole, with their pins: those with `ids`, or all that are on the map. */
export function frameRoutes(content: MapContent & {routeIndex: RouteIndex}, size: MapSize, insets: Insets, ids?: RouteChoice['ids']): Viewport {
  const starts = [...content.starts.values()].filter(({id}) => ids?.has(id) ?? true);
  const corners = content.routeIndex.cornersOf({types: content.routeTypes, ids});
  return fitView(corners.concat(starts), size, {insets, paddingPx: PIN_PX * 0.75, maxZoom: STREET_ZOOM});
}
