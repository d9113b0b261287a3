import {CELL, hashMask, NONE, type Spots} from './gatherSpots';

/** A linked list for each spot, of the spots near it. */
export type Neighbours = {
  /** By spot: its first link, or NONE. */
  firstLinks: Int32Array;
  /** By link. */
  spots: number[];
  squaredGaps: number[];
  nextLinks: number[];
};

/**
 * Links every two of the `standing` spots (given west to east) that are under `radius` apart.
 * It sweeps east and files each spot in a band of latitude, so that a spot meets only the latest few of two bands.
 */
export function findNeighbours({xs, ys}: Spots, standing: Int32Array, radius: number, firstLinks: Int32Array): Neighbours {
  const count = standing.length;
  const spots: number[] = [];
  const squaredGaps: number[] = [];
  const nextLinks: number[] = [];
  const mask = hashMask(count);
  const latestInBand = new Int32Array(mask + 1).fill(NONE);
  const earlierInBand = new Int32Array(xs.length);
  const bandsPerWorld = 0.5 / radius;
  const squaredRadius = radius * radius;
  // Spots of one column come in any order.
  const reach = radius + CELL;
  let links = 0;

  // The sweep runs on past the date line, to meet the westernmost spots again.
  for (let i = 0; i < 2 * count; i++) {
    const isSecondLap = i >= count;
    const spot = standing[isSecondLap ? i - count : i]!;
    const x = isSecondLap ? xs[spot]! + 1 : xs[spot]!;
    if (x > 1 + reach) break;
    const y = ys[spot]!;
    const level = y * bandsPerWorld + 1;
    const upperBand = level - 0.5 | 0;

    for (let band = upperBand; band <= upperBand + 1; band++) {
      for (let other = latestInBand[band & mask]!; other >= 0; other = earlierInBand[other]!) {
        const dx = x - xs[other]!;
        if (dx > reach) break;
        const dy = y - ys[other]!;
        const squaredGap = dx * dx + dy * dy;
        if (squaredGap >= squaredRadius) continue;
        spots[links] = other;
        squaredGaps[links] = squaredGap;
        nextLinks[links] = firstLinks[spot]!;
        firstLinks[spot] = links++;
        spots[links] = spot;
        squaredGaps[links] = squaredGap;
        nextLinks[links] = firstLinks[other]!;
        firstLinks[other] = links++;
      }
    }
    if (isSecondLap) continue;
    earlierInBand[spot] = latestInBand[level & mask]!;
    latestInBand[level & mask] = spot;
  }
  return {firstLinks, spots, squaredGaps, nextLinks};
}
