import fc from 'fast-check';
import {expect, test} from 'vitest';
import {typedNumber} from './typedNumber';

const weight = typedNumber({example: '62.5', unit: /kg$/i});

test.each([
  ['62,5', 62.5], ['62.5', 62.5], [' 62.50 ', 62.5], ['13.75', 13.75], ['13,75', 13.75], ['0', 0], ['-0', 0], ['060', 60],
  ['.5', 0.5], [',5', 0.5], ['60.', 60], ['0,125', 0.125], ['+5', 5], ['-5', -5], ['−5', -5], ['60kg', 60], ['62,5\u00a0KG', 62.5],
  ['６２．５', 62.5], ['٦٢٫٥', 62.5], ['۶۲', 62], ['1 000', 1000], ['1\u202f000,5', 1000.5], ['1’000.5', 1000.5],
  ['1,000.50', 1000.5], ['1.000,50', 1000.5], ['1,000,000', 1e6], ['', undefined], ['  ', undefined],
])('"%s" reads as %s', (typed, value) => {
  expect(weight.parse(typed)).toBe(value);
});

test.each([['1,000', '1000 or 1'], ['1.000', '1000 or 1'], ['12,500 kg', '12500 or 12.5']])('"%s" could mean %s', (typed, readings) => {
  expect(weight.safeParse(typed).error.issues).toMatchObject([{message: expect.stringContaining(`${readings}.`)}]);
});

test.each(['abc', 'kg', '.', '-', '6 2', '1,2,3', '1,000,5', '6e2', '0x10', 'Infinity', '135 lb', '2x20', '62½'])('"%s" is unreadable', (typed) => {
  expect(weight.safeParse(typed).error.issues).toMatchObject([{message: 'Enter a number, such as 62.5'}]);
});

test('a number with up to two decimals reads the same with either separator', () => {
  fc.assert(fc.property(fc.nat(1e9), fc.constantFrom('.', ','), (hundredths, separator) =>
    weight.parse((hundredths / 100).toFixed(2).replace('.', separator)) === hundredths / 100), {seed: 4});
});
