// Rows cross as the JSON that PostgreSQL itself writes and reads, so every type comes back exact with no code for it here.
import {sql} from 'drizzle-orm';
import {type Database, queryRows} from '../db/database';

// One row can be a track of several megabytes.
const ROWS_PER_FETCH = 20;
const PART_LENGTH = 1_000_000;

/** A table's rows as JSON arrays of about a megabyte each. Needs a transaction. */
export async function* dumpRows(tx: Database, table: string): AsyncGenerator<string> {
  await tx.execute(sql`declare dump no scroll cursor for select to_json(dumped.*)::text as json from ${sql.identifier(table)} as dumped`);
  let part = '';
  for (let isLast = false; !isLast;) {
    const rows = await queryRows<{json: string}>(tx, sql.raw(`fetch ${ROWS_PER_FETCH} from dump`));
    isLast = rows.length < ROWS_PER_FETCH;
    for (const {json} of rows) part += `${part ? ',' : '['}\n${json}`;
    if (part.length > (isLast ? 0 : PART_LENGTH)) {
      yield `${part}\n]\n`;
      part = '';
    }
  }
  await tx.execute(sql`close dump`);
}

export async function loadRows(tx: Database, table: string, json: string): Promise<void> {
  const name = sql.identifier(table);
  await tx.execute(sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${json}::text::json)`);
}

/** Lets tables load in any order: their foreign keys are lifted meanwhile, and checked as they are put back. Needs a transaction. */
export async function withoutForeignKeys(tx: Database, tables: string[], load: () => Promise<void>): Promise<void> {
  const keys = await queryRows<{lift: string; restore: string}>(tx, sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
    from pg_constraint where contype = 'f' and conrelid::regclass::text in ${tables}`);
  for (const {lift} of keys) await tx.execute(sql.raw(lift));
  await load();
  for (const {restore} of keys) await tx.execute(sql.raw(restore));
}
