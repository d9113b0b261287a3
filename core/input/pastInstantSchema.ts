import {z} from 'zod';

/** When something was done, as a date field gives it. */
export const pastInstantSchema = z.date('Choose a date and time')
  .refine((date) => date.getTime() <= Date.now(), 'This cannot be in the future')
  .refine((date) => date.getTime() >= 0, 'Choose a date from 1970 on')
  .transform((date) => date.toISOString());
