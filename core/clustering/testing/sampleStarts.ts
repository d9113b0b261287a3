import {GPS_TYPES} from '../../entries/entryKinds';
import type {Position} from '../../geo/position';
import {Dice} from '../../testing/Dice';
import {moved} from '../../testing/moved';
import type {Start} from '../pinTypes';

const TOWN = {lat: 48.137, lng: 11.575};

function scattered(centre: Position, deviationM: number, dice: Dice): Position {
  const distanceM = deviationM * Math.sqrt(-2 * Math.log(1 - dice.between(0, 1)));
  const bearing = dice.between(0, 2 * Math.PI);
  return moved(centre, distanceM * Math.sin(bearing), distanceM * Math.cos(bearing));
}

function makeStarts(count: number, dice: Dice, place: () => Position): Start[] {
  const starts = Array.from({length: count}, () => ({
    id: dice.uuid(),
    ...place(),
    type: GPS_TYPES[Math.floor(dice.between(0, 1) ** 2 * GPS_TYPES.length)],
  }));
  // As they reach the app.
  return JSON.parse(JSON.stringify(starts));
}

/** 60% from one door, 25% from eight other haunts, 10% around town and 5% on trips, each with a GPS error. */
export function oneMemberStarts(count: number, seed: number): Start[] {
  const dice = new Dice(seed);
  const haunts = Array.from({length: 8}, () => scattered(TOWN, 4_000, dice));
  const trips = Array.from({length: 20}, () => ({lat: dice.between(-50, 60), lng: dice.between(-170, 170)}));
  return makeStarts(count, dice, () => {
    const share = dice.between(0, 1);
    if (share < 0.6) return scattered(TOWN, 10, dice);
    if (share < 0.85) return scattered(dice.pick(haunts), 15, dice);
    return share < 0.95 ? scattered(TOWN, 5_000, dice) : scattered(dice.pick(trips), 2_000, dice);
  });
}

/** An even spread over a square of 20 km. */
export function cityStarts(count: number, seed: number): Start[] {
  const dice = new Dice(seed);
  return makeStarts(count, dice, () => moved(TOWN, dice.between(-10_000, 10_000), dice.between(-10_000, 10_000)));
}
