import fc from 'fast-check';
import {ENTRY_TYPES} from '../../entries/entryKinds';
import {fromScreen, toScreen, type Viewport, worldWidthPx} from '../../geo/mercator';
import type {Position} from '../../geo/position';
import type {Pin, PinIndex, Start} from '../pinTypes';

export const SEEDED = {seed: 20_270_106, numRuns: 250};

export const HOME = {lat: 48.137, lng: 11.575};
export const PHONE = {width: 390, height: 700};

export const toStarts = (positions: readonly Position[]): Start[] =>
  positions.map(({lat, lng}, i) => ({id: `s${i}`, lat, lng, type: ENTRY_TYPES[i * 7 % 13 % ENTRY_TYPES.length]!}));

/** The position so many pixels right of and below another, at a zoom. */
export const shifted = (from: Position, x: number, y: number, zoom: number): Position => fromScreen({x, y}, {...from, zoom, width: 0, height: 0});

export function pixelsBetween(a: Position, b: Position, zoom: number): number {
  const {x, y} = toScreen(b, {...a, zoom, width: 0, height: 0});
  return Math.hypot(x, y);
}

const wholeWorld = (zoom: number): Viewport => ({lat: 0, lng: 0, zoom, width: worldWidthPx(zoom), height: worldWidthPx(zoom)});

export const allPins = (index: PinIndex, zoom: number): Pin[] => index.pinsIn(wholeWorld(zoom)).sort((a, b) => a.id < b.id ? -1 : 1);

export const memberIdsByPin = (index: PinIndex, zoom: number): Record<string, string[]> =>
  Object.fromEntries(allPins(index, zoom).map((pin) => [pin.id, index.membersOf(pin).map(({id}) => id).sort()]));

export const pairsOf = <T>(items: readonly T[]): [T, T][] => items.flatMap((a, i) => items.slice(i + 1).map((b): [T, T] => [a, b]));

/** Evenly spread, which fast-check's doubles are not. */
export const between = (min: number, max: number): fc.Arbitrary<number> =>
  fc.noBias(fc.integer({min: 0, max: 1e6})).map((step) => min + (max - min) * step / 1e6);

const anchors = fc.oneof(
  fc.record({lat: between(-80, 80), lng: between(-180, 180)}),
  fc.constantFrom({lat: 0, lng: 0}, {lat: -17, lng: 180}, {lat: 65, lng: -180}, {lat: 85.0511, lng: 20}, {lat: -90, lng: 0}),
);

const offsets = fc.oneof(
  fc.tuple(between(-150, 150), between(-150, 150)),
  fc.tuple(between(-8, 8), between(-8, 8)),
  // A lattice, for ties and exact duplicates.
  fc.tuple(fc.integer({min: -2, max: 2}), fc.integer({min: -2, max: 2})).map(([x, y]) => [32 * x, 32 * y]),
);

/** Starts crowded round one place, and a zoom near the one at which they come apart. */
export const scenes = (minLength = 0, maxLength = 80): fc.Arbitrary<{starts: Start[]; zoom: number}> => fc
  .tuple(anchors, fc.noBias(fc.integer({min: 0, max: 22})), fc.array(offsets, {minLength, maxLength, size: 'max'}), between(-3, 2))
  .map(([anchor, scale, points, closer]) => ({
    starts: toStarts(points.map(([x, y]) => shifted(anchor, x!, y!, scale))),
    zoom: Math.max(0, Math.min(21, scale + closer)),
  }));
