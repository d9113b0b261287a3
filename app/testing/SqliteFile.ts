import Sqlite from 'better-sqlite3';
import type {SqliteConnection} from '../db/runStatement';

/** A device's database file, on a real SQLite. What was committed outlives a kill; nothing else does. */
export class SqliteFile {
  private readonly sqlite = new Sqlite(':memory:');
  private life = 0;
  /** Called before each statement: throw to fail it, or call `kill`. */
  beforeStatement: (sql: string) => void = () => undefined;

  /** Like a new process, it ends the connection before it. */
  open = async (): Promise<SqliteConnection> => {
    this.kill();
    const life = this.life;
    const whileAlive = async <Result>(sql: string, work: () => Result): Promise<Result> => {
      if (life === this.life) this.beforeStatement(sql);
      return life === this.life ? work() : new Promise(() => undefined);
    };
    return {
      execAsync: (sql) => whileAlive(sql, () => void this.sqlite.exec(sql)),
      prepareAsync: async (sql) => ({
        executeForRawResultAsync: (params) => whileAlive(sql, () => {
          const statement = this.sqlite.prepare(sql);
          const rows = statement.reader ? statement.raw().all(params) : void statement.run(params);
          return {getAllAsync: async () => rows ?? []};
        }),
        finalizeAsync: async () => undefined,
      }),
    };
  };

  /** Code that waits on the old connection never continues, as in a process that has died. */
  kill(): void {
    this.life++;
    if (this.sqlite.inTransaction) this.sqlite.exec('rollback');
  }

  count(table: string): number {
    return this.sqlite.prepare(`select count(*) from ${table}`).pluck().get() as number;
  }
}
