import {z} from 'zod';

const LATITUDE_RANGE = 'Latitude must be from -90 to 90';
const LONGITUDE_RANGE = 'Longitude must be from -180 to 180';

export const positionSchema = z.object({
  lat: z.number(LATITUDE_RANGE).min(-90, LATITUDE_RANGE).max(90, LATITUDE_RANGE),
  lng: z.number(LONGITUDE_RANGE).min(-180, LONGITUDE_RANGE).max(180, LONGITUDE_RANGE),
});

export type Position = z.infer<typeof positionSchema>;
