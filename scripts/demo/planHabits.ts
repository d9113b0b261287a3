import type {GpsType} from '@journal/core/entries/entryKinds';
import type {Position} from '@journal/core/geo/position';
import {buildStreets, nearestJunction, type Streets} from './buildStreets';
import type {Dice} from '@journal/core/testing/Dice';
import type {Spot} from './ground';
import {planGolfRound, planLap, planPaddle, planStreetCourse} from './planCourse';

/** One kind of outing from one door. `share` is how often, against the other habits of that town. */
export type Habit = {type: GpsType; origin: Position; share: number; nextCourse: () => Spot[]};

/** Herdsman Lake in Perth. The streets around it are made up. */
export const HOME_ORIGIN = {lat: -31.92, lng: 115.806};
const BIG_LAKE = {east: -80, north: 30, halfWidth: 1020, halfHeight: 1260};
const SMALL_LAKE = {east: 2060, north: -1040, halfWidth: 680, halfHeight: 660};
const GOLF_COURSE = {east: -2420, north: -720, halfWidth: 760, halfHeight: 480};
const PONDS = [{east: -1150, north: 1450, halfWidth: 220, halfHeight: 200}, {east: -2270, north: -2490, halfWidth: 240, halfHeight: 250}];

const LENGTHS_M = {walk: [1500, 4500], run: [4000, 10_000], bike: [12_000, 28_000]} as const;
const NEW_WAY_CHANCE = 0.08;

type Town = {origin: Position; streets: Streets; dice: Dice};
type Routine = {type: keyof typeof LENGTHS_M; from: Spot; share: number; favourites: number; laps?: number[]};

function streetHabit({origin, streets, dice}: Town, {type, from, share, favourites, laps = []}: Routine): Habit {
  const door = nearestJunction(streets.junctions, from);
  const [shortest, longest] = LENGTHS_M[type];
  const explore = (): Spot[] => planStreetCourse(streets, door, dice.between(shortest, longest), dice);
  const known = [...laps.map((green) => planLap(streets.shores[green]!, door)), ...Array.from({length: favourites}, explore)]
    .map((course, rank) => ({course, share: 1 / (rank + 2)}));
  const nextCourse = (): Spot[] => {
    const course = !known.length || dice.chance(NEW_WAY_CHANCE) ? explore() : dice.pickByShare(known).course;
    return dice.chance(0.3) ? course.toReversed() : course;
  };
  return {type, origin, share, nextCourse};
}

export function planHomeHabits(dice: Dice): Habit[] {
  const greens = [BIG_LAKE, SMALL_LAKE, GOLF_COURSE, ...PONDS];
  const streets = buildStreets({southWest: {east: -3900, north: -4200}, northEast: {east: 7500, north: 7500}, greens, tilt: 0}, dice);
  const town = {origin: HOME_ORIGIN, streets, dice};
  const home = {east: 560, north: -1750};
  const work = {east: 2900, north: -3100};
  const routines: Routine[] = [
    {type: 'walk', from: home, share: 36, favourites: 9},
    {type: 'run', from: home, share: 26, favourites: 6, laps: [0, 1]},
    {type: 'bike', from: home, share: 11, favourites: 6},
    {type: 'walk', from: work, share: 6, favourites: 3},
    {type: 'run', from: work, share: 2, favourites: 1, laps: [1]},
    {type: 'run', from: {east: -2000, north: -2350}, share: 4, favourites: 2},
    {type: 'walk', from: {east: 2000, north: -300}, share: 3, favourites: 0, laps: [1]},
    {type: 'walk', from: {east: -1500, north: 1800}, share: 3, favourites: 2, laps: [3]},
  ];
  return [
    ...routines.map((routine) => streetHabit(town, routine)),
    {type: 'golf', origin: HOME_ORIGIN, share: 2.5, nextCourse: () => planGolfRound(GOLF_COURSE, dice)},
    {type: 'kayak', origin: HOME_ORIGIN, share: 1.5, nextCourse: () => planPaddle(BIG_LAKE, dice)},
    {type: 'walk', origin: HOME_ORIGIN, share: 3, nextCourse: () => {
      const from = {east: dice.between(-3400, 4500), north: dice.between(-3800, 3800)};
      return streetHabit(town, {type: 'walk', from, share: 1, favourites: 0}).nextCourse();
    }},
  ];
}

/** Walks and runs from a hotel in a town that the member does not know. */
export function planTripHabits(origin: Position, dice: Dice): Habit[] {
  const park = {east: 900, north: 500, halfWidth: dice.between(300, 600), halfHeight: dice.between(300, 600)};
  const plan = {southWest: {east: -3000, north: -3000}, northEast: {east: 3000, north: 3000}, greens: [park], tilt: dice.between(0, 1.5)};
  const town = {origin, streets: buildStreets(plan, dice), dice};
  const hotel = {east: 0, north: 0};
  return [
    streetHabit(town, {type: 'walk', from: hotel, share: 2, favourites: 0}),
    streetHabit(town, {type: 'run', from: hotel, share: 1, favourites: 2, laps: [0]}),
  ];
}
