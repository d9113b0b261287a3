import type {Viewport} from '@journal/core/geo/mercator';
import type {RouteChoice, RouteLine} from '@journal/core/lines/route';

/** A splice of the routes that the worker has. `added` is packed. */
export type RouteChange = {at: number; removedCount: number; added: string};

/** Routes and the choice are slow to copy, so each is sent only when it changes. */
export type WorkerOrder = {serial: number; view?: Viewport; routes?: RouteChange; choice?: RouteChoice};

/** Latitude and longitude by turns. */
export type PackedLine = Omit<RouteLine, 'points'> & {degrees: Float64Array};

export type WorkerAnswer = {serial: number; all: PackedLine[]; lit: PackedLine[]};
