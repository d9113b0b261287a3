import {RANKS, SUITS} from './cards';

export type HandName =
  | 'High card' | 'Pair' | 'Two pair' | 'Three of a kind' | 'Straight'
  | 'Flush' | 'Full house' | 'Four of a kind' | 'Straight flush' | 'Royal flush';

// A set of ranks is a number with one bit for each, from the two (lowest) to the ace.
const TEN_TO_ACE = 0b1_1111_0000_0000;

function sizeOf(ranks: number): number {
  let size = 0;
  for (let rest = ranks; rest; rest &= rest - 1) size++;
  return size;
}

function hasStraight(ranks: number): boolean {
  const withLowAce = ranks << 1 | ranks >> 12;
  return (withLowAce & withLowAce >> 1 & withLowAce >> 2 & withLowAce >> 3 & withLowAce >> 4) !== 0;
}

function ranksBySuit(cards: readonly string[]): [number, number, number, number] {
  if (cards.length < 2 || cards.length > 7) throw new RangeError(`A hand has 2 to 7 cards, not ${cards.length}`);
  const suits: [number, number, number, number] = [0, 0, 0, 0];
  for (const card of cards) {
    const rank = RANKS.indexOf(card.charAt(0));
    const suit = SUITS.indexOf(card.charAt(1));
    const held = suits[suit];
    if (card.length !== 2 || rank < 0 || held === undefined) throw new RangeError(`"${card}" is not a card such as As or Td`);
    if (held >> rank & 1) throw new RangeError(`${card} is in the hand twice`);
    suits[suit] = held | 1 << rank;
  }
  return suits;
}

/** The best hand that any five of 2 to 7 cards make. */
export function bestHand(cards: readonly string[]): HandName {
  const suits = ranksBySuit(cards);
  const [a, b, c, d] = suits;
  const flush = suits.find((ranks) => sizeOf(ranks) >= 5) ?? 0;
  const threeOrMore = a & b & (c | d) | c & d & (a | b);
  const ranksPaired = sizeOf(a & b | c & d | (a | b) & (c | d));

  if ((flush & TEN_TO_ACE) === TEN_TO_ACE) return 'Royal flush';
  if (hasStraight(flush)) return 'Straight flush';
  if (a & b & c & d) return 'Four of a kind';
  if (threeOrMore && ranksPaired >= 2) return 'Full house';
  if (flush) return 'Flush';
  if (hasStraight(a | b | c | d)) return 'Straight';
  if (threeOrMore) return 'Three of a kind';
  if (ranksPaired >= 2) return 'Two pair';
  return ranksPaired ? 'Pair' : 'High card';
}
