import {type EntryType, GPS_TYPES} from '../entries/entryKinds';
import {NONE, type Spots} from './gatherSpots';
import type {Layout} from './layOutTree';
import type {Start} from './pinTypes';

/** The starts in an order where every pin, at every zoom, is one unbroken run that begins with its lead. */
export type LineUp = {
  starts: Start[];
  /** Copied by place, or a query would fetch them from all over the heap. */
  ids: string[];
  /** Each place's latitude, then its longitude. */
  degrees: Float64Array;
  /** The GPS types, then any other that is among the starts. */
  types: EntryType[];
  /** A row for each place and a column for each of `types`: how many starts of that type come before that place. */
  tallies: Int32Array;
};

function tally(columnAt: Uint8Array, columns: number): Int32Array {
  const tallies = new Int32Array((columnAt.length + 1) * columns);
  const seen = new Int32Array(columns);
  for (let place = 0, count = columnAt.length; place < count;) {
    seen[columnAt[place]!]!++;
    tallies.set(seen, ++place * columns);
  }
  return tallies;
}

export function lineUpStarts(input: readonly Start[], {followers}: Spots, {tree: {runStarts}, leads, startCount}: Layout): LineUp {
  const places = new Int32Array(input.length).fill(NONE);
  for (let node = 0, count = leads.length; node < count; node++) {
    for (let start = leads[node]!, place = runStarts[node]!; start >= 0; start = followers[start]!) places[start] = place++;
  }
  const starts = new Array<Start>(startCount);
  const ids = new Array<string>(startCount);
  const degrees = new Float64Array(2 * startCount);
  const types: EntryType[] = [...GPS_TYPES];
  const columnAt = new Uint8Array(startCount);
  for (let start = 0, count = input.length; start < count; start++) {
    const place = places[start]!;
    if (place < 0) continue;
    const {id, lat, lng, type} = starts[place] = input[start]!;
    ids[place] = id;
    degrees[2 * place] = lat;
    degrees[2 * place + 1] = lng;
    const column = types.indexOf(type);
    columnAt[place] = column < 0 ? types.push(type) - 1 : column;
  }
  return {starts, ids, degrees, types, tallies: tally(columnAt, types.length)};
}
