import type {ScreenPoint} from '../geo/mercator';
import {PIN_PX} from './pinTypes';

/** A leader line from a start's true place to its fanned pin. */
export type Leader = {origin: ScreenPoint; tip: ScreenPoint};

export const gapPx = (a: ScreenPoint, b: ScreenPoint): number => Math.hypot(a.x - b.x, a.y - b.y);

export const centreOf = (points: readonly ScreenPoint[]): ScreenPoint => ({
  x: points.reduce((sum, {x}) => sum + x, 0) / points.length,
  y: points.reduce((sum, {y}) => sum + y, 0) / points.length,
});

function gapToLeaderPx(point: ScreenPoint, {origin, tip}: Leader): number {
  const [dx, dy] = [tip.x - origin.x, tip.y - origin.y];
  const along = Math.max(0, Math.min(1, ((point.x - origin.x) * dx + (point.y - origin.y) * dy) / (dx * dx + dy * dy) || 0));
  return gapPx(point, {x: origin.x + along * dx, y: origin.y + along * dy});
}

/** Whether a pin at `point` would touch a fanned pin or lie on its leader line. */
export const isInTheWay = (point: ScreenPoint, leader: Leader): boolean =>
  gapPx(point, leader.tip) < PIN_PX + 1 || gapToLeaderPx(point, leader) < PIN_PX / 2;

export function leadersCross(a: Leader, b: Leader): boolean {
  const side = ({origin, tip}: Leader, {x, y}: ScreenPoint): number => (tip.x - origin.x) * (y - origin.y) - (tip.y - origin.y) * (x - origin.x);
  return side(a, b.origin) * side(a, b.tip) < 0 && side(b, a.origin) * side(b, a.tip) < 0;
}
