import type {Fix} from './fixRules';
import {advanceMeter, openMeter} from './meter';

export type MeasuredTrack<F extends Fix> = {distanceM: number; segments: F[][]};

/** The distance and kept points of a recording. A segment ends at a pause; one with no kept point is left out. */
export function measureTrack<F extends Fix>(segments: F[][]): MeasuredTrack<F> {
  const track: MeasuredTrack<F> = {distanceM: 0, segments: []};
  for (const fixes of segments) {
    const points: F[] = [];
    let meter = openMeter<F>(track.distanceM);
    for (const fix of fixes) {
      const step = advanceMeter(meter, fix);
      if (step.replacesLast) points.pop();
      points.push(...step.kept);
      meter = step.meter;
    }
    track.distanceM = meter.distanceM;
    if (points.length) track.segments.push(points);
  }
  return track;
}
