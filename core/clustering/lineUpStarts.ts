import {ENTRY_TYPES, type EntryType} from '../entries/entryKinds';
import {NONE, type Spots} from './gatherSpots';
import type {Layout} from './layOutTree';
import type {Pin, Start} from './pinTypes';

/** The starts in an order where every pin, at every zoom, is one unbroken run that begins with its lead. */
export type LineUp = {
  starts: Start[];
  /** A row for each place and a column for each of ENTRY_TYPES: how many starts of that type come before that place. */
  tallies: Int32Array;
};

const COLUMNS = ENTRY_TYPES.length;

function tally(columnAt: Uint8Array): Int32Array {
  const tallies = new Int32Array((columnAt.length + 1) * COLUMNS);
  const seen = new Int32Array(COLUMNS);
  for (let place = 0, count = columnAt.length; place < count;) {
    seen[columnAt[place]!]!++;
    tallies.set(seen, ++place * COLUMNS);
  }
  return tallies;
}

export function lineUpStarts(input: readonly Start[], {followers}: Spots, {tree: {runStarts}, leads, startCount}: Layout): LineUp {
  const places = new Int32Array(input.length).fill(NONE);
  for (let node = 0, count = leads.length; node < count; node++) {
    for (let start = leads[node]!, place = runStarts[node]!; start >= 0; start = followers[start]!) places[start] = place++;
  }
  const starts = new Array<Start>(startCount);
  const columnAt = new Uint8Array(startCount);
  for (let start = 0, count = input.length; start < count; start++) {
    const place = places[start]!;
    if (place < 0) continue;
    starts[place] = input[start]!;
    columnAt[place] = ENTRY_TYPES.indexOf(input[start]!.type);
  }
  return {starts, tallies: tally(columnAt)};
}

/** Spelled out, as an object of fixed shape is made several times faster than one filled in a loop. */
const countTypes = (tallies: Int32Array, from: number, to: number): Record<EntryType, number> => ({
  walk: tallies[to++]! - tallies[from++]!,
  run: tallies[to++]! - tallies[from++]!,
  bike: tallies[to++]! - tallies[from++]!,
  kayak: tallies[to++]! - tallies[from++]!,
  wheelchair: tallies[to++]! - tallies[from++]!,
  golf: tallies[to++]! - tallies[from++]!,
  gym: tallies[to++]! - tallies[from++]!,
  photo: tallies[to++]! - tallies[from++]!,
  shave: tallies[to++]! - tallies[from++]!,
  poker: tallies[to]! - tallies[from]!,
});

const ONE_OF = Object.fromEntries(ENTRY_TYPES.map((type) => [type, Object.freeze({[type]: 1})]));

export function pinOfRun({starts, tallies}: LineUp, first: number, end: number): Pin {
  const {id, lat, lng, type} = starts[first]!;
  const count = end - first;
  return {id, lat, lng, count, typeCounts: count === 1 ? ONE_OF[type]! : countTypes(tallies, first * COLUMNS, end * COLUMNS)};
}
