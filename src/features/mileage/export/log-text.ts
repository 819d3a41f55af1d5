import type { CalendarDate } from '@/lib/calendar-date';
import { formatDocumentFooter, type ValueSection } from '@/lib/export/print-document';

import { buildLogSummary } from './log-summary';
import type { MileageLog } from './queries';

function listSectionLines({ title, values }: ValueSection): string[] {
  return [title.toUpperCase(), ...values.map(({ label, value }) => `${label}: ${value}`)];
}

export function buildLogText(log: MileageLog, preparedDate: CalendarDate): string {
  const { subtitle, totals, sections, notes } = buildLogSummary(log);
  const paragraphs = [
    [`Business mileage log: tax year ${log.summary.taxYear}`, subtitle],
    listSectionLines({ title: 'Totals', values: totals }),
    ...sections.map(listSectionLines),
    notes,
    [formatDocumentFooter(preparedDate)],
  ];

  return paragraphs.map((lines) => `${lines.join('\n')}\n`).join('\n');
}
