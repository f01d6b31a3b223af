import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { Database, SqlValue } from '../services/interfaces/Database';

/** nitro-sqlite queues the asynchronous calls of one connection, and a batch is a transaction. */
export function createDatabase(): Database {
  let connection: NitroSQLiteConnection | undefined;
  // Opened by the first call, so that a failure rejects that call and does not end the app.
  const getConnection = () => (connection ??= open({ name: 'pitchloom.sqlite' }));

  return {
    async executeQuery<Row>(sql: string, params?: SqlValue[]) {
      const { results } = await getConnection().executeAsync(sql, params);
      // The caller's SQL determines the columns.
      return results as Row[];
    },

    async executeTransaction(statements) {
      // nitro-sqlite rejects an empty batch.
      if (statements.length > 0) {
        await getConnection().executeBatchAsync(
          statements.map(({ sql, params }) => ({ query: sql, params })),
        );
      }
    },
  };
}
