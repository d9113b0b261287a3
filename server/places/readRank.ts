import type {CityRank} from '@journal/core/places/placeSchemas';
import {and, count, eq, ne, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Database} from '../db/database';
import {members} from '../db/schema/members';
import {Refusal} from '../http/refusals';
import {bundledCities} from './bundledCities';

const asker = alias(members, 'asker');

/** The member counts as living in the city, so the answer is right while their new home is still on its way here. */
export async function readRank(db: Database, memberId: string, cityId: number | undefined): Promise<CityRank> {
  const city = cityId === undefined ? undefined : bundledCities().byId(cityId);
  if (!city) throw new Refusal(404, 'Choose your home city to see your rank');
  const cameEarlier = sql`(${members.createdAt}, ${members.id}) < (${asker.createdAt}, ${asker.id})`;
  const [others] = await db.select({all: count(), earlier: count(sql`case when ${cameEarlier} then 1 end`)})
    .from(members)
    .innerJoin(asker, eq(asker.id, memberId))
    .where(and(eq(members.homeCityId, city.id), ne(members.id, memberId)));
  return {city: city.name, rank: others!.earlier + 1, memberCount: others!.all + 1};
}
