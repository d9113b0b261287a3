import type {SQLiteBindValue} from 'expo-sqlite';

/** The part of expo-sqlite's database that the app uses. Its sync calls truncate results on the web. */
export type SqliteConnection = {
  execAsync: (sql: string) => Promise<void>;
  prepareAsync: (sql: string) => Promise<{
    executeForRawResultAsync: (params: SQLiteBindValue[]) => Promise<{getAllAsync: () => Promise<unknown[]>}>;
    finalizeAsync: () => Promise<void>;
  }>;
};

/** Answers in the shape that drizzle's proxy driver expects: rows as arrays, and for `get` the first row itself. */
export async function runStatement(
  connection: SqliteConnection,
  sql: string,
  params: SQLiteBindValue[],
  method: 'run' | 'all' | 'values' | 'get',
): Promise<{rows: unknown[]}> {
  const statement = await connection.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync(params);
    const rows = method === 'run' ? [] : await result.getAllAsync();
    return {rows: method === 'get' ? rows[0] as unknown[] : rows};
  } finally {
    await statement.finalizeAsync();
  }
}
