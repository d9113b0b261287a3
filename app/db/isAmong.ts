import {sql, type Column, type SQL} from 'drizzle-orm';

/** Like `inArray`, but as one parameter, since SQLite limits how many a statement can have. */
export const isAmong = (column: Column, values: (string | number)[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
