import type {EntryType} from '../entries/entryKinds';
import type {Spots} from './gatherSpots';
import type {MergeTree} from './mergeSpots';
import type {Pin, Start} from './pinTypes';

/** The starts in an order where every pin, at every zoom, is one unbroken run that begins with its lead. */
export type LineUp = {
  starts: Start[];
  /** By spot: where its run begins. */
  firsts: Int32Array;
  /** For each type present: how many starts of that type come before each place. */
  tallies: {type: EntryType; before: Int32Array}[];
};

/** A spot's run is its own starts, then its children's runs from the nearest to the farthest. */
function placeSpots({roots, weights, farthestChildren, nearerSiblings}: MergeTree): {firsts: Int32Array; total: number} {
  const firsts = new Int32Array(weights.length);
  const queue = new Int32Array(weights.length);
  let total = 0;
  queue.set(roots);
  roots.forEach((root) => {
    firsts[root] = total;
    total += weights[root]!;
  });
  for (let i = 0, queued = roots.length; i < queued; i++) {
    const spot = queue[i]!;
    let end = firsts[spot]! + weights[spot]!;
    for (let child = farthestChildren[spot]!; child >= 0; child = nearerSiblings[child]!) {
      firsts[child] = end -= weights[child]!;
      queue[queued++] = child;
    }
  }
  return {firsts, total};
}

function tally(types: readonly EntryType[], type: EntryType): Int32Array {
  const before = new Int32Array(types.length + 1);
  for (let i = 0, seen = 0, count = types.length; i < count;) {
    if (types[i] === type) seen++;
    before[++i] = seen;
  }
  return before;
}

export function lineUpStarts(input: readonly Start[], {spotOfStart, leads}: Spots, tree: MergeTree): LineUp {
  const {firsts, total} = placeSpots(tree);
  const lastFilled = firsts.slice();
  const starts = new Array<Start>(total);
  const types = new Array<EntryType>(total);
  for (let i = 0, count = input.length; i < count; i++) {
    const spot = spotOfStart[i]!;
    if (spot < 0) continue;
    const place = leads[spot] === i ? firsts[spot]! : ++lastFilled[spot]!;
    types[place] = (starts[place] = input[i]!).type;
  }
  return {starts, firsts, tallies: [...new Set(types)].map((type) => ({type, before: tally(types, type)}))};
}

/** The pin of the run from `first` up to `end`. */
export function pinOfRun({starts, tallies}: LineUp, first: number, end: number): Pin {
  const {id, lat, lng} = starts[first]!;
  const typeCounts: Pin['typeCounts'] = {};
  for (let i = 0; i < tallies.length; i++) {
    const {type, before} = tallies[i]!;
    const count = before[end]! - before[first]!;
    if (count > 0) typeCounts[type] = count;
  }
  return {id, lat, lng, count: end - first, typeCounts};
}
