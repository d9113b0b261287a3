import {type Achievement, achievementsOf, MILESTONES} from '@journal/core/achievements/achievementsOf';
import {ENTRY_TYPES} from '@journal/core/entries/entryKinds';
import {instantSchema} from '@journal/core/input/fieldSchemas';
import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Routes} from '../context';
import {entries} from '../db/schema/entries';

const achievementSchema = z.object({kind: z.string(), type: z.enum(ENTRY_TYPES), entryId: z.string(), startedAt: instantSchema});

const milestonesReached = sql`width_bucket(${entries.distanceM}, array[${sql.raw(MILESTONES.map(({metres}) => metres).join())}]::float8[])`;

export const achievementRoutes: Routes = async (app, {db}) => {
  app.get('/achievements', {
    schema: {operationId: 'getAchievements', response: {200: z.object({items: z.array(achievementSchema)})}},
  }, async (request): Promise<{items: Achievement[]}> => {
    const {id, type, startedAt, distanceM, ownerId} = entries;
    // Of the entries of one kind that reach the same milestones, only the earliest can be a first.
    const candidates = await db.selectDistinctOn([type, milestonesReached], {id, type, startedAt, distanceM}).from(entries)
      .where(eq(ownerId, request.memberId)).orderBy(type, milestonesReached, startedAt, id);
    return {items: achievementsOf(candidates)};
  });
};
