import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {MIGRATIONS_DIR} from '../paths';
import {StartupError} from '../StartupError';
import {DRIZZLE_OPTIONS, type OpenDatabase, type OpenOptions} from './database';

const MIGRATION_LOCK = 4_172_026;

const ignore = (): void => {};

export async function openPostgres(connectionString: string, {migrates = true}: OpenOptions = {}): Promise<OpenDatabase> {
  const pool = new pg.Pool({connectionString, connectionTimeoutMillis: 10_000});
  // A broken connection fails its query and is replaced. Its event, if unheard, would end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Could not connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    // Servers that start together migrate in turn. The lock ends with its connection.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    if (migrates) await migrate(drizzle(client), {migrationsFolder: MIGRATIONS_DIR});
  } finally {
    client.release(true);
  }
  return {db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end()};
}
