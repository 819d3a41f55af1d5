import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_AMOUNT_PENCE, MAX_EVENT_DAY_COUNT, MAX_EVENT_NAME_LENGTH } from '@/config/limits';
import type { CalendarDate } from '@/lib/calendar-date';

import { checkCalendarDate, checkInteger, checkLength, checkOneOf } from '../constraints';
import { RATE_LABELS } from './rates';

export const events = sqliteTable(
  'events',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    countryCode: text('country_code').notNull(),
    startDate: text('start_date').notNull(),
    endDate: text('end_date').notNull(),
    dailyRatePence: integer('daily_rate_pence').notNull(),
    rateLabel: text('rate_label', { enum: RATE_LABELS }).notNull(),
    claimLimitPence: integer('claim_limit_pence'),
    /** The days marked "Meals provided". */
    excludedDates: text('excluded_dates', { mode: 'json' }).$type<CalendarDate[]>().notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('events_by_end_date').on(table.endDate, table.startDate, table.id),
    checkLength(table.name, 1, MAX_EVENT_NAME_LENGTH),
    checkLength(table.countryCode, 2, 2),
    checkCalendarDate(table.startDate),
    checkCalendarDate(table.endDate),
    check(
      'day_count_range',
      sql`julianday(${table.endDate}) - julianday(${table.startDate}) + 1 between 1 and ${sql.raw(String(MAX_EVENT_DAY_COUNT))}`,
    ),
    checkInteger(table.dailyRatePence, 1, MAX_AMOUNT_PENCE),
    checkOneOf(table.rateLabel, RATE_LABELS),
    checkInteger(table.claimLimitPence, 1, MAX_AMOUNT_PENCE),
  ],
);

export type EventRecord = typeof events.$inferSelect;
