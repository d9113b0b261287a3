import type {LineFinder, LineOrder} from '../types/LineFinder';
import {linesFor} from './linesFor';

/** Any slice may run over by the joining of one tile. The first shares its frame with the pins. */
const FIRST_SLICE_MS = 1;
const SLICE_MS = 3;
/** A new map's lines matter more than a smooth frame, and each frame in between delays them. */
const OPENING_SLICE_MS = 200;

/** Works on the app's own thread, between frames. */
export function findInSlices(): LineFinder {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let sliceMs = OPENING_SLICE_MS;

  const work = (order: LineOrder, ms: number): void => {
    const stopAt = Date.now() + ms;
    const found = linesFor(order, () => Date.now() >= stopAt);
    if (!found) return void (timer = setTimeout(() => work(order, sliceMs), 0));
    sliceMs = SLICE_MS;
    order.onFound(found);
  };

  return {
    find(order) {
      clearTimeout(timer);
      if (order.view) work(order, FIRST_SLICE_MS);
    },
    stop: () => clearTimeout(timer),
  };
}
