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
  const columnValues = columns.map((_, index) => sql.raw(`fields ->> ${index}`));

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows
      .slice(offset, offset + ROWS_PER_STATEMENT)
      .map((row: Record<string, unknown>) => columns.map(([propertyName]) => row[propertyName]));

    // `materialized` makes SQLite parse each row once instead of once per column.
    await runner.run(
      sql`insert into ${table} (${sql.join(columnNames, sql`, `)})
          with batch as materialized (
            select jsonb(value) as fields from json_each(${JSON.stringify(batch)})
          )
          select ${sql.join(columnValues, sql`, `)} from batch`,
    );
  }
}
