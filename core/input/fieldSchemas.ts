import {z} from 'zod';

export const idSchema = z.uuid('Must be a UUID').toLowerCase();

export const instantSchema = z.iso.datetime({offset: true, error: 'Must be an ISO 8601 date and time'});

const count = (limit: number): string => limit.toLocaleString('en-US');

/** Typed text, without stray spaces and with accents in one form. */
export const textSchema = (noun: string, maxLength: number): z.ZodString => z.string(`${noun} must be text`)
  .trim()
  .normalize()
  .max(maxLength, `${noun} can have at most ${count(maxLength)} characters`)
  // PostgreSQL cannot store either.
  .refine((text) => !/\0|\p{Surrogate}/u.test(text), `${noun} has a character that cannot be stored`);

export const requiredTextSchema = (noun: string, maxLength: number): z.ZodString =>
  textSchema(noun, maxLength).min(1, `${noun} cannot be empty`);

export const listSchema = <Item extends z.ZodType>(item: Item, nouns: string, limit: number): z.ZodArray<Item> =>
  z.array(item).max(limit, `At most ${count(limit)} ${nouns} are allowed`);
