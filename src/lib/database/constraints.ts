import { type SQL, sql } from 'drizzle-orm';
import { check, type CheckBuilder, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

function buildRange(minimum: number, maximum: number): SQL {
  return sql.raw(`between ${minimum} and ${maximum}`);
}

export function checkInteger(column: SQLiteColumn, minimum: number, maximum: number): CheckBuilder {
  return check(
    `${column.name}_range`,
    sql`typeof(${column}) in ('integer', 'null') and ${column} ${buildRange(minimum, maximum)}`,
  );
}

export function checkLength(column: SQLiteColumn, minimum: number, maximum: number): CheckBuilder {
  return check(`${column.name}_length`, sql`length(${column}) ${buildRange(minimum, maximum)}`);
}

export function checkCalendarDate(column: SQLiteColumn): CheckBuilder {
  return check(`${column.name}_format`, sql`${column} is date(${column})`);
}

export function checkOneOf(column: SQLiteColumn, values: readonly string[]): CheckBuilder {
  const literals = values.map((value) => `'${value}'`).join(', ');
  return check(`${column.name}_value`, sql`${column} in (${sql.raw(literals)})`);
}
