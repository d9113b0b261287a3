import {expect, test} from 'vitest';
import {foldText} from './foldText';

test.each([
  [' Łódź ', 'lodz'],
  ['SÃO\u00a0 PAULO', 'sao paulo'],
  ['Mu\u0308nchen', 'munchen'],
  ['İSTANBUL', 'istanbul'],
  ['Diyarbakır', 'diyarbakir'],
  ['Gießen', 'giessen'],
  ['Tromsø', 'tromso'],
  ['Đà Nẵng', 'da nang'],
  ['ＴＯＫＹＯ', 'tokyo'],
  ['\ufeffPa\u200bris\u200e\r\n', 'paris'],
  ['ΒΌΛΟΣ', 'βολοσ'],
  ['Москва', 'москва'],
  ['東京 🐕', '東京 🐕'],
])('%j folds to %j', (typed, folded) => {
  expect(foldText(typed)).toBe(folded);
});
