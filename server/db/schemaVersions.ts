import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'drizzle-orm';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {MIGRATIONS_DIR} from '../paths';
import {StartupError} from '../StartupError';
import {type Database, queryRows} from './database';

/** A migration, and the tables that exist after it. */
export type SchemaVersion = {name: string; madeAt: number; statements: string[]; tables: string[]};

const readMeta = <Content>(name: string): Content => JSON.parse(readFileSync(join(MIGRATIONS_DIR, 'meta', name), 'utf8'));

/** Every schema that this release knows, oldest first, as drizzle-kit recorded them. */
export function schemaVersions(): SchemaVersion[] {
  const migrations = readMigrationFiles({migrationsFolder: MIGRATIONS_DIR});
  return readMeta<{entries: {tag: string; when: number}[]}>('_journal.json').entries.map(({tag, when}, index) => {
    const {tables} = readMeta<{tables: Record<string, {name: string}>}>(`${tag.split('_')[0]}_snapshot.json`);
    return {name: tag, madeAt: when, statements: migrations[index]!.sql, tables: Object.values(tables).map(({name}) => name)};
  });
}

/** The schema of a database that a server has been started on. */
export async function schemaVersionOf(db: Database): Promise<SchemaVersion> {
  const log = await queryRows(db, sql`select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'`);
  const [last] = log.length ? await queryRows<{at: string}>(db, sql`select max(created_at)::text as at from drizzle.__drizzle_migrations`) : [];
  if (!last?.at) throw new StartupError('The database holds no journal. Give this command the same settings as the server.');
  const version = schemaVersions().find(({madeAt}) => madeAt === Number(last.at));
  if (!version) throw new StartupError('The database was migrated by a newer release. Run this command with that release.');
  return version;
}
