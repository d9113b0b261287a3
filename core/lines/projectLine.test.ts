import polyline from '@mapbox/polyline';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {latToY, lngToX, worldWidthPx} from '../geo/mercator';
import {decodeLine} from './decodeLine';
import {projectLine} from './projectLine';

const between = (min, max) => fc.integer({min: Math.round(min * 1e5), max: Math.round(max * 1e5)}).map((units) => units / 1e5);
const within = (limit, value) => Math.max(-limit, Math.min(limit, value));

test('agrees with decoding and projecting each point, to a pixel at zoom 19', () => {
  const steps = fc.array(fc.tuple(fc.oneof(between(-0.06, 0.06), between(-90, 90)), fc.oneof(between(-0.01, 0.01), between(-360, 360))));
  fc.assert(fc.property(between(-90, 90), between(-180, 180), steps, (lat, lng, moves) => {
    const encoded = polyline.encode(moves.map(([north, east]) => [lat = within(90, lat + north), lng = within(180, lng + east)]));
    const expected = decodeLine([encoded])[0].flatMap((point) => [lngToX(point.lng), latToY(point.lat)]);
    const xy = new Float64Array(2 + encoded.length);
    expect(projectLine(encoded, xy, 2)).toBe(2 + expected.length);
    expected.forEach((value, at) => expect(Math.abs(xy[2 + at] - value) * worldWidthPx(19)).toBeLessThan(1));
  }), {seed: 1, numRuns: 500});
});
