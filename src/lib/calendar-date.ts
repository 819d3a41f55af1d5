import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day as `YYYY-MM-DD`, with no time zone. String comparison gives date order. */
export type CalendarDate = string;

/** An instant as an ISO 8601 string in UTC. */
export type Timestamp = string;

/** Converts the result of date-fns arithmetic on `parseISO(date)` back to a calendar date. */
export function toCalendarDate(localMidnight: Date): CalendarDate {
  return formatISO(localMidnight, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns endDate − startDate in days: 0 for the same date, negative when endDate is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/**
 * Returns the date of an instant in the device's current time zone. The formatter is built on every
 * call because Hermes keeps the previous offset in Date after travel, until the app restarts.
 */
export function getLocalDate(instant: Date | Timestamp): CalendarDate {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
  });
  const [day, month, year] = formatter.format(new Date(instant)).split('/');

  return `${year}-${month}-${day}`;
}
