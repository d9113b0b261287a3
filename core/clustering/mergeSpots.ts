import {MAX_ZOOM, worldWidthPx} from '../geo/mercator';
import {findNeighbours, type Neighbours} from './findNeighbours';
import {NONE, type Spots} from './gatherSpots';
import {PIN_PX, type Start} from './pinTypes';
import {sortWestToEast} from './sortWestToEast';

/** Pins merge under this distance on the unit world. */
export const mergeRadius = (zoom: number): number => PIN_PX / worldWidthPx(Math.max(0, Math.min(MAX_ZOOM, zoom)));

/** Every merge at every zoom, by spot. A spot is a pin while its gap is at least the zoom's merge radius. */
export type MergeTree = {
  /** The spots that never merge. */
  roots: Int32Array;
  /** The spot that it merges into, or NONE, and how far away that is. */
  parents: Int32Array;
  gaps: Float64Array;
  /** Its children are a linked list, from the farthest to the nearest. */
  farthestChildren: Int32Array;
  nearerSiblings: Int32Array;
  /** How many starts it has with all its descendants, and a distance within which they all lie. */
  weights: Int32Array;
  reaches: Float64Array;
};

/** The heavier spot keeps its place, so a start moves only to a pin at least twice the size: merging cannot chain. */
function merge(tree: MergeTree, ids: readonly string[], a: number, b: number, gap: number): void {
  const {weights, reaches, farthestChildren} = tree;
  const lead = weights[a]! - weights[b]!;
  const parent = lead > 0 || (lead === 0 && ids[a]! < ids[b]!) ? a : b;
  const child = parent === a ? b : a;
  tree.parents[child] = parent;
  tree.gaps[child] = gap;
  tree.nearerSiblings[child] = farthestChildren[parent]!;
  farthestChildren[parent] = child;
  weights[parent]! += weights[child]!;
  const reach = gap + reaches[child]!;
  if (reach > reaches[parent]!) reaches[parent] = reach;
}

/**
 * Merges until no neighbours are left. It walks from spot to nearest spot until two are each other's nearest.
 * No other merge can come between those two, so the result is that of taking the closest pair first, with no sorting.
 */
function mergeNeighbours(tree: MergeTree, ids: readonly string[], standing: Int32Array, neighbours: Neighbours): void {
  const {firstLinks, spots, squaredGaps, nextLinks} = neighbours;
  const {parents} = tree;
  const walk: number[] = [];
  for (let i = 0, count = standing.length; i < count; i++) {
    if (firstLinks[standing[i]!]! < 0) continue;
    walk[0] = standing[i]!;
    for (let step = 0; step >= 0;) {
      const spot = walk[step]!;
      let nearest = -1;
      let least = 1;
      for (let link = parents[spot]! < 0 ? firstLinks[spot]! : -1; link >= 0; link = nextLinks[link]!) {
        const squaredGap = squaredGaps[link]!;
        if (squaredGap > least) continue;
        const other = spots[link]!;
        if (parents[other]! >= 0 || (squaredGap === least && ids[other]! > ids[nearest]!)) continue;
        nearest = other;
        least = squaredGap;
      }
      if (nearest < 0) {
        firstLinks[spot] = -1;
        step--;
      } else if (step > 0 && nearest === walk[step - 1]) {
        merge(tree, ids, spot, nearest, Math.sqrt(least));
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
export function mergeSpots(starts: readonly Start[], spots: Spots): MergeTree {
  const {count, leads} = spots;
  const ids: string[] = [];
  for (let spot = 0; spot < count; spot++) ids[spot] = starts[leads[spot]!]!.id;
  let standing = sortWestToEast(spots.xs);
  const tree: MergeTree = {
    roots: standing,
    parents: new Int32Array(count).fill(NONE),
    gaps: new Float64Array(count).fill(Infinity),
    farthestChildren: new Int32Array(count).fill(NONE),
    nearerSiblings: new Int32Array(count).fill(NONE),
    weights: spots.sizes.slice(),
    reaches: new Float64Array(count),
  };
  const firstLinks = new Int32Array(count).fill(NONE);
  for (let zoom = MAX_ZOOM; zoom >= 0; zoom--) {
    mergeNeighbours(tree, ids, standing, findNeighbours(spots, standing, mergeRadius(zoom), firstLinks));
    standing = dropMerged(standing, tree.parents);
  }
  return {...tree, roots: standing.slice()};
}
