import {z} from 'zod';
import {requiredTextSchema} from '../input/fieldSchemas';
import {LIMITS} from '../limits';

export const GUARD_SIZES = [0, 0.5, 1, 2, 3, 4, 5, 6, 7, 8] as const;

export const shaveSchema = z.object({
  guard: z.literal(GUARD_SIZES, 'The guard must be 0, 0.5 or a whole number from 1 to 8'),
  area: requiredTextSchema('The area', LIMITS.nameLength),
});
