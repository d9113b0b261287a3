import type {Viewport} from '@journal/core/geo/mercator';
import type {RouteChoice, RouteLine} from '@journal/core/lines/route';
import type {RouteIndex} from '@journal/core/lines/RouteIndex';

/** `ids` are the routes to light. There is no view until the map has a size. */
export type LineQuery = RouteChoice & {index: RouteIndex; view?: Viewport};

export type FoundLines = {all: RouteLine[]; lit: RouteLine[]};

export type LineOrder = LineQuery & {onFound: (lines: FoundLines) => void};

/** Works out a map's lines without holding up its frames. Each order replaces the one before it. */
export type LineFinder = {find: (order: LineOrder) => void; stop: () => void};
