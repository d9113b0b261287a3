import {STREETS, earliestStreet} from './pokerHandSchema';

export const HOLE_SIZE = 2;
export const BOARD_SIZE = 5;

export type Street = typeof STREETS[number];
export type Deal = {hole: string[]; board: string[]};

export const canDeal = ({hole, board}: Deal, card: string): boolean =>
  hole.length + board.length < HOLE_SIZE + BOARD_SIZE && !hole.includes(card) && !board.includes(card);

/** A card goes to the first free place: the hole, then the board. */
export function withCard({hole, board}: Deal, card: string): Deal {
  if (!canDeal({hole, board}, card)) return {hole, board};
  return hole.length < HOLE_SIZE ? {hole: [...hole, card], board} : {hole, board: [...board, card]};
}

export const withoutCard = ({hole, board}: Deal, card: string): Deal =>
  ({hole: hole.filter((each) => each !== card), board: board.filter((each) => each !== card)});

/** The streets that a hand with this board can have reached. */
export const possibleStreets = (board: string[]): Street[] => STREETS.slice(STREETS.indexOf(earliestStreet(board.length)));

/** The street follows the board, unless the member chose a later one that is still possible. */
export function streetFor(board: string[], before: {board: string[]; streets: Street}): Street {
  const wasChosen = before.streets !== earliestStreet(before.board.length);
  return wasChosen && possibleStreets(board).includes(before.streets) ? before.streets : earliestStreet(board.length);
}
