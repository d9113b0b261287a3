import {latToY, lngToX, MAX_ZOOM, worldWidthPx} from '../geo/mercator';
import type {Start} from './pinTypes';

/** A cell is 28 px wide at the closest zoom. Its diagonal is under 40 px, so no zoom could part the starts in it. */
export const CELL = 28 / worldWidthPx(MAX_ZOOM);

export const NONE = -1;

/** A spot is the starts of one cell, standing on the one with the lowest id: its lead. */
export type Spots = {
  count: number;
  /** By spot: its lead's place on the unit world, its lead's number in the input, and how many starts it has. */
  xs: Float64Array;
  ys: Float64Array;
  leads: Int32Array;
  sizes: Int32Array;
  /** By start: its spot, or NONE if it is not a valid coordinate. */
  spotOfStart: Int32Array;
};

/** One less than a power of two, for a hash table at most half full. */
export const hashMask = (entries: number): number => 2 ** (33 - Math.clz32(entries)) - 1;

export function gatherSpots(starts: readonly Start[]): Spots {
  const total = starts.length;
  const xs = new Float64Array(total);
  const ys = new Float64Array(total);
  const leads = new Int32Array(total);
  const sizes = new Int32Array(total);
  const spotOfStart = new Int32Array(total);
  const mask = hashMask(total);
  const table = new Int32Array(mask + 1).fill(NONE);
  const cell = CELL;
  let count = 0;

  for (let i = 0; i < total; i++) {
    const {id, lat, lng} = starts[i]!;
    if (!(lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180)) {
      spotOfStart[i] = NONE;
      continue;
    }
    const x = lngToX(lng);
    const y = latToY(lat);
    const column = x / cell | 0;
    const row = y / cell | 0;

    let slot = ((column & 0xffff) * 20_011 + (row & 0xffff) * 7_919) & mask;
    let spot = table[slot]!;
    while (spot >= 0 && ((xs[spot]! / cell | 0) !== column || (ys[spot]! / cell | 0) !== row)) {
      slot = (slot + 1) & mask;
      spot = table[slot]!;
    }
    const isNew = spot < 0;
    if (isNew) spot = table[slot] = count++;
    if (isNew || id < starts[leads[spot]!]!.id) {
      xs[spot] = x;
      ys[spot] = y;
      leads[spot] = i;
    }
    sizes[spot]!++;
    spotOfStart[i] = spot;
  }
  return {count, xs: xs.slice(0, count), ys: ys.slice(0, count), leads, sizes: sizes.slice(0, count), spotOfStart};
}
