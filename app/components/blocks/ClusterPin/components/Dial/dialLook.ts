export const SIZE = 38;
export const RING_WIDTH = 4;
/** To the middle of the ring. */
export const RADIUS = 15.5;
export const CENTRE_RADIUS = RADIUS - RING_WIDTH / 2 - 1;
export const TURN = 2 * Math.PI * RADIUS;
export const EDGE = '0 0 1px #00000080';

/** A disc with a ring of arcs and a figure in the middle. Arcs are in shares of a turn, clockwise from the top. */
export type DialProps = {
  arcs: {color: string; start: number; share: number}[];
  discColor: string;
  centreColor: string;
  text: string;
  textStyle: {color: string; fontSize: number | undefined};
};
