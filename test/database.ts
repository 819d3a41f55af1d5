import Sqlite from 'better-sqlite3';

import { createDatabase } from '@/lib/database/database';

/**
 * Real SQLite in memory. `beforeStatement` is awaited with the SQL of each statement, so a test can
 * make one fail or wait.
 */
export function createTestDatabase(connection = new Sqlite(':memory:')) {
  const beforeStatement = jest.fn(async (_sql: string) => {});

  const database = createDatabase(async (sql, parameters) => {
    await beforeStatement(sql);

    const statement = connection.prepare(sql);
    if (statement.reader) {
      return statement.raw().all(parameters);
    }

    statement.run(parameters);
    return [];
  });

  function failStatements(sqlFragment: string) {
    beforeStatement.mockImplementation(async (sql) => {
      if (sql.includes(sqlFragment)) {
        throw new Error(`Injected failure: sqlFragment=${sqlFragment}`);
      }
    });
  }

  function clearFailures() {
    beforeStatement.mockImplementation(async () => {});
  }

  return Object.assign(database, { connection, beforeStatement, failStatements, clearFailures });
}
