import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { SqlValue } from '../database/database';

const DATABASE_NAME = 'daysack.db';

/** Overlaps the first render. If it fails, getStatement tries again and reports that error. */
const launchConnection = openDatabaseAsync(DATABASE_NAME).catch(() => undefined);

let connection: SQLiteDatabase | undefined;

/** Values are always bound as parameters, so the number of distinct statements stays small. */
const statementsBySql = new Map<string, SQLiteStatement>();

/** createDatabase serialises calls, so only one connection is opened. */
async function getStatement(sql: string): Promise<SQLiteStatement> {
  connection ??= (await launchConnection) ?? (await openDatabaseAsync(DATABASE_NAME));

  const statement = statementsBySql.get(sql) ?? (await connection.prepareAsync(sql));
  statementsBySql.set(sql, statement);

  return statement;
}

export async function executeDeviceSql(sql: string, parameters: SqlValue[]): Promise<unknown[][]> {
  const statement = await getStatement(sql);

  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
    return await result.getAllAsync();
  } catch (error) {
    // A failed statement can hold a lock until it is finalised, which rejects with the same error.
    statementsBySql.delete(sql);
    await Promise.allSettled([statement.finalizeAsync()]);
    throw error;
  }
}
