import type {ShownMarker} from '../types/MapEngineProps';

/** The member's position lies under the pins, or it would hide the count at their own front door. */
export const LAYERS = {dots: 1, ownPosition: 2, leaving: 3, pins: 100};

export const layerOf = ({layer = 0, isLeaving}: ShownMarker): number => isLeaving ? LAYERS.leaving : LAYERS.pins + layer;
