import {metresBetween} from './metresBetween';
import type {Position} from './position';

/** The plain length of a path, added to `startM`: every point counts, and nothing between segments does. */
export function pathLength(segments: Position[][], startM: number = 0): number {
  let metres = startM;
  for (const points of segments) {
    for (let index = 1; index < points.length; index++) metres += metresBetween(points[index - 1]!, points[index]!);
  }
  return metres;
}
