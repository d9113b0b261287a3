/** A card is a rank and a suit: "As", "Td". */
export const RANKS = '23456789TJQKA';
export const SUITS = 'shdc';

const RANK_NAMES = ['Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten', 'Jack', 'Queen', 'King', 'Ace'];
const SUIT_NAMES = ['spades', 'hearts', 'diamonds', 'clubs'];

/** The deck in four suits, each from the ace down. */
export const DECK_BY_SUIT: string[][] = [...SUITS].map((suit) => [...RANKS].reverse().map((rank) => rank + suit));

export const suitName = (card: string): string => SUIT_NAMES[SUITS.indexOf(card.charAt(1))] ?? '';

/** As printed in a card's corner. */
export const rankSign = (card: string): string => card.charAt(0).replace('T', '10');

export const cardName = (card: string): string => `${RANK_NAMES[RANKS.indexOf(card.charAt(0))]} of ${suitName(card)}`;
