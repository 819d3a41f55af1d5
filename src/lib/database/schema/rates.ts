import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_AMOUNT_PENCE } from '@/config/limits';

import { checkCalendarDate, checkInteger, checkLength, checkOneOf } from '../constraints';

export const TABLE_RATE_LABELS = ['jsp752', 'estimate', 'imported'] as const;
export const RATE_LABELS = [...TABLE_RATE_LABELS, 'manual'] as const;

/** Where a daily rate comes from. The user sees `manual` as "Your rate". */
export type RateLabel = (typeof RATE_LABELS)[number];

export const allowanceRates = sqliteTable(
  'allowance_rates',
  {
    countryCode: text('country_code').notNull(),
    effectiveFrom: text('effective_from').notNull(),
    countryName: text('country_name').notNull(),
    dailyRatePence: integer('daily_rate_pence').notNull(),
    rateLabel: text('rate_label', { enum: TABLE_RATE_LABELS }).notNull(),
    referenceCity: text('reference_city'),
  },
  (table) => [
    primaryKey({ columns: [table.countryCode, table.effectiveFrom] }),
    checkLength(table.countryCode, 2, 2),
    checkCalendarDate(table.effectiveFrom),
    checkInteger(table.dailyRatePence, 1, MAX_AMOUNT_PENCE),
    checkOneOf(table.rateLabel, TABLE_RATE_LABELS),
  ],
);

/** One row, with id=1, that describes the contents of allowance_rates. */
export const rateTableInfo = sqliteTable(
  'rate_table_info',
  {
    id: integer('id').primaryKey(),
    version: text('version').notNull(),
    isBuiltIn: integer('is_built_in', { mode: 'boolean' }).notNull(),
  },
  (table) => [checkInteger(table.id, 1, 1)],
);

export const customRates = sqliteTable(
  'custom_rates',
  {
    countryCode: text('country_code').primaryKey(),
    dailyRatePence: integer('daily_rate_pence').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    checkLength(table.countryCode, 2, 2),
    checkInteger(table.dailyRatePence, 1, MAX_AMOUNT_PENCE),
  ],
);

export type CustomRateRecord = typeof customRates.$inferSelect;

export type AllowanceRateRecord = typeof allowanceRates.$inferSelect;
