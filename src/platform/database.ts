import { open } from 'react-native-nitro-sqlite';
import type { Database, SqlValue } from '../services/interfaces/Database';

/** nitro-sqlite queues the asynchronous calls of one connection, and a batch is a transaction. */
export function openDatabase(): Database {
  const connection = open({ name: 'pitchloom.sqlite' });
  return {
    async executeQuery<Row>(sql: string, params?: SqlValue[]) {
      const { results } = await connection.executeAsync(sql, params);
      // The caller's SQL determines the columns.
      return results as Row[];
    },

    async executeTransaction(statements) {
      // nitro-sqlite rejects an empty batch.
      if (statements.length > 0) {
        await connection.executeBatchAsync(
          statements.map(({ sql, params }) => ({ query: sql, params })),
        );
      }
    },
  };
}
