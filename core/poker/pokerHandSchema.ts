import {z} from 'zod';

export const STREETS = ['preflop', 'flop', 'turn', 'river'] as const;
export const OUTCOMES = ['win', 'loss', 'split'] as const;

const AMOUNT_RANGE = 'The amount must be from 0 to 1,000,000,000';

const cardSchema = z.string().regex(/^[2-9TJQKA][shdc]$/, 'A card is a rank and a suit, such as As or Td');

export const earliestStreet = (boardSize: number): typeof STREETS[number] =>
  boardSize === 0 ? 'preflop' : boardSize <= 3 ? 'flop' : boardSize === 4 ? 'turn' : 'river';

export const pokerHandSchema = z.object({
  hole: z.array(cardSchema).length(2, 'Pick two hole cards'),
  board: z.array(cardSchema).max(5, 'The board has at most five cards'),
  streets: z.enum(STREETS),
  outcome: z.enum(OUTCOMES, 'Choose win, loss or split'),
  amount: z.number(AMOUNT_RANGE).min(0, AMOUNT_RANGE).max(1e9, AMOUNT_RANGE).optional(),
})
  .refine(({hole, board}) => new Set([...hole, ...board]).size === hole.length + board.length, {
    path: ['board'],
    error: 'A card cannot be chosen twice',
  })
  .refine(({board, streets}) => STREETS.indexOf(streets) >= STREETS.indexOf(earliestStreet(board.length)), {
    path: ['streets'],
    error: 'The street cannot be earlier than the board implies',
  });
