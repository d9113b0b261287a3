import {expect, test} from 'vitest';
import {formatResult} from './pokerText';

test.each([
  ['win', 1250.5, 'Won 1,250.50'],
  ['loss', undefined, 'Lost'],
  ['loss', 0, 'Lost 0'],
  ['split', 0.125, 'Split 0.125'],
])('a %s of %s reads "%s"', (outcome, amount, text) => {
  expect(formatResult({outcome, amount})).toBe(text);
});
