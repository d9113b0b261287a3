import {pinsUnderFan} from '../clustering/pinsUnderFan';
import type {FannedStart, Pin, PinIndex} from '../clustering/pinTypes';
import {toScreen, type Viewport} from '../geo/mercator';
import {type Chosen, isSameZoom} from './choice';

export type DrawnPins = {pins: readonly Pin[]; fan: readonly FannedStart[]};

const NO_FAN: readonly FannedStart[] = [];

/** A fan is laid out for one zoom and would overlap itself at a lower one, so it opens when the camera gets there. */
export function drawnPins(index: PinIndex, view: Viewport, chosen: Chosen | null): DrawnPins {
  const pins = index.pinsIn(view);
  if (!chosen?.fan.length || !isSameZoom(chosen.zoom, view.zoom)) return {pins, fan: NO_FAN};
  const hidden = new Set(pinsUnderFan(pins, chosen.fan, view));
  return {pins: pins.filter((pin) => !hidden.has(pin)), fan: chosen.fan};
}

/** For two views of one index. */
export const looksTheSame = (a: DrawnPins, b: DrawnPins): boolean => a.fan === b.fan
  && a.pins.length === b.pins.length
  && a.pins.every((pin, i) => pin.id === b.pins[i]!.id && pin.count === b.pins[i]!.count);

/** The entries whose pins are on screen. */
export function idsInView(index: PinIndex, view: Viewport): Set<string> {
  const isOnScreen = (pin: Pin): boolean => {
    const {x, y} = toScreen(pin, view);
    return x >= 0 && x <= view.width && y >= 0 && y <= view.height;
  };
  return new Set(index.pinsIn(view).filter(isOnScreen).flatMap((pin) => index.membersOf(pin)).map(({id}) => id));
}
