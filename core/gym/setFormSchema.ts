import {z} from 'zod';
import {typedNumber} from '../input/typedNumber';
import {gymSetSchema} from './gymSchemas';

export const QUICK_REPS = [5, 10, 20, 30, 50] as const;

/** A set's two fields as typed. No weight means bodyweight. */
export const setFormSchema = z.object({
  weightKg: typedNumber({example: '62.5', unit: /kgs?$/i}).transform((kg) => kg ?? 0).pipe(gymSetSchema.shape.weightKg),
  reps: typedNumber({example: '10', unit: /reps?$/i}).pipe(gymSetSchema.shape.reps),
});
