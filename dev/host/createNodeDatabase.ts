import Sqlite from 'better-sqlite3';
import type { Database, SqlStatement, SqlValue } from '../../src/services/interfaces/Database';

export function createNodeDatabase(path: string): Database & { close(): void } {
  const connection = new Sqlite(path);

  function runStatement({ sql, params = [] }: SqlStatement): unknown[] {
    const statement = connection.prepare(sql);
    if (statement.reader) return statement.all(params);
    statement.run(params);
    return [];
  }

  return {
    executeQuery: async <Row>(sql: string, params?: SqlValue[]) =>
      runStatement({ sql, params }) as Row[],
    executeTransaction: async statements =>
      connection.transaction(() => statements.forEach(runStatement))(),
    close: () => connection.close(),
  };
}
