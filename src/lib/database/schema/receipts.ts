import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkOneOf } from '../constraints';
import { claims } from './claims';

export const AI_STATES = ['none', 'pending', 'done', 'failed'] as const;

export const AI_FAILURE_REASONS = [
  'offline',
  'timeout',
  'unreachable',
  'unauthorized',
  'notFound',
  'paymentRequired',
  'rateLimited',
  'providerError',
  'unreadable',
  'interrupted',
] as const;

export type AiFailureReason = (typeof AI_FAILURE_REASONS)[number];

export const receipts = sqliteTable(
  'receipts',
  {
    id: text('id').primaryKey(),
    claimId: text('claim_id')
      .notNull()
      .references(() => claims.id, { onDelete: 'cascade' }),
    fileName: text('file_name').notNull().unique(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    aiState: text('ai_state', { enum: AI_STATES }).notNull(),
    /** Hundredths of a major unit of aiCurrency, so pence for GBP. */
    aiTotalHundredths: integer('ai_total_hundredths'),
    aiCurrency: text('ai_currency'),
    aiFailureReason: text('ai_failure_reason', { enum: AI_FAILURE_REASONS }),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('receipts_by_claim').on(table.claimId, table.createdAt),
    index('receipts_by_ai_state').on(table.aiState),
    checkOneOf(table.aiState, AI_STATES),
  ],
);

export type ReceiptRecord = typeof receipts.$inferSelect;
