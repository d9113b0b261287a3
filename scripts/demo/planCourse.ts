import TinyQueue from 'tinyqueue';
import {type Junction, nearestJunction, SHORE_EFFORT, type Streets} from './buildStreets';
import type {Dice} from '@journal/core/testing/Dice';
import {metresApart, type Oval, type Spot, spotFrom, spotInOval} from './ground';

const RETREAD_EFFORT = 3;

/** Carries a course on to `goal` by the easiest way (A*), avoiding where it has already been. */
function extend(course: Junction[], goal: Junction): Junction[] {
  const trodden = new Set(course);
  type Step = {junction: Junction; effort: number; estimate: number; before?: Step};
  const open = new TinyQueue<Step>([{junction: course.at(-1)!, effort: 0, estimate: 0}], (a, b) => a.estimate - b.estimate);
  const settled = new Set<Junction>();
  let step = open.pop()!;
  for (; step.junction !== goal; step = open.pop()!) {
    if (settled.has(step.junction)) continue;
    settled.add(step.junction);
    for (const way of step.junction.ways) {
      if (settled.has(way.to)) continue;
      const effort = step.effort + metresApart(step.junction, way.to) * way.effort * (trodden.has(way.to) ? RETREAD_EFFORT : 1);
      open.push({junction: way.to, effort, estimate: effort + SHORE_EFFORT * metresApart(way.to, goal), before: step});
    }
  }
  const leg: Junction[] = [];
  for (; step.before; step = step.before) leg.unshift(step.junction);
  return [...course, ...leg];
}

/** Nobody walks up a side street only to turn round. */
function withoutDeadEnds(course: Junction[]): Junction[] {
  const kept: Junction[] = [];
  for (const junction of course) {
    if (junction === kept.at(-2)) kept.pop();
    else kept.push(junction);
  }
  return kept.length > 3 ? kept : course;
}

/** A loop, or now and then an out-and-back, of roughly this length. */
export function planStreetCourse({junctions}: Streets, door: Junction, lengthM: number, dice: Dice): Spot[] {
  const heading = dice.between(0, 2 * Math.PI);
  const elsewhere = junctions.filter((junction) => junction !== door);
  const turnAt = (turn: number, share: number): Junction => nearestJunction(elsewhere, spotFrom(door, heading + turn, lengthM * share));
  if (dice.chance(0.15)) {
    const out = extend([door], turnAt(0, 0.4));
    return [...out, ...out.toReversed().slice(1)];
  }
  return withoutDeadEnds([turnAt(-0.55, 0.22), turnAt(0, 0.3), turnAt(0.55, 0.22), door].reduce(extend, [door]));
}

/** To a lake or park, once round it, and home. */
export function planLap(shore: Junction[], door: Junction): Spot[] {
  const gate = shore.indexOf(nearestJunction(shore, door));
  const there = extend([door], shore[gate]!);
  return withoutDeadEnds(extend([...there, ...shore.slice(gate + 1), ...shore.slice(0, gate + 1)], door));
}

/** From a launch on the south side, round the lake and back. */
export function planPaddle(lake: Oval, dice: Dice): Spot[] {
  const [phase, size] = [dice.between(0, 1.2), dice.between(0.46, 0.54)];
  return Array.from({length: 91}, (_, index) => {
    const turned = 2 * Math.PI * index / 90;
    const reach = size + 0.07 * Math.sin(3 * turned + phase) + 0.03 * Math.sin(7 * turned + 2 * phase);
    const nearLaunch = Math.exp(-3 * Math.min(turned, 2 * Math.PI - turned));
    return spotInOval(lake, turned - 1.4, reach + (0.84 - reach) * nearLaunch);
  });
}

/** From the clubhouse, tee to green and on to the next tee, in metres east and north of the course's centre. */
const FAIRWAYS = [
  [420, -300], [90, -330], [-230, -280], [-280, -230], [-540, -110], [-560, 90], [-500, 140], [-330, 300], [-20, 350], [40, 300],
  [-250, 190], [-400, 20], [-350, -40], [-120, 110], [190, 230], [260, 270], [500, 130], [470, 70], [170, 90], [-130, -70],
  [-120, -150], [210, -90], [540, -70], [570, -130], [420, -300],
] as const;

export const planGolfRound = (course: Oval, dice: Dice): Spot[] => FAIRWAYS.map(([east, north], index) => {
  const strayM = index % (FAIRWAYS.length - 1) ? 7 : 1;
  return {east: course.east + east + strayM * dice.bell(), north: course.north + north + strayM * dice.bell()};
});
