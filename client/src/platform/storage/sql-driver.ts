export type SqlValue = string | number | null;

/** One SQLite connection. The store sees to it that nothing overlaps a transaction. */
export interface SqlDriver {
  /** Runs any number of statements that have no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives the number of rows that it changed. */
  run(sql: string, params: SqlValue[]): Promise<number>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
  /** Closes the database and deletes its file. */
  destroy(): Promise<void>;
}
