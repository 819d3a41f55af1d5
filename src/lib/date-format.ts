import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, type CalendarDate } from './calendar-date';

/** Formats with a date-fns pattern. */
export function formatDatePattern(date: CalendarDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

function isSameMonth(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 7) === second.slice(0, 7);
}

/** "5 Jan 2027". */
export function formatDateWithYear(date: CalendarDate): string {
  return formatDatePattern(date, 'd MMM yyyy');
}

/** "Tue 5 Jan 2027". */
export function formatDateWithWeekday(date: CalendarDate): string {
  return formatDatePattern(date, 'EEE d MMM yyyy');
}

/** "January 2027". */
export function formatMonth(date: CalendarDate): string {
  return formatDatePattern(date, 'MMMM yyyy');
}

/** "5 Jan", with the year when it differs from today's. */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  return isSameYear(date, today) ? formatDatePattern(date, 'd MMM') : formatDateWithYear(date);
}

/** "Today", "Yesterday" or the result of formatDate. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) {
    return 'Today';
  }

  return date === addCalendarDays(today, -1) ? 'Yesterday' : formatDate(date, today);
}

/** "5–14 Jan", "30 Nov–4 Dec 2026" or "30 Dec 2026–4 Jan 2027". */
export function formatDateRange(
  startDate: CalendarDate,
  endDate: CalendarDate,
  today: CalendarDate,
): string {
  if (startDate === endDate) {
    return formatDate(startDate, today);
  }
  if (!isSameYear(startDate, endDate)) {
    return `${formatDateWithYear(startDate)}–${formatDateWithYear(endDate)}`;
  }

  const startPattern = isSameMonth(startDate, endDate) ? 'd' : 'd MMM';
  return `${formatDatePattern(startDate, startPattern)}–${formatDate(endDate, today)}`;
}
