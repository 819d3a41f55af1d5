import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

export type SqlValue = string | number | null;

/** Runs one statement and returns its rows as arrays of column values. */
export type ExecuteSql = (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;

/** The database or an open transaction. */
export type QueryRunner = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export type Database = QueryRunner & {
  /** Inside `callback`, use only `transaction`: a statement on the database would deadlock. */
  runTransaction: <Result>(
    callback: (transaction: QueryRunner) => Promise<Result>,
  ) => Promise<Result>;
};

function createQueryRunner(executeSql: ExecuteSql): QueryRunner {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await executeSql(sql, parameters);

    // For `get`, Drizzle expects the first row, or undefined when there is none; its type omits that.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/**
 * Serialises all statements and transactions on one connection. Without the mutex, a concurrent
 * write would join an open transaction and be lost when that transaction rolls back.
 */
export function createDatabase(executeSql: ExecuteSql): Database {
  const mutex = new Mutex();
  const transactionRunner = createQueryRunner(executeSql);
  const queuedRunner = createQueryRunner((sql, parameters) =>
    mutex.runExclusive(() => executeSql(sql, parameters)),
  );

  function runTransaction<Result>(
    callback: (transaction: QueryRunner) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      await executeSql('BEGIN IMMEDIATE', []);
      try {
        const result = await callback(transactionRunner);
        await executeSql('COMMIT', []);
        return result;
      } catch (error) {
        // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK rejects.
        await Promise.allSettled([executeSql('ROLLBACK', [])]);
        throw error;
      }
    });
  }

  return Object.assign(queuedRunner, { runTransaction });
}
