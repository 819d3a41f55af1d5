import { unparse } from 'papaparse';

/** Papa Parse's default pattern does not match a cell that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type CsvColumn<Row> = { header: string; getCell: (row: Row) => string | number | null };

/** A cell that a spreadsheet would evaluate as a formula is prefixed with an apostrophe. */
export function buildCsv<Row>(columns: readonly CsvColumn<Row>[], rows: readonly Row[]): string {
  const headers = columns.map((column) => column.header);
  const records = rows.map((row) => columns.map((column) => column.getCell(row)));

  return unparse([headers, ...records], { escapeFormulae: FORMULA_PATTERN });
}
