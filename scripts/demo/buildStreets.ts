import type {Dice} from '@journal/core/testing/Dice';
import {isInOval, metresApart, type Oval, type Spot, spotInOval} from './ground';

export type TownPlan = {
  southWest: Spot;
  northEast: Spot;
  /** Lakes and parks: no street crosses one, and a path runs round it. */
  greens: Oval[];
  /** How far the street grid is turned from north, in radians. */
  tilt: number;
};

/** A way's effort is what a metre of it feels like: people prefer shore paths and certain streets. */
export type Junction = Spot & {ways: {to: Junction; effort: number}[]};

export type Streets = {junctions: Junction[]; shores: Junction[][]};

export const SHORE_EFFORT = 0.6;
const SHORE_STEP_M = 45;

function connect(a: Junction, b: Junction, effort: number): void {
  a.ways.push({to: b, effort});
  b.ways.push({to: a, effort});
}

export const nearestJunction = (junctions: readonly Junction[], spot: Spot): Junction =>
  junctions.reduce((best, junction) => metresApart(junction, spot) < metresApart(best, spot) ? junction : best);

function layStreetsAcross(from: number, to: number, blockM: number, dice: Dice): {at: number; effort: number; isMain: boolean}[] {
  const streets = [];
  for (let at = from; at < to; at += blockM * dice.between(0.7, 1.3)) {
    const isMain = dice.chance(0.22);
    streets.push({at, isMain, effort: isMain ? dice.between(0.75, 0.9) : dice.between(1, 1.5)});
  }
  return streets;
}

/** Streets are straight in the old centre and sweep more and more in the suburbs. */
function bend(east: number, north: number, tilt: number): Spot {
  const sweep = Math.min(1, Math.max(0, Math.hypot(east - 400, north + 1800) - 900) / 2500);
  const x = east + sweep * (260 * Math.sin(north / 1100) + 70 * Math.sin(north / 370 + east / 900));
  const y = north + sweep * (260 * Math.sin(east / 1300 + 2) + 70 * Math.sin(east / 410 - north / 800));
  return {east: x * Math.cos(tilt) - y * Math.sin(tilt), north: x * Math.sin(tilt) + y * Math.cos(tilt)};
}

function layGrid(plan: TownPlan, dice: Dice): Junction[] {
  const columns = layStreetsAcross(plan.southWest.east, plan.northEast.east, 150, dice);
  const rows = layStreetsAcross(plan.southWest.north, plan.northEast.north, 200, dice);
  const grid = rows.map((row) => columns.map((column): Junction | undefined => {
    const spot = bend(column.at, row.at, plan.tilt);
    return plan.greens.some((green) => isInOval(spot, green, 70)) ? undefined : {...spot, ways: []};
  }));
  rows.forEach((row, y) => columns.forEach((column, x) => {
    const here = grid[y]![x];
    for (const [next, street] of [[grid[y]![x + 1], row], [grid[y + 1]?.[x], column]] as const) {
      if (here && next && (street.isMain || dice.chance(0.88))) connect(here, next, street.effort);
    }
  }));
  return grid.flat().filter((junction) => junction !== undefined);
}

function layShore(green: Oval, grid: Junction[], dice: Dice): Junction[] {
  const count = Math.round(Math.PI * (green.halfWidth + green.halfHeight) / SHORE_STEP_M);
  const phase = dice.between(0, 2 * Math.PI);
  const shore = Array.from({length: count}, (_, index): Junction => {
    const angle = 2 * Math.PI * index / count;
    const wobble = 0.022 * Math.sin(3 * angle + phase) + 0.018 * Math.sin(5 * angle + 2 * phase) + 0.008 * Math.sin(13 * angle);
    return {...spotInOval(green, angle, 1 + wobble), ways: []};
  });
  shore.forEach((junction, index) => {
    connect(junction, shore[(index + 1) % count]!, SHORE_EFFORT);
    if (index % 9 === 0) connect(junction, nearestJunction(grid, junction), 1);
  });
  return shore;
}

/** A made-up street network in which every junction can be reached. */
export function buildStreets(plan: TownPlan, dice: Dice): Streets {
  const grid = layGrid(plan, dice);
  const shores = plan.greens.map((green) => layShore(green, grid, dice));
  const reached = new Set(shores[0]);
  for (const junction of reached) junction.ways.forEach(({to}) => reached.add(to));
  return {junctions: [...reached], shores};
}
