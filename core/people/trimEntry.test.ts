import fc from 'fast-check';
import {expect, test} from 'vitest';
import {completeEntry} from '../entries/completeEntry';
import {metresBetween} from '../geo/metresBetween';
import {pathLength} from '../geo/pathLength';
import {decodeLine} from '../lines/decodeLine';
import {moved} from '../testing/moved';
import {splitAtPauses} from '../tracking/splitAtPauses';
import {trimEntry, trimSummary} from './trimEntry';

const PERTH = {lat: -31.92, lng: 115.8};

const wrapLng = (lng) => ((lng + 540) % 360) - 180;
const wrapped = ({lat, lng}) => ({lat, lng: wrapLng(lng)});
const placeOf = (door, [east, north]) => wrapped(moved(door, east, north));

/** Each stop is [metres east, metres north, segment]. */
function outingOf(stops, {door = PERTH, tags = []} = {}) {
  const points = stops.map((stop, t) => ({...placeOf(door, stop), t, accuracyM: null, segment: stop[2] ?? 0}));
  const placedTags = tags.map((stop, id) => ({id, label: String(stop), ...placeOf(door, stop)}));
  return completeEntry({type: 'walk', source: 'converted', routeImageUrl: '/api/media/1', points, tags: placedTags}).full;
}

/** Every vertex, and places all along the edges between them. */
const everyPlaceOn = (segments) => segments.flatMap((vertices) => vertices.flatMap((to, index) => {
  const from = vertices[index - 1] ?? to;
  return Array.from({length: 41}, (_, step) =>
    ({lat: from.lat + (to.lat - from.lat) * step / 40, lng: wrapLng(from.lng + wrapLng(to.lng - from.lng) * step / 40)}));
}));

test('a straight street of one edge loses only its ends', () => {
  const {line, start, routeImageUrl} = trimSummary(outingOf([[0, 0], [0, 1000]]));
  expect(decodeLine(line).flat().map((place) => Math.round(metresBetween(PERTH, place) / 10))).toEqual([20, 80]);
  expect([start, routeImageUrl]).toEqual([null, undefined]);
});

test('a route that passes the door midway is broken there, even between two points that are both clear of it', () => {
  const {line, points} = trimEntry(outingOf([[0, 0], [0, 500], [500, 50], [-500, 50], [0, -500], [0, 0]]));
  expect(line).toHaveLength(2);
  expect(points.map(({t, segment}) => [t, segment])).toEqual([[1, 0], [2, 0], [3, 1], [4, 1]]);
});

test('a pause stays a gap', () => {
  const {line, points} = trimEntry(outingOf([[0, 0], [0, 400], [0, 500], [0, 600, 1], [0, 700, 1], [0, 1100, 1]]));
  expect([line.length, points.map(({segment}) => segment)]).toEqual([2, [0, 0, 1, 1]]);
});

test.each([
  ['stays near its ends', [[0, 0], [150, 0], [150, 150]]],
  ['has one point', [[0, 0]]],
  ['has no points', []],
])('an outing that %s shows no path and no tag', (_, stops) => {
  expect(trimEntry(outingOf(stops, {tags: [[0, 0], [100, 100]]}))).toMatchObject({start: null, line: [], points: [], tags: []});
});

test('a route by the pole keeps nothing near its start on the far side', () => {
  const points = [[89.9995, 0], [89.9995, 180], [89.99, 180], [89.98, 180]].map(([lat, lng], t) => ({lat, lng, t, segment: 0}));
  expect(trimEntry(completeEntry({source: 'converted', points, tags: []}).full).points.map(({t}) => t)).toEqual([2]);
});

test('nothing within 200 m of either end is left, and all beyond 210 m is', () => {
  const metres = fc.integer({min: -700, max: 700});
  const door = fc.record({lat: fc.integer({min: -84, max: 84}), lng: fc.constantFrom(-180, 179.999, -0.001, 115.8)});
  const stops = fc.array(fc.tuple(metres, metres, fc.constantFrom(0, 0, 0, 0, 1)), {minLength: 1, maxLength: 12});
  fc.assert(fc.property(door, stops, fc.array(fc.tuple(metres, metres)), (at, path, tags) => {
    const entry = outingOf(path, {door: at, tags});
    const trimmed = trimEntry(entry);
    const clearance = (place) => Math.min(metresBetween(entry.points[0], place), metresBetween(entry.points.at(-1), place));
    const isFar = (place) => clearance(place) > 210;

    const shown = [...everyPlaceOn(decodeLine(trimmed.line)), ...everyPlaceOn(splitAtPauses(trimmed.points)), ...trimmed.tags];
    expect(Math.min(...shown.map(clearance))).toBeGreaterThan(200);
    expect(trimmed.points.map(({t}) => t)).toEqual(expect.arrayContaining(entry.points.filter(isFar).map(({t}) => t)));
    expect(trimmed.tags).toEqual(expect.arrayContaining(entry.tags.filter(isFar)));

    const samples = decodeLine(entry.line).map((vertices) => everyPlaceOn([vertices]));
    const farSteps = samples.flatMap((places) => places.slice(1).map((to, index) => [places[index], to])).filter((step) => step.every(isFar));
    expect(pathLength(decodeLine(trimmed.line))).toBeGreaterThanOrEqual(pathLength(farSteps) - 5);
    expect(trimSummary(entry).line).toEqual(trimmed.line);
  }), {seed: 5, numRuns: 500});
});
