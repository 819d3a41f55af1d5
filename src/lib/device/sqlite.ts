import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlValue } from '../database/database';

const DATABASE_NAME = 'daysack.db';

let connection: SQLiteDatabase | undefined;

/** Opens the connection on first use. createDatabase serialises calls, so it is opened once. */
export async function executeDeviceSql(sql: string, parameters: SqlValue[]): Promise<unknown[][]> {
  connection ??= await openDatabaseAsync(DATABASE_NAME);

  const statement = await connection.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
    return await result.getAllAsync();
  } finally {
    // finalizeAsync rejects after a failed step, which would replace the step's own error.
    await Promise.allSettled([statement.finalizeAsync()]);
  }
}
