import {z} from 'zod';
import {pastInstantSchema} from '../input/pastInstantSchema';
import {typedNumber} from '../input/typedNumber';
import {pokerHandSchema} from '../poker/pokerHandSchema';
import {GUARD_SIZES, shaveSchema} from '../shave/shaveSchema';
import {entryPhotosSchema, noteSchema} from './entrySchemas';

// Each takes a form's fields as typed and gives a new entry without its id.

const details = {startedAt: pastInstantSchema, note: noteSchema, isPublic: z.boolean()};
const BY_HAND = {source: 'manual', durationSec: 0} as const;

export const photoFormSchema = z.object({...details, photos: entryPhotosSchema})
  .transform((fields) => ({...BY_HAND, ...fields, type: 'photo' as const}));

export const shaveFormSchema = z.object({...details, ...shaveSchema.shape, guard: z.literal(GUARD_SIZES, 'Choose a guard size')})
  .transform(({guard, area, ...fields}) => ({...BY_HAND, ...fields, type: 'shave' as const, shave: {guard, area}}));

const typedAmount = typedNumber({example: '25.50', unit: /^[$€£¥]|[$€£¥]$/}).pipe(pokerHandSchema.shape.amount);

export const pokerFormSchema = z.object({...details, ...pokerHandSchema.shape, amount: typedAmount})
  .transform(({startedAt, note, isPublic, ...poker}) => ({...BY_HAND, startedAt, note, isPublic, type: 'poker' as const, poker}));
