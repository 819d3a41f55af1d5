import { and, asc, count, desc, eq, lte, min, type SQL, sql, sum } from 'drizzle-orm';

import type { StatusChange } from '@/components/use-status-change';
import type { CalendarDate, Timestamp } from '@/lib/calendar-date';
import type { ClaimStatus } from '@/lib/claim-status';
import type { QueryRunner } from '@/lib/database/database';
import { type ClaimRecord, claims } from '@/lib/database/schema/claims';
import { events } from '@/lib/database/schema/events';
import { receipts } from '@/lib/database/schema/receipts';
import type { PageRange } from '@/lib/paged-query';

import { buildSearchPatterns } from './search-patterns';
import { getStatusStamps } from './status-stamps';
import { getDueSoonRange } from './submission-deadline';

export type ClaimListItem = Pick<
  ClaimRecord,
  'id' | 'date' | 'category' | 'description' | 'amountPence' | 'status'
> & { eventName: string | null; receiptCount: number };

/** `due` selects the drafts that are due soon or overdue. */
export type ClaimFilter = 'all' | 'due' | ClaimStatus;

type ClaimCriteria = { filter: ClaimFilter; searchText: string; today: CalendarDate };

/** Pence per status. */
export type StatusTotals = Record<ClaimStatus, number>;

export type DueDrafts = { overdueCount: number; dueSoonCount: number; earliestDate: CalendarDate };

export type EventSelection = { eventId: string };

const DATE_ORDER_COLUMNS = [claims.date, claims.createdAt, claims.id];

function selectListItems(
  runner: QueryRunner,
  condition: SQL | undefined,
  order: SQL[],
  { limit, offset }: PageRange,
): Promise<ClaimListItem[]> {
  return runner
    .select({
      id: claims.id,
      date: claims.date,
      category: claims.category,
      description: claims.description,
      amountPence: claims.amountPence,
      status: claims.status,
      eventName: events.name,
      receiptCount: runner.$count(receipts, eq(receipts.claimId, claims.id)),
    })
    .from(claims)
    .leftJoin(events, eq(events.id, claims.eventId))
    .where(condition)
    .orderBy(...order)
    .limit(limit)
    .offset(offset);
}

function buildFilterCondition(filter: ClaimFilter, today: CalendarDate): SQL | undefined {
  if (filter === 'due') {
    return and(eq(claims.status, 'draft'), lte(claims.date, getDueSoonRange(today).endDate));
  }

  return filter === 'all' ? undefined : eq(claims.status, filter);
}

/** A claim without a description is listed, and so is matched, under its category. */
function buildSearchCondition(pattern: string): SQL {
  const title = sql`coalesce(nullif(${claims.description}, ''), ${claims.category})`;

  return sql`(${title} glob ${pattern} or ${events.name} glob ${pattern})`;
}

/** Newest first, except that due drafts are in deadline order. */
export function listClaims(
  runner: QueryRunner,
  { filter, searchText, today }: ClaimCriteria,
  range: PageRange,
): Promise<ClaimListItem[]> {
  const searchConditions = buildSearchPatterns(searchText).map(buildSearchCondition);
  const condition = and(buildFilterCondition(filter, today), ...searchConditions);
  const order = DATE_ORDER_COLUMNS.map(filter === 'due' ? asc : desc);

  return selectListItems(runner, condition, order, range);
}

/** In status order, and newest first within a status. */
export function listEventClaims(
  runner: QueryRunner,
  eventId: string,
  range: PageRange,
): Promise<ClaimListItem[]> {
  const statusRank = sql`case ${claims.status} when 'draft' then 0 when 'submitted' then 1 else 2 end`;
  const order = [statusRank, ...DATE_ORDER_COLUMNS.map(desc)];

  return selectListItems(runner, eq(claims.eventId, eventId), order, range);
}

/** Sums every claim, or one event's claims when `eventId` is given. */
export async function getStatusTotals(
  runner: QueryRunner,
  eventId?: string,
): Promise<StatusTotals> {
  const rows = await runner
    .select({ status: claims.status, totalPence: sum(claims.amountPence).mapWith(Number) })
    .from(claims)
    .where(eventId === undefined ? undefined : eq(claims.eventId, eventId))
    .groupBy(claims.status);

  const totals = { draft: 0, submitted: 0, paid: 0 };
  for (const { status, totalPence } of rows) {
    totals[status] = totalPence;
  }

  return totals;
}

/** Returns null when no draft is due soon or overdue. */
export async function getDueDrafts(
  runner: QueryRunner,
  today: CalendarDate,
): Promise<DueDrafts | null> {
  const [row] = await runner
    .select({
      draftCount: count(),
      overdueCount: sum(sql`${claims.date} < ${getDueSoonRange(today).startDate}`).mapWith(Number),
      earliestDate: min(claims.date),
    })
    .from(claims)
    .where(buildFilterCondition('due', today));
  if (row === undefined || row.earliestDate === null) {
    return null;
  }

  const { draftCount, overdueCount, earliestDate } = row;
  return { overdueCount, dueSoonCount: draftCount - overdueCount, earliestDate };
}

/** Moves and stamps the selected claims that still have `fromStatus`, and returns their ids. */
export async function updateClaimStatus(
  runner: QueryRunner,
  { selection, fromStatus, toStatus }: StatusChange<EventSelection>,
  now: Timestamp,
): Promise<string[]> {
  const { submittedAt, paidAt } = getStatusStamps(toStatus, now);

  // The ids are bound as one JSON parameter, because SQLite limits the parameter count.
  const isSelected =
    'ids' in selection
      ? sql`${claims.id} in (select value from json_each(${JSON.stringify(selection.ids)}))`
      : eq(claims.eventId, selection.eventId);

  const rows = await runner
    .update(claims)
    .set({
      status: toStatus,
      submittedAt: submittedAt && sql`coalesce(${claims.submittedAt}, ${submittedAt})`,
      paidAt,
    })
    // The unary plus stops SQLite from choosing claims_by_status, which spans every event.
    .where(and(isSelected, sql`+${claims.status} = ${fromStatus}`))
    .returning({ id: claims.id });

  return rows.map((row) => row.id);
}
