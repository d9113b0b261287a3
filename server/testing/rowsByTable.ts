import {sql} from 'drizzle-orm';
import type {Database} from '../db/database';

/** Every row of every table that the database has, as text and in order. */
export async function rowsByTable(db: Database) {
  const textsOf = async (from: ReturnType<typeof sql>) => (await db.select({text: sql<string>`t::text`}).from(from)).map(({text}) => text).sort();
  const tables = await textsOf(sql`pg_tables, cast(tablename as text) t where schemaname = 'public'`);
  return Object.fromEntries(await Promise.all(tables.map(async (table) => [table, await textsOf(sql`${sql.identifier(table)} t`)] as const)));
}
