import {CELL} from './gatherSpots';

const DIGIT_BITS = 9;
const COLUMN_BITS = 25;

/** Spot numbers in order of their cell's column. A radix sort, as Hermes is slow to call a comparator. */
export function sortWestToEast(xs: Float64Array): Int32Array {
  const count = xs.length;
  const mask = 2 ** DIGIT_BITS - 1;
  const columns = new Int32Array(count);
  let order = new Int32Array(count);
  let sorted = new Int32Array(count);
  for (let spot = 0; spot < count; spot++) {
    columns[spot] = xs[spot]! / CELL;
    order[spot] = spot;
  }
  for (let shift = 0; shift < COLUMN_BITS; shift += DIGIT_BITS) {
    const places = new Int32Array(mask + 2);
    for (let spot = 0; spot < count; spot++) places[(columns[spot]! >> shift & mask) + 1]!++;
    for (let digit = 1; digit <= mask; digit++) places[digit]! += places[digit - 1]!;
    for (let i = 0; i < count; i++) {
      const spot = order[i]!;
      sorted[places[columns[spot]! >> shift & mask]!++] = spot;
    }
    [order, sorted] = [sorted, order];
  }
  return order;
}
