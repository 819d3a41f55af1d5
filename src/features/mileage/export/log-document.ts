import { groupByMonth } from '@/components/month-sections';
import type { CalendarDate } from '@/lib/calendar-date';
import { type Html, html } from '@/lib/export/html';
import {
  renderDocument,
  renderNote,
  renderValues,
  renderValueSection,
} from '@/lib/export/print-document';

import { renderJourneyTable } from './journey-table';
import { buildLogSummary } from './log-summary';
import type { MileageLog } from './queries';
import type { JourneyWithVehicle } from '../queries';

/** WebKit does not repeat a table's head on each page, so each month has its own table. */
function renderMonths(journeys: readonly JourneyWithVehicle[]): Html[] {
  return groupByMonth(journeys).map(
    ({ header, rows }) => html`
      <h2>${header?.title}</h2>
      ${renderJourneyTable(rows)}
    `,
  );
}

export function renderLogDocument(log: MileageLog, preparedDate: CalendarDate): string {
  const { subtitle, totals, sections, notes } = buildLogSummary(log);

  return renderDocument({
    category: 'Business mileage log',
    title: `Tax year ${log.summary.taxYear}`,
    subtitle,
    preparedDate,
    body: [renderValues('tiles', totals), sections.map(renderValueSection), notes.map(renderNote)],
    appendix: html`<section class="page">${renderMonths(log.journeys)}</section>`,
  });
}
