import type { CalendarDate } from '@/lib/calendar-date';
import { formatMonth } from '@/lib/date-format';

import type { ListSection } from './ui/section-list';

/** Keeps the order of `rows`. `getDetail` receives each month as `YYYY-MM`. */
export function groupByMonth<Row extends { date: CalendarDate }>(
  rows: readonly Row[],
  getDetail?: (month: string) => string | undefined,
): ListSection<Row>[] {
  const months = new Set(rows.map((row) => row.date.slice(0, 7)));

  return [...months].map((month) => ({
    key: month,
    header: { title: formatMonth(`${month}-01`), detail: getDetail?.(month) },
    rows: rows.filter((row) => row.date.startsWith(month)),
  }));
}
