import type {z} from 'zod';
import {withThousands} from '../format/formatDistance';
import type {pokerHandSchema} from './pokerHandSchema';

export const POKER_LABELS = {preflop: 'Preflop', flop: 'Flop', turn: 'Turn', river: 'River', win: 'Win', loss: 'Loss', split: 'Split'};

const PAST_TENSE = {win: 'Won', loss: 'Lost', split: 'Split'};

/** "Won 1,250.50", or "Lost" when no amount was given. */
export function formatResult({outcome, amount}: Pick<z.infer<typeof pokerHandSchema>, 'outcome' | 'amount'>): string {
  if (amount === undefined) return PAST_TENSE[outcome];
  const decimals = String(amount).split('.')[1];
  return `${PAST_TENSE[outcome]} ${withThousands(Math.trunc(amount))}${decimals ? `.${decimals.padEnd(2, '0')}` : ''}`;
}
