import { type Html, html, type HtmlContent } from './html';

export type PrintColumn<Row> = {
  header: string;
  /** Columns without a width share the remainder equally. */
  widthPercent?: number;
  isNumeric?: boolean;
  renderCell: (row: Row) => HtmlContent;
  /** The table has a totals row when any column defines this. */
  renderTotal?: (rows: readonly Row[]) => HtmlContent;
};

function getCellStyle<Row>({ widthPercent, isNumeric }: PrintColumn<Row>): string {
  const flex = widthPercent === undefined ? '1' : `0 0 ${widthPercent}%`;

  return `flex: ${flex}; text-align: ${isNumeric ? 'right' : 'left'}`;
}

function renderHeaderCell<Row>(column: PrintColumn<Row>): Html {
  return html`<th style="${getCellStyle(column)}">${column.header}</th>`;
}

function renderRow<Row>(
  columns: readonly PrintColumn<Row>[],
  renderContent: (column: PrintColumn<Row>) => HtmlContent,
): Html {
  const cells = columns.map(
    (column) => html`<td style="${getCellStyle(column)}">${renderContent(column)}</td>`,
  );

  return html`<tr>
    ${cells}
  </tr>`;
}

export function renderTable<Row>(columns: readonly PrintColumn<Row>[], rows: readonly Row[]): Html {
  const hasTotals = columns.some((column) => column.renderTotal);
  const bodyRows = rows.map((row) => renderRow(columns, (column) => column.renderCell(row)));
  const totalsRow = renderRow(columns, (column) => column.renderTotal?.(rows));

  // The totals are a second tbody, because a tfoot would be repeated on every page.
  return html`
    <table>
      <thead>
        <tr>
          ${columns.map(renderHeaderCell)}
        </tr>
      </thead>
      <tbody>
        ${bodyRows}
      </tbody>
      ${
        hasTotals &&
        html`<tbody class="totals">
          ${totalsRow}
        </tbody>`
      }
    </table>
  `;
}
