import {type Achievement, achievementsOf} from '@journal/core/achievements/achievementsOf';
import {ENTRY_TYPES} from '@journal/core/entries/entryKinds';
import {instantSchema} from '@journal/core/input/fieldSchemas';
import {eq} from 'drizzle-orm';
import {z} from 'zod';
import type {Routes} from '../context';
import {entries} from '../db/schema/entries';

const achievementSchema = z.object({kind: z.string(), type: z.enum(ENTRY_TYPES), entryId: z.string(), startedAt: instantSchema});

export const achievementRoutes: Routes = async (app, {db}) => {
  app.get('/achievements', {
    schema: {operationId: 'getAchievements', response: {200: z.object({items: z.array(achievementSchema)})}},
  }, async (request): Promise<{items: Achievement[]}> => {
    const {id, type, startedAt, distanceM, ownerId} = entries;
    return {items: achievementsOf(await db.select({id, type, startedAt, distanceM}).from(entries).where(eq(ownerId, request.memberId)))};
  });
};
