import fc from 'fast-check';
import {expect, test} from 'vitest';
import {DECK_BY_SUIT} from './cards';
import {possibleStreets, streetFor, withCard, withoutCard} from './dealCards';
import {pokerHandSchema} from './pokerHandSchema';

const EMPTY = {hole: [], board: []};

test('cards fill the hole, then the board, and a freed hole place is filled first', () => {
  const deal = ['As', 'Ks', 'As', 'Qs'].reduce(withCard, EMPTY);
  expect(deal).toEqual({hole: ['As', 'Ks'], board: ['Qs']});
  expect(withCard(withoutCard(deal, 'As'), '2d')).toEqual({hole: ['Ks', '2d'], board: ['Qs']});
});

test.each([[0, 'preflop'], [1, 'flop'], [3, 'flop'], [4, 'turn'], [5, 'river']])('a board of %d has reached at least the %s', (size, street) => {
  expect(possibleStreets(DECK_BY_SUIT[0].slice(0, size))[0]).toBe(street);
});

test('no run of picks and removals makes a hand that the API would refuse', () => {
  const moves = fc.array(fc.tuple(fc.constantFrom(withCard, withCard, withoutCard), fc.constantFrom(...DECK_BY_SUIT[0])), {size: 'medium'});
  fc.assert(fc.property(moves, (steps) => {
    const deal = ['2h', '3h'].reduce(withCard, steps.reduce((held, [move, card]) => move(held, card), EMPTY));
    return possibleStreets(deal.board).every((streets) => pokerHandSchema.safeParse({...deal, streets, outcome: 'win'}).success);
  }), {seed: 4});
});

test.each([[['As', 'As'], []], [['As', 'Ks'], ['As']], [['As', 'Ks'], ['Qs', 'Qs']]])('the schema refuses %j with the board %j', (hole, board) => {
  const {error} = pokerHandSchema.safeParse({hole, board, streets: 'river', outcome: 'win'});
  expect(error.issues).toMatchObject([{message: 'A card cannot be chosen twice'}]);
});

test.each([
  [3, 'flop', 4, 'turn'],
  [4, 'turn', 3, 'flop'],
  [0, 'river', 3, 'river'],
  [3, 'turn', 5, 'river'],
])('a board of %d at the %s that becomes %d cards is at the %s', (size, streets, newSize, street) => {
  expect(streetFor(DECK_BY_SUIT[0].slice(0, newSize), {board: DECK_BY_SUIT[0].slice(0, size), streets})).toBe(street);
});
