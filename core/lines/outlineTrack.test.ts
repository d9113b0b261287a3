import {randomUUID} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {mediaUrlOf} from '../media/mediaUrl';
import {cutAtDateLine, unwrapSegments} from './dateLine';
import {decodeLine} from './decodeLine';
import {outlineTrack} from './outlineTrack';
import {squaredDistanceToEdge} from './squaredDistanceToEdge';
import {routesFromOneDoor} from './testing/sampleRoutes';

const DEGREE_M = 111_195;
const inMetres = (east, north) => ({lat: north / DEGREE_M, lng: east / DEGREE_M});
const along = (...lngs) => lngs.map((lng) => ({lat: 0, lng}));
const outline = (segments) => decodeLine(outlineTrack(segments));
const metresOff = (point, path) => DEGREE_M * Math.sqrt(Math.min(...path.slice(1).map((to, index) =>
  squaredDistanceToEdge(point.lng - path[index].lng, point.lat - path[index].lat, to.lng - path[index].lng, to.lat - path[index].lat))));

test('a straight track is its two ends, and an out-and-back keeps its far end', () => {
  expect(outline([along(0, 0.001, 0.002, 0.003)])).toEqual([along(0, 0.003)]);
  expect(outline([along(0, 0.001, 0.003, 0.002, 0.001)])).toEqual([along(0, 0.003, 0.001)]);
});

test('a closed loop stays a loop', () => {
  const loop = Array.from({length: 1001}, (_, index) => inMetres(300 * Math.cos(index * Math.PI / 500), 300 * Math.sin(index * Math.PI / 500)));
  const [kept] = outline([loop]);
  expect(kept.length).toBeLessThan(40);
  expect(Math.max(...loop.map((point) => metresOff(point, kept)))).toBeLessThan(5);
});

test('no point of a short track ends up over 5 m from its outline', () => {
  const step = fc.integer({min: -40, max: 40});
  fc.assert(fc.property(fc.array(fc.tuple(step, step), {minLength: 2, maxLength: 120, size: 'max'}), (steps) => {
    let [east, north] = [0, 0];
    const track = steps.map(([dx, dy]) => inMetres(east += dx, north += dy));
    const [kept] = outline([track]);
    expect(Math.max(...track.map((point) => metresOff(point, kept)))).toBeLessThan(5);
  }), {seed: 1});
});

test('each segment with points has its own polyline', () => {
  expect(outline([along(0, 0.001), [], along(0.005), along(0.007, 0.009)])).toEqual([along(0, 0.001), along(0.005), along(0.007, 0.009)]);
  expect(outlineTrack([])).toEqual([]);
  expect(outlineTrack([[]])).toEqual([]);
});

test('the date line is no bend, and a track most of the way round the world keeps its direction', () => {
  expect(outline([along(179.998, 179.999, -180, -179.999)])).toEqual([along(179.998, -179.999)]);
  expect(unwrapSegments(outline([along(0, 70, 140, -150, -80)]))[0].at(-1).lng).toBe(280);
});

test.each([
  ['a widening zigzag', (index) => inMetres(index / 10, index % 2 ? index : -index)],
  ['one spot', () => inMetres(5, 5)],
  ['the pole', (index) => ({lat: 90, lng: index % 100})],
])('100,000 points of %s give a bounded outline', (_, pointAt) => {
  const [kept] = outline([Array.from({length: 100_000}, (_, index) => pointAt(index))]);
  expect(kept.length).toBeGreaterThan(1);
  expect(kept.length).toBeLessThan(1100);
});

test('a whole history item compresses to under 600 bytes, also for a long and winding ride', () => {
  const winding = Array.from({length: 20_000}, (_, index) =>
    inMetres(9000 * Math.cos(index / 3183) + 300 * Math.sin(index / 170), 9000 * Math.sin(index / 3183) + 40 * Math.sin(index / 23)));
  const items = routesFromOneDoor(50).map((route) => ({...route, routeImageUrl: mediaUrlOf(randomUUID())}));
  const bytesOf = (value) => gzipSync(JSON.stringify(value)).length;
  expect(bytesOf(items) / items.length).toBeLessThan(300);
  expect(bytesOf([...items, {...items[0], id: randomUUID(), line: outlineTrack([winding])}]) - bytesOf(items)).toBeLessThan(600);
});

test('unwrapping carries on across a pause', () => {
  expect(unwrapSegments([along(179, -179), along(-178, 179)])).toEqual([along(179, 181), along(182, 179)]);
});

test('cutting ends both parts on the date line, and drops lone points', () => {
  const [east, west, ...rest] = cutAtDateLine([[{lat: 0, lng: 179}, {lat: 0.004, lng: -177}], along(5)]);
  expect([east.map(({lng}) => lng), west.map(({lng}) => lng), rest]).toEqual([[179, 180], [-180, -177], []]);
  expect(east[1].lat).toBeCloseTo(0.001, 6);
  expect(cutAtDateLine([along(-180, 180)]).flat().every(({lat}) => lat === 0)).toBe(true);
});
