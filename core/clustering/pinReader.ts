import {GPS_TYPES} from '../entries/entryKinds';
import type {PinTree} from './layOutTree';
import type {LineUp} from './lineUpStarts';
import type {Pin} from './pinTypes';

/** Gives the pin that a node is at a merge radius. */
type PinReader = (node: number, radius: number) => Pin;

/** The reader is one function, as calls are a large part of a query on Hermes. */
export function pinReader({gaps, branchEnds, runStarts, runEnds}: PinTree, {ids, degrees, types, tallies}: LineUp): PinReader {
  const columns = types.length;
  const spelledOut = GPS_TYPES.length;
  return (node, radius) => {
    const first = runStarts[node]!;
    // The children that are pins of their own have left the end of its run.
    let left = 0;
    for (let child = node + 1, branchEnd = branchEnds[node]!; child < branchEnd && gaps[child]! >= radius; child = branchEnds[child]!) left = child;
    const end = left ? runStarts[left]! : runEnds[node]!;

    const rows = tallies;
    const from = first * columns;
    const to = end * columns;
    // An object of fixed shape is made several times faster than one filled in a loop.
    const typeCounts: Pin['typeCounts'] = {
      walk: rows[to]! - rows[from]!,
      run: rows[to + 1]! - rows[from + 1]!,
      bike: rows[to + 2]! - rows[from + 2]!,
      kayak: rows[to + 3]! - rows[from + 3]!,
      wheelchair: rows[to + 4]! - rows[from + 4]!,
      golf: rows[to + 5]! - rows[from + 5]!,
    };
    for (let column = spelledOut; column < columns; column++) typeCounts[types[column]!] = rows[to + column]! - rows[from + column]!;
    return {id: ids[first]!, lat: degrees[2 * first]!, lng: degrees[2 * first + 1]!, count: end - first, typeCounts};
  };
}
