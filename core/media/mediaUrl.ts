import {z} from 'zod';

const PREFIX = '/api/media/';

// The device makes a photo's id, so its URL is known before it is uploaded.
export const mediaUrlOf = (id: string): string => PREFIX + id;

export const mediaIdOf = (url: string): string => url.slice(PREFIX.length);

export const mediaUrlSchema = z.string()
  .regex(new RegExp(`^${PREFIX}[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`), 'Must be a URL that POST /media returned');

export const photoSchema = z.object({url: mediaUrlSchema, width: z.int32().positive(), height: z.int32().positive()});

export type Photo = z.infer<typeof photoSchema>;
