import {randomUUID} from 'node:crypto';

const START = Date.parse('2026-05-04T07:00:00Z');

/** A walk due north of about 11 m a point. */
export function sampleWalk(fields = {}, pointCount = 20) {
  const points = Array.from({length: pointCount}, (_, index) =>
    ({lat: 48.85 + index / 10_000, lng: 2.35, t: START + index * 8_000, accuracyM: 5, segment: 0}));
  const startedAt = new Date(START).toISOString();
  return {id: randomUUID() as string, type: 'walk' as const, source: 'tracked' as const, startedAt, durationSec: pointCount * 8, points, ...fields};
}

export function sampleGymSession(exercise: string, fields = {}) {
  const {id, startedAt} = sampleWalk();
  return {id, type: 'gym' as const, source: 'manual' as const, startedAt, durationSec: 900, sets: [{exercise, weightKg: 60, reps: 10}], ...fields};
}
