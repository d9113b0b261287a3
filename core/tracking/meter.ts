import {pathLength} from '../geo/pathLength';
import {type Fix, isTrustworthy, stepLength} from './fixRules';

const FIXES_TO_OUTVOTE = 3;

/** All that the distance rule remembers. Its size is fixed, so one more fix always costs the same. */
export type Meter<F extends Fix = Fix> = {
  distanceM: number;
  /** The last kept point of the current segment. */
  last: F | null;
  /** While the segment has one point: the latest run of fixes that agree with each other but not with it. */
  rivals: F[] | null;
};

export type MeterStep<F extends Fix = Fix> = {
  meter: Meter<F>;
  kept: F[];
  /** The segment's only point was wrong, and `kept` takes its place. */
  replacesLast: boolean;
};

/** A meter at the start of a segment, carrying the distance covered before it. */
export const openMeter = <F extends Fix = Fix>(distanceM: number = 0): Meter<F> => ({distanceM, last: null, rivals: []});

export function advanceMeter<F extends Fix>(meter: Meter<F>, fix: F): MeterStep<F> {
  const {distanceM, last, rivals} = meter;
  const dropped = {meter, kept: [], replacesLast: false};
  if (!isTrustworthy(fix)) return dropped;
  if (!last) return {meter: {distanceM, last: fix, rivals: []}, kept: [fix], replacesLast: false};

  const metres = stepLength(last, fix);
  if (metres !== null) return {meter: {distanceM: distanceM + metres, last: fix, rivals: null}, kept: [fix], replacesLast: false};

  const rival = rivals?.[rivals.length - 1];
  if (!rivals || fix.t <= (rival ?? last).t) return dropped;
  const run = rival && stepLength(rival, fix) !== null ? [...rivals, fix] : [fix];
  if (run.length < FIXES_TO_OUTVOTE) return {...dropped, meter: {distanceM, last, rivals: run}};
  return {meter: {distanceM: pathLength([run], distanceM), last: fix, rivals: null}, kept: run, replacesLast: true};
}
