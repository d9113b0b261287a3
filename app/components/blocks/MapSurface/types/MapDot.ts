import type {Position} from '@journal/core/geo/position';

/** A plain mark under the markers, such as a path's start. It cannot be pressed, and shows in a captured image. */
export type MapDot = {id: string; position: Position; fill: string; rim: string};

export const DOT_RADIUS = 5;
export const DOT_RIM = 3;
