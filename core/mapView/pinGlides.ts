import {PIN_PX, type PinIndex} from '../clustering/pinTypes';
import {toScreen, type Viewport} from '../geo/mercator';
import type {Position} from '../geo/position';

/** After a jump of several zoom levels a parent can be screens away, and a glide from there would be a streak. */
const LONGEST_GLIDE_PX = 6 * PIN_PX;

/** The other pin that holds `pin` at `zoom`: where it glides from when it splits off, and to when it merges. */
export function parentToGlideWith(index: PinIndex, pin: Position & {id: string}, zoom: number, view: Viewport): Position | undefined {
  const parent = index.pinHolding(pin, zoom);
  if (!parent || parent.id === pin.id) return undefined;
  const [from, to] = [toScreen(pin, view), toScreen(parent, view)];
  return Math.hypot(from.x - to.x, from.y - to.y) <= LONGEST_GLIDE_PX ? parent : undefined;
}
