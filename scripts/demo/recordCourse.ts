import type {RoutePoint} from '@journal/core/entries/entrySchemas';
import type {Position} from '@journal/core/geo/position';
import type {Dice} from '@journal/core/testing/Dice';
import {metresApart, positionOf, type Spot, spotBetween} from './ground';

const GPS_ERROR_M = 2.5;
/** GPS error drifts: each fix keeps this share of the last one's. */
const DRIFT_MEMORY = 0.9;
const FRESH_ERROR_M = GPS_ERROR_M * Math.sqrt(1 - DRIFT_MEMORY ** 2);

type Outing = {course: Spot[]; origin: Position; startMs: number; metresPerSec: number};

/** The fixes that a phone would record along a course, sometimes with a pause on the way. */
export function recordCourse({course, origin, startMs, metresPerSec}: Outing, dice: Dice): {points: RoutePoint[]; durationSec: number} {
  const fixEveryM = 14 + 4 * metresPerSec;
  const pauseAt = dice.chance(0.08) ? dice.below(course.length) : -1;
  const error = {east: GPS_ERROR_M * dice.bell(), north: GPS_ERROR_M * dice.bell()};
  const points: RoutePoint[] = [];
  let movingSec = 0;
  let pausedSec = 0;
  const takeFix = (spot: Spot): void => {
    error.east = DRIFT_MEMORY * error.east + FRESH_ERROR_M * dice.bell();
    error.north = DRIFT_MEMORY * error.north + FRESH_ERROR_M * dice.bell();
    const {lat, lng} = positionOf({east: spot.east + error.east, north: spot.north + error.north}, origin);
    points.push({lat, lng, t: startMs + Math.round((movingSec + pausedSec) * 1000), accuracyM: 4 + dice.below(8), segment: pausedSec ? 1 : 0});
  };

  takeFix(course[0]!);
  for (let index = 1; index < course.length; index++) {
    const [from, to] = [course[index - 1]!, course[index]!];
    if (index === pauseAt) {
      pausedSec = dice.between(120, 900);
      takeFix(from);
    }
    const metres = metresApart(from, to);
    const fixes = Math.ceil(metres / fixEveryM);
    for (let fix = 1; fix <= fixes; fix++) {
      movingSec += metres / fixes / (metresPerSec * dice.between(0.9, 1.1));
      takeFix(spotBetween(from, to, fix / fixes));
    }
  }
  return {points, durationSec: Math.round(movingSec)};
}
