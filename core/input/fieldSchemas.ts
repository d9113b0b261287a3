import {z} from 'zod';

export const idSchema = z.uuid('Must be a UUID').toLowerCase();

export const instantSchema = z.iso.datetime({offset: true, error: 'Must be an ISO 8601 date and time'});

const count = (limit: number): string => limit.toLocaleString('en-US');

/** Normalizing joins at most this many characters into one. */
export const MOST_JOINED = 4;

/** Accents in one form. Text that cannot come out short enough is refused first: a long run of accents takes minutes to normalize. */
export function normalized(text: z.ZodString, noun: string, maxLength: number): z.ZodString {
  const error = `${noun} can have at most ${count(maxLength)} characters`;
  return text.max(MOST_JOINED * maxLength, {error, abort: true}).normalize().max(maxLength, error);
}

/** Typed text, without stray spaces. */
export const textSchema = (noun: string, maxLength: number): z.ZodString => normalized(z.string(`${noun} must be text`).trim(), noun, maxLength)
  // PostgreSQL cannot store either.
  .refine((text) => !/\0|\p{Surrogate}/u.test(text), `${noun} has a character that cannot be stored`);

export const requiredTextSchema = (noun: string, maxLength: number): z.ZodString =>
  textSchema(noun, maxLength).min(1, `${noun} cannot be empty`);

export const listSchema = <Item extends z.ZodType>(item: Item, nouns: string, limit: number): z.ZodArray<Item> =>
  z.array(item).max(limit, `At most ${count(limit)} ${nouns} are allowed`);
