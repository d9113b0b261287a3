import fc from 'fast-check';
import {expect, test} from 'vitest';
import {bestHand} from './bestHand';
import {DECK_BY_SUIT} from './cards';

const DECK = DECK_BY_SUIT.flat();
const KNOWN_COUNTS = {
  'High card': 1_302_540,
  'Pair': 1_098_240,
  'Two pair': 123_552,
  'Three of a kind': 54_912,
  'Straight': 10_200,
  'Flush': 5_108,
  'Full house': 3_744,
  'Four of a kind': 624,
  'Straight flush': 36,
  'Royal flush': 4,
};

function forEachFive(cards, visit, hand = [], from = 0) {
  if (hand.length === 5) return visit(hand);
  for (let next = from; next < cards.length; next++) {
    hand.push(cards[next]);
    forEachFive(cards, visit, hand, next + 1);
    hand.pop();
  }
}

test.each([
  ['As Ks', 'High card'],
  ['As Ad', 'Pair'],
  ['As Ad Kh Kc', 'Two pair'],
  ['As Ks Qs Js', 'High card'],
  ['As Ks Qs Js Ts', 'Royal flush'],
  ['Ah 2c 3d 4s 5h', 'Straight'],
  ['Ah 2h 3h 4h 5h', 'Straight flush'],
  ['Qh Kc Ad 2s 3h', 'High card'],
  ['9s Ts Js Qs Ks Ah', 'Straight flush'],
  ['5h 6h 7h 8h 9c Kh', 'Flush'],
  ['2s 2h 2d 9s 9h 9d Kc', 'Full house'],
  ['2s 2h 5d 5s 9h 9d Kc', 'Two pair'],
])('%s is %s', (cards, name) => {
  expect(bestHand(cards.split(' '))).toBe(name);
});

test.each([
  ['As', /2 to 7 cards/],
  ['As Ks Qs Js Ts 9s 8s 7s', /2 to 7 cards/],
  ['As As', /twice/],
  ['As 10d', /not a card/],
  ['As Kx', /not a card/],
])('%s is refused', (cards, message) => {
  expect(() => bestHand(cards.split(' '))).toThrow(message);
});

test('all 2,598,960 five-card hands give the known counts', () => {
  const counts = new Map();
  forEachFive(DECK, (hand) => {
    const name = bestHand(hand);
    counts.set(name, (counts.get(name) ?? 0) + 1);
  });
  expect(Object.fromEntries(counts)).toEqual(KNOWN_COUNTS);
});

test('seven cards make the best of their 21 five-card hands', () => {
  const strength = (hand) => Object.keys(KNOWN_COUNTS).indexOf(bestHand(hand));
  // The short decks make the rare hands common.
  const decks = [DECK, DECK.filter((card) => /[9TJQKA]/.test(card)), DECK.filter((card) => /[A2-7][sh]/.test(card))];
  const hands = fc.oneof(...decks.map((deck) => fc.shuffledSubarray(deck, {minLength: 7, maxLength: 7})));
  fc.assert(fc.property(hands, (seven) => {
    const strengths = [];
    forEachFive(seven, (five) => strengths.push(strength(five)));
    return strengths.length === 21 && strength(seven) === Math.max(...strengths);
  }), {seed: 4, numRuns: 10_000});
});
