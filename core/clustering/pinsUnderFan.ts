import {toScreen, type Viewport} from '../geo/mercator';
import {isInTheWay} from './fanGeometry';
import type {FannedStart, Pin} from './pinTypes';

/** The pins to hide while a fan is open: those that it opened, and others under its pins or lines. */
export function pinsUnderFan(pins: readonly Pin[], fan: readonly FannedStart[], view: Viewport): Pin[] {
  const leaders = fan.map((fanned) => ({origin: toScreen(fanned.origin, view), tip: toScreen(fanned, view)}));
  return pins.filter((pin) => {
    const point = toScreen(pin, view);
    return leaders.some((leader) => isInTheWay(point, leader));
  });
}
