import {MAX_ZOOM, worldWidthPx} from '../geo/mercator';
import {findNeighbours, type Neighbours} from './findNeighbours';
import {NONE, type Spots} from './gatherSpots';
import {PIN_PX, type Start} from './pinTypes';
import {countTo} from './sortWestToEast';

/** A round that leaves this share of its spots standing has room to skip a zoom. It affects only the speed. */
const QUIET_ROUND = 0.9;

/** Pins merge under this distance on the unit world. */
export const mergeRadius = (zoom: number): number => PIN_PX / worldWidthPx(Math.max(0, Math.min(MAX_ZOOM, zoom)));

/** Every merge at every zoom. */
export type Merges = {
  /** By spot: the spot that it merges into and how far away that is, or NONE and Infinity. */
  parents: Int32Array;
  gaps: Float64Array;
  /** By spot: how many starts and spots its branch holds. */
  weights: Int32Array;
  branchSizes: Int32Array;
  /** The spots in the order that they merged: children before their parent, and the nearer child first. The roots come last. */
  order: Int32Array;
  merged: number;
};

/** The lower id. Should an id come twice, one must still win, or a walk could circle for ever. */
const winsTie = (ids: readonly string[], a: number, b: number): boolean => a < b ? ids[a]! <= ids[b]! : ids[a]! < ids[b]!;

/** The heavier spot keeps its place, so a start moves only to a pin at least twice the size: merging cannot chain. */
function merge(merges: Merges, ids: readonly string[], a: number, b: number, gap: number): void {
  const {weights, branchSizes} = merges;
  const advantage = weights[a]! - weights[b]!;
  const parent = advantage > 0 || (advantage === 0 && winsTie(ids, a, b)) ? a : b;
  const child = parent === a ? b : a;
  merges.parents[child] = parent;
  merges.gaps[child] = gap;
  merges.order[merges.merged++] = child;
  weights[parent]! += weights[child]!;
  branchSizes[parent]! += branchSizes[child]!;
}

/**
 * Merges until no neighbours are left. It walks from spot to nearest spot until two are each other's nearest.
 * No other merge can come between those two, so the result is that of taking the closest pair first, with no sorting.
 */
function mergeNeighbours(merges: Merges, ids: readonly string[], standing: Int32Array, neighbours: Neighbours): void {
  const {firstLinks, targets, squaredGaps, nextLinks} = neighbours;
  const {parents} = merges;
  const walk: number[] = [];
  for (let i = 0, count = standing.length; i < count; i++) {
    if (firstLinks[standing[i]!]! < 0) continue;
    walk[0] = standing[i]!;
    for (let step = 0; step >= 0;) {
      const spot = walk[step]!;
      let nearest = -1;
      let least = 1;
      for (let link = parents[spot]! < 0 ? firstLinks[spot]! : -1; link >= 0; link = nextLinks[link]!) {
        const squaredGap = squaredGaps[link >> 1]!;
        if (squaredGap > least) continue;
        const other = targets[link]!;
        if (parents[other]! >= 0 || (squaredGap === least && winsTie(ids, nearest, other))) continue;
        nearest = other;
        least = squaredGap;
      }
      if (nearest < 0) {
        firstLinks[spot] = -1;
        step--;
      } else if (step > 0 && nearest === walk[step - 1]) {
        merge(merges, ids, spot, nearest, Math.sqrt(least));
        step--;
      } else {
        walk[++step] = nearest;
      }
    }
  }
}

function dropMerged(standing: Int32Array, parents: Int32Array): Int32Array {
  let kept = 0;
  for (let i = 0, count = standing.length; i < count; i++) {
    const spot = standing[i]!;
    if (parents[spot]! < 0) standing[kept++] = spot;
  }
  return standing.subarray(0, kept);
}

/** Merges in rounds of growing radius. Each round leaves its spots that far apart, so the next finds few neighbours. */
export function mergeSpots(starts: readonly Start[], spots: Spots): Merges {
  const {count, leads} = spots;
  const ids = new Array<string>(count);
  for (let spot = 0; spot < count; spot++) ids[spot] = starts[leads[spot]!]!.id;
  const merges: Merges = {
    parents: new Int32Array(count).fill(NONE),
    gaps: new Float64Array(count).fill(Infinity),
    weights: spots.sizes.slice(),
    branchSizes: new Int32Array(count).fill(1),
    order: new Int32Array(count),
    merged: 0,
  };
  let standing = countTo(count);
  let neighbours: Neighbours | undefined;
  for (let zoom = MAX_ZOOM; ;) {
    const before = standing.length;
    neighbours = findNeighbours(spots, standing, mergeRadius(zoom), neighbours);
    mergeNeighbours(merges, ids, standing, neighbours);
    standing = dropMerged(standing, merges.parents);
    if (zoom <= 0) break;
    zoom -= standing.length > before * QUIET_ROUND ? 2 : 1;
  }
  merges.order.set(standing, merges.merged);
  return merges;
}
