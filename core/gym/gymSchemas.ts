import {z} from 'zod';
import {instantSchema, requiredTextSchema} from '../input/fieldSchemas';
import {LIMITS} from '../limits';

export const MUSCLE_GROUPS = ['Chest', 'Back', 'Shoulders', 'Arms', 'Legs', 'Core', 'Other'] as const;

const WEIGHT_RANGE = 'Weight must be from 0 to 500 kg';
const REPS_RANGE = 'Reps must be a whole number from 1 to 999';

const exerciseNameSchema = requiredTextSchema('An exercise name', LIMITS.nameLength);
const muscleGroupSchema = z.enum(MUSCLE_GROUPS);

/** A set names its exercise, so two devices that add one offline agree on it. */
export const gymSetSchema = z.object({
  exercise: exerciseNameSchema,
  muscleGroup: muscleGroupSchema.default('Other'),
  weightKg: z.number(WEIGHT_RANGE).min(0, WEIGHT_RANGE).max(500, WEIGHT_RANGE),
  reps: z.int(REPS_RANGE).min(1, REPS_RANGE).max(999, REPS_RANGE),
});

export const exerciseSchema = z.object({name: exerciseNameSchema, muscleGroup: muscleGroupSchema, lastUsedAt: instantSchema});

export type GymSet = z.infer<typeof gymSetSchema>;
export type Exercise = z.infer<typeof exerciseSchema>;

/** Names with the same key are one exercise. Upper case first folds "ß" and "ss" together. */
export const exerciseKey = (name: string): string => name.normalize().trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase();
