import {idSchema} from '@journal/core/input/fieldSchemas';
import {z} from 'zod';

export const idParams = z.object({id: idSchema});

export const noContent = {204: z.undefined().describe('Done')};

export const problemSchema = z.object({message: z.string()});

export const invalidFieldsSchema = z.object({errors: z.record(z.string(), z.string())});
