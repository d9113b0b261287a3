import {isOnEarth} from '../geo/isOnEarth';
import {latToY, lngToX, MAX_ZOOM, worldWidthPx} from '../geo/mercator';
import type {Start} from './pinTypes';

/** A cell is 28 px wide at the closest zoom. Its diagonal is under 40 px, so no zoom could part the starts in it. */
export const CELL = 28 / worldWidthPx(MAX_ZOOM);

export const NONE = -1;

/** A spot is the starts of one cell, standing on the one with the lowest id: its lead. Starts go by their place in the input. */
export type Spots = {
  count: number;
  /** By spot: its lead, the lead's place on the unit world, and how many starts it has. */
  leads: Int32Array;
  xs: Float64Array;
  ys: Float64Array;
  sizes: Int32Array;
  /** By start: the next in its spot, or NONE. The lead heads the list. */
  followers: Int32Array;
};

/** One less than a power of two, for a hash table at most half full. */
export const hashMask = (entries: number): number => 2 ** (33 - Math.clz32(entries)) - 1;

export function gatherSpots(starts: readonly Start[]): Spots {
  const total = starts.length;
  const leads = new Int32Array(total);
  const xs = new Float64Array(total);
  const ys = new Float64Array(total);
  const sizes = new Int32Array(total);
  const followers = new Int32Array(total).fill(NONE);
  const mask = hashMask(total);
  const table = new Int32Array(mask + 1).fill(NONE);
  const cellsPerWorld = 1 / CELL;
  let count = 0;

  for (let start = 0; start < total; start++) {
    const {id, lat, lng} = starts[start]!;
    if (!isOnEarth(lat, lng)) continue;
    const x = lngToX(lng);
    const y = latToY(lat);
    const column = x * cellsPerWorld | 0;
    const row = y * cellsPerWorld | 0;

    let slot = ((column & 0xffff) * 20_011 + (row & 0xffff) * 7_919) & mask;
    let spot = table[slot]!;
    while (spot >= 0 && ((xs[spot]! * cellsPerWorld | 0) !== column || (ys[spot]! * cellsPerWorld | 0) !== row)) {
      slot = (slot + 1) & mask;
      spot = table[slot]!;
    }

    const lead = spot < 0 ? NONE : leads[spot]!;
    if (spot < 0) spot = table[slot] = count++;
    sizes[spot]!++;
    if (lead < 0 || id < starts[lead]!.id) {
      followers[start] = lead;
      leads[spot] = start;
      xs[spot] = x;
      ys[spot] = y;
    } else {
      followers[start] = followers[lead]!;
      followers[lead] = start;
    }
  }
  return {count, leads, xs, ys, sizes, followers};
}
