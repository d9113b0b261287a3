import {expect, test} from 'vitest';
import {elapsedSec, isTooShort, markAlive, pauseIfDead, pauseSession, resumeSession, startSession} from './session';
import {takeFixes} from './takeFixes';
import {fixAt, fixesNorth} from './testing/fixesNorth';

const HOUR = 3_600_000;
const walk = startSession('id', 'walk', 1000);
const gym = startSession('id', 'gym', 1000);

test('time comes from timestamps and leaves out pauses', () => {
  const paused = pauseSession(walk, 91_000);
  expect(elapsedSec(paused, HOUR)).toBe(90);
  expect(elapsedSec(resumeSession(paused, HOUR), HOUR + 30_000)).toBe(120);
});

test('a clock that is set back takes no time away', () => {
  expect(elapsedSec(markAlive(walk, 91_000), -HOUR)).toBe(90);
});

test('a silent session ends at its last sign of life; the gym may rest longer', () => {
  expect(pauseIfDead(walk, 61_000).state).toBe('running');
  expect(elapsedSec(pauseIfDead(markAlive(walk, 31_000), HOUR), HOUR)).toBe(30);
  expect(pauseIfDead(gym, HOUR).state).toBe('running');
  expect(pauseIfDead(gym, 2 * HOUR).state).toBe('paused');
});

test.each([
  [walk, 59, 500, 0, true],
  [walk, 600, 49.9, 0, true],
  [walk, 60, 50, 0, false],
  [gym, 59, 0, 3, true],
  [gym, 600, 0, 0, true],
  [gym, 60, 0, 1, false],
])('too short: case %#', (session, seconds, distanceM, setCount, isShort) => {
  const measured = {...session, meter: {...session.meter, distanceM}, sets: Array(setCount)};
  expect(isTooShort(measured, 1000 + seconds * 1000)).toBe(isShort);
});

test('a cached fix from before Start is dropped', () => {
  expect(takeFixes(walk, [fixAt(-10, 999), fixAt(0, 1000)]).points).toEqual([{...fixAt(0, 1000), segment: 0}]);
});

test('a batch that arrives after its pause counts up to the pause', () => {
  expect(takeFixes(pauseSession(walk, 26_000), fixesNorth(100, 1000)).session.meter.distanceM).toBeCloseTo(50, 6);
});

test.each([
  ['good', fixAt(20, 11_000)],
  ['weak', fixAt(20, 11_000, 65)],
  ['tooFast', fixAt(500, 11_000)],
])('the signal is %s', (signal, fix) => {
  expect(takeFixes(walk, [...fixesNorth(10, 1000), fix]).signal).toBe(signal);
});
