import { getCountryName } from '@/features/rates/countries';
import { type CalendarDate, countDaysBetween } from '@/lib/calendar-date';
import { formatCount } from '@/lib/count-format';
import type { EventRecord } from '@/lib/database/schema/events';
import { formatDateRange } from '@/lib/date-format';
import { formatInteger } from '@/lib/decimal';

import { countEventDays, type EventDates } from './event-dates';

/** "Germany · 5–14 Jan". */
export function formatCountryAndDates(event: EventRecord, today: CalendarDate): string {
  return `${getCountryName(event.countryCode)} · ${formatDateRange(event.startDate, event.endDate, today)}`;
}

/** "In 24 days", "Tomorrow", "Day 4 of 10" or "Finished". */
export function formatEventProgress(event: EventDates, today: CalendarDate): string {
  if (today > event.endDate) {
    return 'Finished';
  }

  const elapsedDayCount = countDaysBetween(event.startDate, today);
  if (elapsedDayCount >= 0) {
    return `Day ${formatInteger(elapsedDayCount + 1)} of ${formatInteger(countEventDays(event))}`;
  }

  return elapsedDayCount === -1 ? 'Tomorrow' : `In ${formatCount(-elapsedDayCount, 'day')}`;
}
