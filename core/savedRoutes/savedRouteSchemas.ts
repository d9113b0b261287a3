import {z} from 'zod';
import {positionSchema} from '../geo/position';
import {idSchema, listSchema, requiredTextSchema} from '../input/fieldSchemas';
import {LIMITS} from '../limits';

export const routeNameSchema = requiredTextSchema('A route name', LIMITS.nameLength);

export const newSavedRouteSchema = z.object({
  id: idSchema,
  name: routeNameSchema,
  points: listSchema(positionSchema.extend({segment: z.int32().min(0).default(0)}), 'points', LIMITS.pointsPerEntry)
    .min(2, 'A route needs at least two points'),
});

/** The history carries the full path, so a route can be converted offline. */
export const savedRouteSchema = newSavedRouteSchema.extend({distanceM: z.number(), line: z.array(z.string())});

export type NewSavedRoute = z.infer<typeof newSavedRouteSchema>;
export type SavedRoute = z.infer<typeof savedRouteSchema>;
