import {latToY, lngToX, type Viewport, worldWidthPx} from '../geo/mercator';
import {CELL, gatherSpots, NONE} from './gatherSpots';
import {lineUpStarts, pinOfRun} from './lineUpStarts';
import {mergeRadius, mergeSpots} from './mergeSpots';
import {PIN_PX, type Pin, type PinIndex, type Start} from './pinTypes';

/** Works out the pins of every zoom at once. Starts that are not valid coordinates are left out. */
export function buildPinIndex(input: readonly Start[]): PinIndex {
  const spots = gatherSpots(input);
  const tree = mergeSpots(input, spots);
  const lineUp = lineUpStarts(input, spots, tree);
  const {xs, ys, sizes} = spots;
  const {roots, parents, gaps, farthestChildren, nearerSiblings, weights, reaches} = tree;
  const {starts, firsts} = lineUp;

  /** The spots in a box that are pins at a merge radius. The tree is its own spatial index: a branch out of reach is skipped. */
  function spotsIn(x: number, y: number, halfWidth: number, halfHeight: number, radius: number): number[] {
    const found: number[] = [];
    const pending = Array.from(roots);
    for (let spot = pending.pop(); spot !== undefined; spot = pending.pop()) {
      const dx = Math.abs(xs[spot]! - x);
      const outside = Math.max(Math.min(dx, 1 - dx) - halfWidth, Math.abs(ys[spot]! - y) - halfHeight);
      if (!(outside <= reaches[spot]!)) continue;
      if (outside <= 0) found.push(spot);
      for (let child = farthestChildren[spot]!; child >= 0 && gaps[child]! >= radius; child = nearerSiblings[child]!) pending.push(child);
    }
    return found;
  }

  function pinAt(spot: number, radius: number): Pin {
    let end = firsts[spot]! + weights[spot]!;
    for (let child = farthestChildren[spot]!; child >= 0 && gaps[child]! >= radius; child = nearerSiblings[child]!) end = firsts[child]!;
    return pinOfRun(lineUp, firsts[spot]!, end);
  }

  function spotOf({id, lat, lng}: Omit<Start, 'type'>): number {
    const holdsStart = (spot: number): boolean => starts.slice(firsts[spot], firsts[spot]! + sizes[spot]!).some((start) => start.id === id);
    return spotsIn(lngToX(lng), latToY(lat), CELL, CELL, 0).find(holdsStart) ?? NONE;
  }

  return {
    pinsIn({lat, lng, zoom, width, height}: Viewport) {
      if (!(width > 0 && height > 0 && Number.isFinite(zoom))) return [];
      const scale = worldWidthPx(zoom);
      const radius = mergeRadius(zoom);
      const x = lngToX(lng);
      return spotsIn(x - Math.floor(x), latToY(lat), (width / 2 + PIN_PX) / scale, (height / 2 + PIN_PX) / scale, radius)
        .map((spot) => pinAt(spot, radius));
    },
    membersOf(pin) {
      const spot = spotOf(pin);
      return spot === NONE ? [] : starts.slice(firsts[spot], firsts[spot]! + pin.count);
    },
    pinHolding(start, zoom) {
      const radius = mergeRadius(zoom);
      let spot = spotOf(start);
      if (spot === NONE) return undefined;
      while (gaps[spot]! < radius) spot = parents[spot]!;
      return pinAt(spot, radius);
    },
  };
}
