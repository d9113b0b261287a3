import {metresBetween} from '../geo/metresBetween';
import type {Position} from '../geo/position';

export const withDistance = <Item extends Position>(places: readonly Item[], origin: Position | null): (Item & {distanceM: number | null})[] =>
  places.map((place) => ({...place, distanceM: origin && metresBetween(origin, place)}));
