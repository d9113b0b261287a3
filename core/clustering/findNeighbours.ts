import {CELL, hashMask, NONE, type Spots} from './gatherSpots';

/** For each spot, a linked list of the spots near it. Pair n is links 2n and 2n + 1, one in the list of each. */
export type Neighbours = {
  /** By spot: its first link, or NONE. */
  firstLinks: Int32Array;
  /** By link: the spot that it leads to, and the next link. */
  targets: Int32Array;
  nextLinks: Int32Array;
  /** By pair. */
  squaredGaps: Float64Array;
  /** By spot, for the sweep: the one before it in its band. */
  earlierInBand: Int32Array;
};

const emptyNeighbours = (spotCount: number, pairCount: number = 2 * spotCount): Neighbours => ({
  firstLinks: new Int32Array(spotCount).fill(NONE),
  targets: new Int32Array(2 * pairCount),
  nextLinks: new Int32Array(2 * pairCount),
  squaredGaps: new Float64Array(pairCount),
  earlierInBand: new Int32Array(spotCount),
});

/**
 * Links every two `standing` spots (given west to east) that are under `radius` apart. `lists` is reused if it has room.
 * It sweeps east and files each spot in a band of latitude, so that a spot meets only the latest few of two bands.
 */
export function findNeighbours(spots: Spots, standing: Int32Array, radius: number, lists = emptyNeighbours(spots.count)): Neighbours {
  const {xs, ys} = spots;
  const {firstLinks, targets, nextLinks, squaredGaps, earlierInBand} = lists;
  const count = standing.length;
  const room = targets.length;
  const mask = hashMask(count);
  const latestInBand = new Int32Array(mask + 1).fill(NONE);
  const bandsPerWorld = 0.5 / radius;
  const squaredRadius = radius * radius;
  // Spots of one column come in any order.
  const reach = radius + CELL;
  let link = 0;

  // The sweep runs on past the date line, to meet the westernmost spots again.
  for (let i = 0; i < 2 * count; i++) {
    const isSecondLap = i >= count;
    const spot = standing[isSecondLap ? i - count : i]!;
    const x = isSecondLap ? xs[spot]! + 1 : xs[spot]!;
    if (x > 1 + reach) break;
    const y = ys[spot]!;
    const level = y * bandsPerWorld + 1;

    for (let band = level - 0.5 | 0, lastBand = band + 1; band <= lastBand; band++) {
      for (let other = latestInBand[band & mask]!; other >= 0; other = earlierInBand[other]!) {
        const dx = x - xs[other]!;
        if (dx > reach) break;
        const dy = y - ys[other]!;
        const squaredGap = dx * dx + dy * dy;
        if (squaredGap >= squaredRadius) continue;
        if (link === room) return findNeighbours(spots, standing, radius, emptyNeighbours(spots.count, 2 * room));
        squaredGaps[link >> 1] = squaredGap;
        targets[link] = other;
        nextLinks[link] = firstLinks[spot]!;
        firstLinks[spot] = link++;
        targets[link] = spot;
        nextLinks[link] = firstLinks[other]!;
        firstLinks[other] = link++;
      }
    }
    if (isSecondLap) continue;
    earlierInBand[spot] = latestInBand[level & mask]!;
    latestInBand[level & mask] = spot;
  }
  return lists;
}
