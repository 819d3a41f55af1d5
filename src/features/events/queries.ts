import { and, asc, desc, eq, gte, lt, lte, ne, sql } from 'drizzle-orm';

import type { CalendarDate } from '@/lib/calendar-date';
import type { QueryRunner } from '@/lib/database/database';
import { type EventRecord, events } from '@/lib/database/schema/events';
import type { PageRange } from '@/lib/paged-query';

import type { PenceByDate } from './allowance';
import type { EventDates } from './event-dates';

export type EventSummary = {
  event: EventRecord;
  /** The sum of the event's claims in every category and status. */
  totalPence: number;
  subsistencePenceByDate: PenceByDate;
};

/** The subqueries spell out `events.id`, because Drizzle omits the table name in a one-table select. */
const SUMMARY_COLUMNS = {
  event: events,
  totalPence: sql<number>`(select coalesce(sum(amount_pence), 0) from claims where event_id = events.id)`,
  subsistencePenceByDate: sql`(
    select json_group_object(date, amount_pence) from (
      select date, sum(amount_pence) as amount_pence from claims
      where event_id = events.id and category = 'subsistence'
      group by date
    )
  )`.mapWith((json: string) => JSON.parse(json) as PenceByDate),
};

const LATEST_FIRST = [desc(events.endDate), desc(events.startDate), desc(events.id)];

export async function findEvent(runner: QueryRunner, eventId: string): Promise<EventRecord | null> {
  const event = await runner.select().from(events).where(eq(events.id, eventId)).get();
  return event ?? null;
}

export async function getEventSummary(
  runner: QueryRunner,
  eventId: string,
): Promise<EventSummary | null> {
  const summary = await runner
    .select(SUMMARY_COLUMNS)
    .from(events)
    .where(eq(events.id, eventId))
    .get();
  return summary ?? null;
}

/** The events that are in progress or upcoming, earliest first. */
export function listUnfinishedEvents(
  runner: QueryRunner,
  today: CalendarDate,
): Promise<EventSummary[]> {
  return runner
    .select(SUMMARY_COLUMNS)
    .from(events)
    .where(gte(events.endDate, today))
    .orderBy(asc(events.startDate), asc(events.createdAt))
    .all();
}

export function listFinishedEvents(
  runner: QueryRunner,
  today: CalendarDate,
  { limit, offset }: PageRange,
): Promise<EventSummary[]> {
  return runner
    .select(SUMMARY_COLUMNS)
    .from(events)
    .where(lt(events.endDate, today))
    .orderBy(...LATEST_FIRST)
    .limit(limit)
    .offset(offset)
    .all();
}

export function listEvents(
  runner: QueryRunner,
  { limit, offset }: PageRange,
): Promise<EventRecord[]> {
  return runner
    .select()
    .from(events)
    .orderBy(...LATEST_FIRST)
    .limit(limit)
    .offset(offset)
    .all();
}

/** The events that share a day with `dates`, except the one with `ownEventId`. */
export function listOverlappingEvents(
  runner: QueryRunner,
  dates: EventDates,
  ownEventId: string | null,
): Promise<EventRecord[]> {
  const isOtherEvent = ownEventId === null ? undefined : ne(events.id, ownEventId);

  return runner
    .select()
    .from(events)
    .where(
      and(lte(events.startDate, dates.endDate), gte(events.endDate, dates.startDate), isOtherEvent),
    )
    .orderBy(asc(events.startDate))
    .all();
}
