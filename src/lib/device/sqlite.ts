import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { SqlValue } from '../database/database';

const DATABASE_NAME = 'daysack.db';

let connection: SQLiteDatabase | undefined;

/** Values are always bound as parameters, so the number of distinct statements stays small. */
const statementsBySql = new Map<string, SQLiteStatement>();

/** Opens the connection on first use. createDatabase serialises calls, so it is opened once. */
async function getStatement(sql: string): Promise<SQLiteStatement> {
  connection ??= await openDatabaseAsync(DATABASE_NAME);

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
