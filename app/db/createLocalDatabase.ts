import {drizzle, type RemoteCallback, type SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';
import migrations from './migrations/bundle.json';
import {oneAtATime} from './oneAtATime';
import {runStatement, type SqliteConnection} from './runStatement';

export type LocalDatabase = SqliteRemoteDatabase;
export type LocalTransaction = Parameters<Parameters<LocalDatabase['transaction']>[0]>[0];

async function migrate(connection: SqliteConnection): Promise<SqliteConnection> {
  // FULL: a commit that has returned survives a flat battery too.
  await connection.execAsync('pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on');
  const {rows: [applied]} = await runStatement(connection, 'pragma user_version', [], 'get');
  if (Number(applied) > migrations.length) throw new Error('The data on this device was saved by a newer version. Update the app.');
  const due = migrations.slice(Number(applied));
  if (due.length > 0) await connection.execAsync(`begin; ${due.join('\n')} pragma user_version = ${migrations.length}; commit`);
  return connection;
}

/**
 * Drizzle over one connection, opened and migrated before the first statement. Statements and transactions take turns,
 * so inside a transaction use only its `tx`: the outer handle would wait for ever.
 */
export function createLocalDatabase(open: () => Promise<SqliteConnection>): LocalDatabase {
  let opening: Promise<SqliteConnection> | undefined;
  const run: RemoteCallback = async (sql, params, method) =>
    runStatement(await (opening ??= open().then(migrate)), sql, params, method);
  const inTurn = oneAtATime();
  const direct = drizzle(run);
  const database = drizzle((sql, params, method) => inTurn(() => run(sql, params, method)));
  database.transaction = (work, config) => inTurn(() => direct.transaction(work, config));
  return database;
}
