import type {Area} from '../geo/fitView';
import type {PinTree} from './layOutTree';

/** The nodes that are pins at a merge radius, in a box on the unit world. The tree is its own spatial index. */
export function searchTree({xs, ys, gaps, tailEnds, tailBoxes}: PinTree, radius: number, {left, top, right, bottom}: Area): number[] {
  const found: number[] = [];
  for (let node = 0, count = xs.length; node < count;) {
    const box = 4 * node;
    // A node that is still part of its parent's pin has only such nodes in its tail.
    const hasPinsInBox = gaps[node]! >= radius
      && tailBoxes[box]! <= right && tailBoxes[box + 1]! <= bottom && tailBoxes[box + 2]! >= left && tailBoxes[box + 3]! >= top;
    if (hasPinsInBox) {
      const x = xs[node]!;
      const y = ys[node]!;
      if (x >= left && x <= right && y >= top && y <= bottom) found[found.length] = node;
      node++;
    } else {
      node = tailEnds[node]!;
    }
  }
  return found;
}

/** The lowest of `target` and its ancestors that is a pin at `radius`. */
export function pinNodeAbove({gaps, branchEnds}: PinTree, target: number, radius: number): number {
  let holder = 0;
  for (let node = 0; node <= target && gaps[node]! >= radius;) {
    if (target < branchEnds[node]!) holder = node++;
    else node = branchEnds[node]!;
  }
  return holder;
}
