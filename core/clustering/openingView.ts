import {fitView, type Insets, type MapSize} from '../geo/fitView';
import {isOnEarth} from '../geo/isOnEarth';
import type {Viewport} from '../geo/mercator';
import {metresBetween} from '../geo/metresBetween';
import type {Position} from '../geo/position';
import {PIN_PX} from './pinTypes';

const TOWN_RADIUS_M = 10_000;
const TOWN_ZOOM = 14;

/** The map's first view: the town around the latest start, or the whole world if there is none. */
export function openingView(newestFirst: readonly Position[], size: MapSize, insets: Insets = {}): Viewport {
  const latest = newestFirst.find(({lat, lng}) => isOnEarth(lat, lng));
  const town = latest ? newestFirst.filter((start) => metresBetween(latest, start) <= TOWN_RADIUS_M) : [];
  return fitView(town, size, {insets, paddingPx: PIN_PX, maxZoom: TOWN_ZOOM});
}
