import type {Area} from '../geo/fitView';

export const overlaps = (a: Area, b: Area): boolean => a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;

export const spanOf = (box: Area): number => Math.max(box.right - box.left, box.bottom - box.top);

export function boxAround(points: readonly {x: number; y: number}[]): Area {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const {x, y} = points[index]!;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return {left, top, right, bottom};
}

/** A box on the unit world, and its copies a world to each side where it reaches over the date line. */
export function boxesAround(x: number, y: number, halfWidth: number, halfHeight: number): Area[] {
  const middle = x - Math.floor(x);
  return [middle, middle - 1, middle + 1]
    .map((copy) => ({left: copy - halfWidth, top: y - halfHeight, right: copy + halfWidth, bottom: y + halfHeight}))
    .filter(({left, right}) => right >= 0 && left <= 1);
}
