import { sql } from 'drizzle-orm';

import type { QueryRunner } from './database';

/**
 * Drops the non-unique indexes for a bulk write and then builds them again, which is faster than
 * updating them for each row. If `writeRows` fails, the transaction's rollback restores them.
 */
export async function runWithoutIndexes(
  transaction: QueryRunner,
  writeRows: () => Promise<void>,
): Promise<void> {
  const indexes = await transaction.values<[string, string]>(
    sql`select name, sql from sqlite_schema where sql like 'CREATE INDEX %'`,
  );

  for (const [indexName] of indexes) {
    await transaction.run(sql`drop index ${sql.identifier(indexName)}`);
  }

  await writeRows();

  for (const [, definition] of indexes) {
    await transaction.run(sql.raw(definition));
  }
}
