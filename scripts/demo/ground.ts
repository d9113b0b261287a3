import {EARTH_RADIUS_M} from '@journal/core/geo/metresBetween';
import type {Position} from '@journal/core/geo/position';

/** Metres east and north of a town's origin. */
export type Spot = {east: number; north: number};

export type Oval = Spot & {halfWidth: number; halfHeight: number};

const METRES_PER_DEGREE = EARTH_RADIUS_M * Math.PI / 180;

export const metresApart = (a: Spot, b: Spot): number => Math.sqrt((a.east - b.east) ** 2 + (a.north - b.north) ** 2);

export const spotFrom = (from: Spot, angle: number, metres: number): Spot =>
  ({east: from.east + metres * Math.cos(angle), north: from.north + metres * Math.sin(angle)});

export const spotBetween = (from: Spot, to: Spot, share: number): Spot =>
  ({east: from.east + (to.east - from.east) * share, north: from.north + (to.north - from.north) * share});

/** `reach` is 0 at the centre and 1 on the rim. */
export const spotInOval = (oval: Oval, angle: number, reach: number): Spot =>
  ({east: oval.east + oval.halfWidth * reach * Math.cos(angle), north: oval.north + oval.halfHeight * reach * Math.sin(angle)});

export const isInOval = (spot: Spot, oval: Oval, marginM: number): boolean =>
  Math.hypot((spot.east - oval.east) / (oval.halfWidth + marginM), (spot.north - oval.north) / (oval.halfHeight + marginM)) < 1;

const toSevenPlaces = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;

export const positionOf = (spot: Spot, origin: Position): Position => ({
  lat: toSevenPlaces(origin.lat + spot.north / METRES_PER_DEGREE),
  lng: toSevenPlaces(origin.lng + spot.east / (METRES_PER_DEGREE * Math.cos(origin.lat * Math.PI / 180))),
});
