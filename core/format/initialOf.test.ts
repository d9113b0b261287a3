import {expect, test} from 'vitest';
import {initialOf} from './initialOf';

test.each([
  ['member', 'M'],
  ['e\u0301lan', 'E\u0301'],
  ['🏃‍♀️ runner', 'R'],
  ['<b>Bold</b>', 'B'],
  ['عداء', 'ع'],
  ['𠮷田', '𠮷'],
  ['ßeta', 'ß'],
  ['🇦🇺🐕', undefined],
])('the initial of %s is %s', (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});
