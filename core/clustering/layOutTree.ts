import type {Spots} from './gatherSpots';
import type {Merges} from './mergeSpots';

/** The merges, laid out for searching. A node is a spot, numbered depth first with the farthest child first. */
export type PinTree = {
  xs: Float64Array;
  ys: Float64Array;
  /** The distance to its parent. A node is a pin while this is at least the zoom's merge radius. */
  gaps: Float64Array;
  /** The first node after its descendants. */
  branchEnds: Int32Array;
  /** The first node after its tail: its own branch and those of its nearer siblings. */
  tailEnds: Int32Array;
  /** Four numbers a node: the left, top, right and bottom of its tail. */
  tailBoxes: Float64Array;
  /** Its run in the line-up of starts: its own starts, then its children's runs from the nearest to the farthest. */
  runStarts: Int32Array;
  runEnds: Int32Array;
};

/** The tree, and what it takes to line up the starts: each node's lead, and their total. */
export type Layout = {tree: PinTree; leads: Int32Array; startCount: number};

function widen(boxes: Float64Array, outer: number, inner: number): void {
  if (boxes[inner]! < boxes[outer]!) boxes[outer] = boxes[inner]!;
  if (boxes[inner + 1]! < boxes[outer + 1]!) boxes[outer + 1] = boxes[inner + 1]!;
  if (boxes[inner + 2]! > boxes[outer + 2]!) boxes[outer + 2] = boxes[inner + 2]!;
  if (boxes[inner + 3]! > boxes[outer + 3]!) boxes[outer + 3] = boxes[inner + 3]!;
}

/** A tail is a node, its first child's tail and its next sibling's tail. */
function boxTails(xs: Float64Array, ys: Float64Array, branchEnds: Int32Array, tailEnds: Int32Array): Float64Array {
  const boxes = new Float64Array(4 * xs.length);
  for (let node = xs.length - 1; node >= 0; node--) {
    const box = 4 * node;
    const branchEnd = branchEnds[node]!;
    boxes[box] = boxes[box + 2] = xs[node]!;
    boxes[box + 1] = boxes[box + 3] = ys[node]!;
    if (node + 1 < branchEnd) widen(boxes, box, box + 4);
    if (branchEnd < tailEnds[node]!) widen(boxes, box, 4 * branchEnd);
  }
  return boxes;
}

/** Undoes the merges from the last to the first, so each parent has its place before it shares that among its children. */
export function layOutTree(spots: Spots, merges: Merges): Layout {
  const {count} = spots;
  const {order, parents, weights, branchSizes} = merges;
  const xs = new Float64Array(count);
  const ys = new Float64Array(count);
  const gaps = new Float64Array(count);
  const branchEnds = new Int32Array(count);
  const tailEnds = new Int32Array(count);
  const runStarts = new Int32Array(count);
  const runEnds = new Int32Array(count);
  const leads = new Int32Array(count);

  // What each spot has yet to share out. These go by spot + 1, so that entry 0 stands for the parent of the roots.
  const freeNodes = new Int32Array(count + 1);
  const freeNodeEnds = new Int32Array(count + 1).fill(count);
  const freeRunEnds = new Int32Array(count + 1);
  const startCount = freeRunEnds[0] = order.subarray(merges.merged).reduce((sum, root) => sum + weights[root]!, 0);

  for (let i = count - 1; i >= 0; i--) {
    const spot = order[i]!;
    const parent = parents[spot]! + 1;
    const node = freeNodes[parent]!;
    const branchEnd = branchEnds[node] = node + branchSizes[spot]!;
    const runEnd = runEnds[node] = freeRunEnds[parent]!;
    tailEnds[node] = freeNodeEnds[parent]!;
    freeNodes[parent] = branchEnd;
    freeRunEnds[parent] = runStarts[node] = runEnd - weights[spot]!;

    freeNodes[spot + 1] = node + 1;
    freeNodeEnds[spot + 1] = branchEnd;
    freeRunEnds[spot + 1] = runEnd;

    xs[node] = spots.xs[spot]!;
    ys[node] = spots.ys[spot]!;
    gaps[node] = merges.gaps[spot]!;
    leads[node] = spots.leads[spot]!;
  }
  const tailBoxes = boxTails(xs, ys, branchEnds, tailEnds);
  return {tree: {xs, ys, gaps, branchEnds, tailEnds, tailBoxes, runStarts, runEnds}, leads, startCount};
}
