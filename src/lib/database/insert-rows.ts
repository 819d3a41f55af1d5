import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { QueryRunner } from './database';

const ROWS_PER_STATEMENT = 2000;

/**
 * Inserts complete rows in bulk. Each batch is bound as one JSON parameter that SQLite unpacks,
 * which avoids building and binding one SQL parameter for every value.
 */
export async function insertRows<Table extends SQLiteTable>(
  runner: QueryRunner,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([, column]) => sql.identifier(column.name));
  const columnValues = columns.map(([propertyName]) => sql`value ->> ${propertyName}`);

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batchJson = JSON.stringify(rows.slice(offset, offset + ROWS_PER_STATEMENT));

    await runner.run(
      sql`insert into ${table} (${sql.join(columnNames, sql`, `)})
          select ${sql.join(columnValues, sql`, `)} from json_each(${batchJson})`,
    );
  }
}
