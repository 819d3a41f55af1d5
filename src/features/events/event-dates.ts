import { addCalendarDays, type CalendarDate, countDaysBetween } from '@/lib/calendar-date';

/** Both dates are inclusive. */
export type EventDates = { startDate: CalendarDate; endDate: CalendarDate };

export function countEventDays({ startDate, endDate }: EventDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listEventDates(event: EventDates): CalendarDate[] {
  return Array.from({ length: countEventDays(event) }, (_, index) =>
    addCalendarDays(event.startDate, index),
  );
}

export function isDateInEvent(date: CalendarDate, { startDate, endDate }: EventDates): boolean {
  return startDate <= date && date <= endDate;
}

/** Returns the event's date that is nearest to `date`. */
export function clampDateToEvent(
  date: CalendarDate,
  { startDate, endDate }: EventDates,
): CalendarDate {
  if (date < startDate) {
    return startDate;
  }

  return date > endDate ? endDate : date;
}
