import polyline from '@mapbox/polyline';
import TinyQueue from 'tinyqueue';
import {latToY, lngToX} from '../geo/mercator';
import {EARTH_RADIUS_M} from '../geo/metresBetween';
import type {Position} from '../geo/position';
import {unwrapSegments} from './dateLine';
import {squaredDistanceToEdge} from './squaredDistanceToEdge';

/** Smaller wiggles are GPS noise. */
const NOISE_M = 4;
/** As many as keep a history item within 600 compressed bytes. */
const USUAL_POINTS = 130;
/** More bends are spent only while the outline is off by this share of the track's size: about a point on a phone that shows all of it. */
const VISIBLE_SHARE = 1 / 300;
const MOST_BENDS = 1000;
/** Each bend rescans one stretch, so short stretches bound the work on a track that splits unevenly, such as a zigzag. */
const LONGEST_STRETCH = 4096;

/** The points between two kept ones, and the one furthest from the straight edge that stands in for them. */
type Stretch = {from: number; to: number; furthest: number; error: number};

function measureStretch(xs: number[], ys: number[], from: number, to: number): Stretch {
  const startX = xs[from]!;
  const startY = ys[from]!;
  const edgeX = xs[to]! - startX;
  const edgeY = ys[to]! - startY;
  // An edge half way round the world would be drawn the other way.
  if (Math.abs(edgeX) >= 0.5 && to - from > 1) return {from, to, furthest: (from + to) >> 1, error: 1};
  let furthest = from;
  let greatest = 0;
  for (let index = from + 1; index < to; index++) {
    const distance = squaredDistanceToEdge(xs[index]! - startX, ys[index]! - startY, edgeX, edgeY);
    if (distance > greatest) {
      greatest = distance;
      furthest = index;
    }
  }
  return {from, to, furthest, error: Math.sqrt(greatest)};
}

const spread = (values: number[]): number =>
  values.reduce((most, value) => Math.max(most, value)) - values.reduce((least, value) => Math.min(least, value));

/**
 * Simplifies a track to one encoded polyline for each segment that has points.
 * This is Douglas-Peucker taking the worst error first, so it can stop at any budget with the best shape so far.
 */
export function outlineTrack(segments: readonly (readonly Position[])[]): string[] {
  const points = unwrapSegments(segments).flat();
  if (!points[0]) return [];
  const xs = points.map(({lng}) => lngToX(lng));
  const ys = points.map(({lat}) => latToY(lat));
  const isKept = new Uint8Array(points.length);
  const stretches = new TinyQueue<Stretch>([], (a, b) => b.error - a.error);
  const keepEnds = (from: number, to: number): void => {
    isKept[from] = isKept[to] = 1;
    stretches.push(measureStretch(xs, ys, from, to));
  };

  let offset = 0;
  const placed = segments.filter((segment) => segment.length).map((segment) => ({segment, first: (offset += segment.length) - segment.length}));
  for (const {segment, first} of placed) {
    const last = first + segment.length - 1;
    for (let from = first; from <= last; from += LONGEST_STRETCH) keepEnds(from, Math.min(last, from + LONGEST_STRETCH));
  }

  const noise = NOISE_M / (2 * Math.PI * EARTH_RADIUS_M * Math.cos(Math.min(85, Math.abs(points[0].lat)) * Math.PI / 180));
  const visible = Math.max(noise, VISIBLE_SHARE * Math.max(spread(xs), spread(ys)));
  for (let bends = 0; bends < MOST_BENDS; bends++) {
    const {from, to, furthest, error} = stretches.pop()!;
    if (error <= (2 * placed.length + bends < USUAL_POINTS ? noise : visible)) break;
    keepEnds(from, furthest);
    keepEnds(furthest, to);
  }
  return placed.map(({segment, first}) => polyline.encode(segment.filter((_, index) => isKept[first + index]).map(({lat, lng}) => [lat, lng])));
}
