import {fieldErrorsOf} from '@journal/core/input/fieldErrors';
import type {z} from 'zod';
import {RequestFailure} from './RequestFailure';

/** Checks input with the server's own schema, and fails as the server would. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: z.input<Schema>): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw RequestFailure.ofFields(fieldErrorsOf(result.error));
  return result.data;
}

/** A field that is undefined is left as it is, as it would be after a trip through JSON. */
export const parseEdit = <Schema extends z.ZodObject>(schema: Schema, edit: z.input<Schema>): z.output<Schema> =>
  Object.fromEntries(Object.entries(parseInput(schema, edit)).filter(([, value]) => value !== undefined)) as z.output<Schema>;
