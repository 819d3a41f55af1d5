import type { CalendarDate } from '@/lib/calendar-date';
import type { EventRecord } from '@/lib/database/schema/events';

import { isDateInEvent } from './event-dates';

/** JSP 752 para 05.0113: a day that several events cover is claimed at the higher rate. */
export function findEventInProgress(
  summaries: readonly { event: EventRecord }[],
  today: CalendarDate,
): EventRecord | null {
  const eventsInProgress = summaries
    .map(({ event }) => event)
    .filter((event) => isDateInEvent(today, event));

  return (
    eventsInProgress.sort((first, second) => second.dailyRatePence - first.dailyRatePence)[0] ??
    null
  );
}
