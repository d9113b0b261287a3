import {pinCountText} from '@journal/core/clustering/pinText';
import type {MapStyle} from '@journal/core/members/memberSchemas';
import {colorOfKind} from '@/components/blocks/MapSurface/utils/lookOfLine';
import {MAP_COLORS} from '@/components/blocks/MapSurface/utils/mapColors';
import {ringArcs, type TypeCounts} from './ringArcs';

export const SIZE = 38;
export const RING_WIDTH = 4;
/** To the middle of the ring. */
export const RADIUS = 15.5;
export const CENTRE_RADIUS = RADIUS - RING_WIDTH / 2 - 1;
export const TURN = 2 * Math.PI * RADIUS;
export const EDGE = '0 0 1px #00000080';
const GAP = 1.5 / TURN;
const FONT_SIZES = [17, 16, 14, 12];

/** The count, in a ring divided by kind. The chosen cluster is drawn in reverse. */
export type ClusterFace = {count: number; typeCounts: TypeCounts; isChosen?: boolean};

/** A disc with a ring of arcs and a figure in the middle. Arcs are in shares of a turn, clockwise from the top. */
export type Dial = {
  arcs: {color: string; start: number; share: number}[];
  discColor: string;
  centreColor: string;
  text: string;
  textStyle: {color: string; fontSize: number | undefined};
};

export function dialOf({count, typeCounts, isChosen}: ClusterFace, mapStyle: MapStyle): Dial {
  const {pin, ink} = MAP_COLORS[mapStyle];
  const arcs = ringArcs(typeCounts);
  const gap = arcs.length > 1 ? GAP : 0;
  const text = pinCountText(count);
  return {
    arcs: arcs.map(({type, start, share}) => ({color: colorOfKind(type, mapStyle), start: start + gap / 2, share: share - gap})),
    discColor: pin,
    centreColor: isChosen ? ink : pin,
    text,
    textStyle: {color: isChosen ? pin : ink, fontSize: FONT_SIZES[text.length - 1]},
  };
}
