import {CELL, type Spots} from './gatherSpots';

const DIGIT_BITS = 9;
const COLUMN_BITS = 25;

export function countTo(count: number): Int32Array {
  const numbers = new Int32Array(count);
  for (let i = 0; i < count; i++) numbers[i] = i;
  return numbers;
}

/** A radix sort, as Hermes is slow to call a comparator. */
function orderByColumn(xs: Float64Array, count: number): Int32Array {
  const mask = 2 ** DIGIT_BITS - 1;
  const columns = new Int32Array(count);
  for (let spot = 0; spot < count; spot++) columns[spot] = xs[spot]! / CELL;
  let order = countTo(count);
  for (let shift = 0; shift < COLUMN_BITS; shift += DIGIT_BITS) {
    const places = new Int32Array(mask + 2);
    const sorted = new Int32Array(count);
    for (let spot = 0; spot < count; spot++) places[(columns[spot]! >> shift & mask) + 1]!++;
    for (let digit = 1; digit <= mask; digit++) places[digit]! += places[digit - 1]!;
    for (let i = 0; i < count; i++) {
      const spot = order[i]!;
      sorted[places[columns[spot]! >> shift & mask]!++] = spot;
    }
    order = sorted;
  }
  return order;
}

/** Renumbers the spots by their cell's column, so that a sweep can read them straight through. */
export function sortWestToEast(spots: Spots): Spots {
  const {count} = spots;
  const order = orderByColumn(spots.xs, count);
  const xs = new Float64Array(count);
  const ys = new Float64Array(count);
  const leads = new Int32Array(count);
  const sizes = new Int32Array(count);
  for (let spot = 0; spot < count; spot++) {
    const from = order[spot]!;
    xs[spot] = spots.xs[from]!;
    ys[spot] = spots.ys[from]!;
    leads[spot] = spots.leads[from]!;
    sizes[spot] = spots.sizes[from]!;
  }
  return {...spots, xs, ys, leads, sizes};
}
