import loadSqlite, {type Database, type SqlValue} from 'sql.js';
import type {SqliteConnection} from '../db/runStatement';

/** A device's database file, on a real SQLite, built as WebAssembly. What was committed outlives a kill; nothing else does. */
export class SqliteFile {
  private sqlite?: Database;
  private life = 0;
  /** Called before each statement: throw to fail it, or call `kill`. */
  beforeStatement: (sql: string) => void = () => undefined;

  /** Like a new process, it ends the connection before it. */
  open = async (): Promise<SqliteConnection> => {
    this.kill();
    const life = this.life;
    const {Database} = await loadSqlite();
    const sqlite = this.sqlite ??= new Database();
    const whileAlive = async <Result>(sql: string, work: () => Result): Promise<Result> => {
      if (life === this.life) this.beforeStatement(sql);
      return life === this.life ? work() : new Promise(() => undefined);
    };
    return {
      execAsync: (sql) => whileAlive(sql, () => void sqlite.run(sql)),
      prepareAsync: async (sql) => ({
        executeForRawResultAsync: (params) => whileAlive(sql, () => {
          const [result] = sqlite.exec(sql, params as SqlValue[]);
          return {getAllAsync: async () => result?.values ?? []};
        }),
        finalizeAsync: async () => undefined,
      }),
    };
  };

  /** Code that waits on the old connection never continues, as in a process that has died. */
  kill(): void {
    this.life++;
    // A savepoint opens a transaction if none is open, so there is always one to roll back.
    this.sqlite?.run('savepoint dying; rollback');
  }

  /** All databases of a process share 4,096 file handles. */
  discard(): void {
    this.life++;
    this.sqlite?.close();
    this.sqlite = undefined;
  }

  count(table: string): number {
    return this.sqlite!.exec(`select count(*) from ${table}`)[0]!.values[0]![0] as number;
  }
}
