import type {RoutePoint} from '../entries/entrySchemas';
import {LIMITS} from '../limits';
import {type Fix, isTrustworthy} from './fixRules';
import {advanceMeter} from './meter';
import type {Session} from './session';

/** What became of the latest fix. */
export type Signal = 'waiting' | 'good' | 'weak' | 'tooFast';

export type Intake = {
  session: Session;
  /** The session's last points. They begin one early when they replace a bad first fix. */
  points: RoutePoint[];
  signal?: Signal;
  /** The fixes for which a full entry has no room. */
  overflow: Fix[];
};

// One fix can add two points, when it outvotes a bad first fix.
const FULL_COUNT = LIMITS.pointsPerEntry - 1;

/** Leaves out cached fixes from before Start or Resume, and keeps a batch that arrives after its pause. */
const isInSegment = (session: Session, {t}: Fix): boolean =>
  t >= session.segmentStartedAt && (session.state === 'running' || t <= session.aliveAt);

export function takeFixes(session: Session, fixes: readonly Fix[]): Intake {
  let {meter, pointCount} = session;
  let signal: Signal | undefined;
  const points: RoutePoint[] = [];
  const due = fixes.filter((fix) => isInSegment(session, fix));
  let taken = 0;
  for (const fix of due) {
    if (pointCount >= FULL_COUNT) break;
    taken++;
    const step = advanceMeter(meter, {...fix, segment: session.segment});
    if (step.replacesLast) {
      points.pop();
      pointCount--;
    }
    points.push(...step.kept);
    pointCount += step.kept.length;
    meter = step.meter;
    if (step.kept.length > 0) signal = 'good';
    else if (!isTrustworthy(fix)) signal = 'weak';
    else if (meter.last && fix.t > meter.last.t) signal = 'tooFast';
  }
  return {session: {...session, meter, pointCount}, points, signal, overflow: due.slice(taken)};
}
