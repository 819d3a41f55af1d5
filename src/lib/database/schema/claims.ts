import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_AMOUNT_PENCE, MAX_CLAIM_DESCRIPTION_LENGTH } from '@/config/limits';
import { CLAIM_STATUSES } from '@/lib/claim-status';

import { checkCalendarDate, checkInteger, checkLength, checkOneOf } from '../constraints';
import { events } from './events';

export const CLAIM_CATEGORIES = ['subsistence', 'accommodation', 'travel', 'other'] as const;

export type ClaimCategory = (typeof CLAIM_CATEGORIES)[number];

export const claims = sqliteTable(
  'claims',
  {
    id: text('id').primaryKey(),
    eventId: text('event_id').references(() => events.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    category: text('category', { enum: CLAIM_CATEGORIES }).notNull(),
    description: text('description').notNull(),
    amountPence: integer('amount_pence').notNull(),
    status: text('status', { enum: CLAIM_STATUSES }).notNull(),
    submittedAt: text('submitted_at'),
    paidAt: text('paid_at'),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('claims_by_date').on(table.date, table.createdAt, table.id),
    // These two indexes include amount_pence so that totals never read the table.
    index('claims_by_status').on(
      table.status,
      table.date,
      table.createdAt,
      table.id,
      table.amountPence,
    ),
    index('claims_by_event').on(table.eventId, table.category, table.date, table.amountPence),
    checkCalendarDate(table.date),
    checkOneOf(table.category, CLAIM_CATEGORIES),
    checkLength(table.description, 0, MAX_CLAIM_DESCRIPTION_LENGTH),
    checkInteger(table.amountPence, 1, MAX_AMOUNT_PENCE),
    checkOneOf(table.status, CLAIM_STATUSES),
  ],
);

export type ClaimRecord = typeof claims.$inferSelect;
