import {pinsUnderFan} from '../clustering/pinsUnderFan';
import type {FannedStart, Pin, PinIndex} from '../clustering/pinTypes';
import {toScreen, type Viewport} from '../geo/mercator';
import {type Chosen, isSameZoom} from './choice';

type DrawnPins = {pins: readonly Pin[]; fan: readonly FannedStart[]};

const NO_FAN: readonly FannedStart[] = [];

/** A fan is laid out for one zoom and would overlap itself at a lower one, so it opens when the camera gets there. */
export const fanAt = (chosen: Chosen | null, zoom: number): readonly FannedStart[] =>
  chosen?.fan.length && isSameZoom(chosen.zoom, zoom) ? chosen.fan : NO_FAN;

export function drawnPins(index: PinIndex, view: Viewport, chosen: Chosen | null): DrawnPins {
  const pins = index.pinsIn(view);
  const fan = fanAt(chosen, view.zoom);
  if (fan.length === 0) return {pins, fan};
  const hidden = new Set(pinsUnderFan(pins, fan, view));
  return {pins: pins.filter((pin) => !hidden.has(pin)), fan};
}

/** The entries whose pins are on screen. */
export function idsInView(index: PinIndex, view: Viewport): Set<string> {
  const isOnScreen = (pin: Pin): boolean => {
    const {x, y} = toScreen(pin, view);
    return x >= 0 && x <= view.width && y >= 0 && y <= view.height;
  };
  return new Set(index.pinsIn(view).filter(isOnScreen).flatMap((pin) => index.membersOf(pin)).map(({id}) => id));
}
