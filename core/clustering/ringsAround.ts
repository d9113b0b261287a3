import type {Area} from '../geo/fitView';
import type {ScreenPoint} from '../geo/mercator';
import {centreOf, gapPx, type Leader} from './fanGeometry';
import {PIN_PX} from './pinTypes';

const ROOMY_SPACING_PX = PIN_PX + 8;
const TIGHT_SPACING_PX = PIN_PX + 1;
/** Long enough to show beyond the pin's edge. */
const LEADER_PX = 36;
const TURNS = 6;

const radiusFor = (count: number, spacingPx: number): number => spacingPx / 2 / Math.sin(Math.PI / count);

/** The radius of a ring around `count` starts in one place. */
export const ringRadiusPx = (count: number): number => Math.max(LEADER_PX, radiusFor(count, ROOMY_SPACING_PX));

const lengthPx = (leaders: readonly Leader[]): number => leaders.reduce((sum, {origin, tip}) => sum + gapPx(origin, tip), 0);

/** Swaps tips while that shortens the lines. Two lines that cross are always shortened by a swap, so none is left. */
function untangle(leaders: Leader[]): Leader[] {
  for (let hasSwapped = true; hasSwapped;) {
    hasSwapped = false;
    for (const a of leaders) {
      for (const b of leaders) {
        if (gapPx(a.origin, b.tip) + gapPx(b.origin, a.tip) > gapPx(a.origin, a.tip) + gapPx(b.origin, b.tip) - 1e-6) continue;
        [a.tip, b.tip] = [b.tip, a.tip];
        hasSwapped = true;
      }
    }
  }
  return leaders;
}

/** Ways to draw two or more starts on one even ring inside `area`, shortest lines first. None if the area is too small. */
export function ringsAround(origins: readonly ScreenPoint[], area: Area): Leader[][] {
  const count = origins.length;
  const middle = centreOf(origins);
  const spreadPx = Math.max(...origins.map((origin) => gapPx(origin, middle)));
  const roomPx = Math.min(area.right - area.left, area.bottom - area.top) / 2;
  if (!(roomPx >= radiusFor(count, TIGHT_SPACING_PX))) return [];
  const radius = Math.min(roomPx, Math.max(ringRadiusPx(count), spreadPx + LEADER_PX));
  const x = Math.max(area.left + radius, Math.min(area.right - radius, middle.x));
  const y = Math.max(area.top + radius, Math.min(area.bottom - radius, middle.y));

  // An odd ring has a pin at the top and an even one a pair, so that both are symmetrical and two stand side by side.
  const firstSlot = count % 2 === 0 ? 0.5 : 0;
  const rings = Array.from({length: TURNS}, (_, turn) => untangle(origins.map((origin, slot) => {
    const angle = 2 * Math.PI * (firstSlot + slot + turn / TURNS) / count;
    return {origin, tip: {x: x + radius * Math.sin(angle), y: y - radius * Math.cos(angle)}};
  })));
  return rings.sort((a, b) => Math.round(lengthPx(a)) - Math.round(lengthPx(b)));
}
