import type {GpsType} from '../entries/entryKinds';
import type {Position} from '../geo/position';

/** An entry's outline, or a saved route's. */
export type Route = {id: string; type: GpsType | 'saved'; line: readonly string[]};

/** One polyline for the map. It may hold parts of many routes of its kind, and doubles back over itself to reach them all. */
export type RouteLine = {id: string; kind: Route['type']; points: Position[]};

/** Which routes to draw; all of them by default. Work is cached against the `ids` object, so keep it. */
export type RouteChoice = {types?: ReadonlySet<Route['type']>; ids?: ReadonlySet<string>};

/** Asked between small steps of work. When it says yes the call returns unfinished, and the next call carries on. */
export type IsTimeUp = () => boolean;
