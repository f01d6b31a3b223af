export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** One SQLite connection. Calls run in the order in which they are made. */
export interface Database {
  /** Runs one statement outside any transaction and returns its rows, if it has any. */
  executeQuery<Row = never>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs all of `statements`, or none. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}
