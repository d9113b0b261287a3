import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {measureTrack} from './measureTrack';
import {startSession} from './session';
import {takeFixes} from './takeFixes';
import {fixAt, fixesNorth} from './testing/fixesNorth';

const start = [fixAt(0, 0), fixAt(10, 5000)];

describe('the distance rule', () => {
  test.each([
    ['exactly 30 m of accuracy', fixAt(20, 10_000, 30), 20],
    ['unknown accuracy', fixAt(20, 10_000, null), 20],
    ['exactly 60 km/h', fixAt(110, 11_000), 110],
  ])('keeps %s', (_, fix, distanceM) => {
    expect(measureTrack([[...start, fix]])).toEqual({distanceM: expect.closeTo(distanceM, 6), segments: [[...start, fix]]});
  });

  test.each([
    ['accuracy over 30 m', fixAt(20, 10_000, 30.1)],
    ['negative accuracy', fixAt(20, 10_000, -1)],
    ['over 60 km/h', fixAt(110.1, 11_000)],
    ['the same time again', fixAt(10, 5000)],
    ['an earlier time', fixAt(11, 4000)],
    ['0,0 after a long gap', {lat: 0, lng: 0, t: 1e10, accuracyM: 5}],
    ['a position that is not a number', {...fixAt(20, 10_000), lat: NaN}],
  ])('drops %s', (_, fix) => {
    expect(measureTrack([[...start, fix]])).toEqual({distanceM: expect.closeTo(10, 6), segments: [start]});
  });

  test('measures from the last kept point', () => {
    expect(measureTrack([[...start, fixAt(900, 6000), fixAt(30, 15_000)]]).distanceM).toBeCloseTo(30, 6);
  });

  test('counts nothing across a pause, and leaves out empty segments', () => {
    const {distanceM, segments} = measureTrack([fixesNorth(100, 0), [], fixesNorth(50, 3_600_000, 5000)]);
    expect(distanceM).toBeCloseTo(150, 6);
    expect(segments).toHaveLength(2);
  });
});

describe('a bad first fix', () => {
  test('gives way to three fixes that agree', () => {
    const walk = fixesNorth(200, 1000);
    expect(measureTrack([[fixAt(2000, 0), ...walk]])).toEqual({distanceM: expect.closeTo(200, 6), segments: [walk]});
  });

  test.each([
    ['two that agree', [fixAt(2000, 1000), fixAt(2001, 2000)]],
    ['three that disagree', [fixAt(2000, 1000), fixAt(4000, 2000), fixAt(6000, 3000)]],
    ['three inaccurate ones', [1, 2, 3].map((n) => fixAt(2000, n * 1000, 80))],
  ])('is not blamed by %s', (_, strays) => {
    expect(measureTrack([[start[0], ...strays, start[1]]]).segments).toEqual([start]);
  });

  test('stays once a second point has confirmed it', () => {
    expect(measureTrack([[...start, ...fixesNorth(30, 6000, 2000)]]).segments).toEqual([start]);
  });
});

describe('on noisy tracks', () => {
  const noisyFixes = fc.array(fc.tuple(
    fc.oneof(fc.integer({min: 0, max: 30}), fc.integer({min: 2000, max: 2030})),
    fc.integer({min: 0, max: 3000}),
    fc.constantFrom(5, 5, 5, null, 31),
  ), {maxLength: 40}).map((steps) => steps.map(([metres, lateMs, accuracyM], index) => fixAt(metres, index * 2000 + lateMs, accuracyM)));

  test('measuring the kept points again changes nothing', () => {
    fc.assert(fc.property(fc.array(noisyFixes, {maxLength: 4}), (segments) => {
      const measured = measureTrack(segments);
      expect(measureTrack(measured.segments)).toEqual(measured);
    }), {seed: 1, numRuns: 300});
  });

  test('a live session agrees with it, however the fixes are batched', () => {
    fc.assert(fc.property(noisyFixes, fc.integer({min: 1, max: 8}), (fixes, size) => {
      let session = startSession('id', 'walk', 0);
      let stored = [];
      for (let from = 0; from < fixes.length; from += size) {
        const intake = takeFixes(session, fixes.slice(from, from + size));
        session = intake.session;
        stored = [...stored.slice(0, session.pointCount - intake.points.length), ...intake.points];
      }
      const measured = measureTrack([fixes]);
      expect(session.meter.distanceM).toBe(measured.distanceM);
      expect(stored).toMatchObject(measured.segments.flat());
    }), {seed: 2, numRuns: 300});
  });
});
