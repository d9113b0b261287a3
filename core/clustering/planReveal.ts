import {fitView, type Insets, type MapSize} from '../geo/fitView';
import type {Pin, PinIndex, Start, TapPlan} from './pinTypes';
import {MAX_TAP_ZOOM, planTap} from './planTap';

const STREET_ZOOM = 16;

/**
 * What "Show on map" does: go just close enough for the start to be a pin of its own, or else open its pile as a tap would.
 * `pin` is the start's own pin or that pile. Undefined if the start is not in the index.
 */
export function planReveal(index: PinIndex, start: Start, size: MapSize, insets: Insets = {}): TapPlan & {pin: Pin} | undefined {
  let zoom = STREET_ZOOM;
  while (zoom < MAX_TAP_ZOOM && index.pinHolding(start, zoom)?.count !== 1) zoom += 0.5;
  const pin = index.pinHolding(start, zoom);
  return pin && {...planTap(index, pin, fitView([start], size, {insets, maxZoom: zoom}), insets), pin};
}
