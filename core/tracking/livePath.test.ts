import {expect, test} from 'vitest';
import {extendPath} from './livePath';
import {fixesNorth} from './testing/fixesNorth';

const pointsOf = (count, segment = 0) => fixesNorth((count - 1) * 10, segment * 1e9).map((fix) => ({...fix, segment}));
const stepsOf = (pieces) => pieces.flatMap((piece) => piece.slice(1).map((point, index) => [piece[index].t, point.t]));

test('the pieces draw every step once, and none across a pause', () => {
  const segments = [pointsOf(700), pointsOf(1, 1), pointsOf(90, 2)];
  expect(stepsOf(extendPath([], segments.flat()))).toEqual(stepsOf(segments));
});

test('a long path has few pieces, and a fix redraws few points', () => {
  let path = [];
  let redrawn = 0;
  for (const point of pointsOf(36_000)) {
    const next = extendPath(path, [point]);
    for (const piece of next) if (!path.includes(piece)) redrawn += piece.length;
    path = next;
  }
  expect(path.length).toBeLessThanOrEqual(12);
  expect(redrawn / 36_000).toBeLessThan(25);
});
