import {expect, test} from 'vitest';
import {withOwnReaction} from './withOwnReaction';

const counts = {bone: 2, heart: 1, fire: 0, laugh: 0, wow: 0};

test.each([
  ['choosing', null, 'bone', {bone: 3}],
  ['changing', 'heart', 'wow', {heart: 0, wow: 1}],
  ['removing', 'bone', null, {bone: 1}],
  ['a choice that the server already counts', 'bone', 'bone', {}],
] as const)('%s moves only the reader\'s own count', (_, before, after, changed) => {
  expect(withOwnReaction({counts, mine: before}, after)).toEqual({counts: {...counts, ...changed}, mine: after});
});
