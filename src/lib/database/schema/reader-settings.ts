import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkInteger } from '../constraints';

/** At most one row, with id=1. Without it, AI reading is off. The API key is never stored here. */
export const readerSettings = sqliteTable(
  'reader_settings',
  {
    id: integer('id').primaryKey(),
    aiEnabled: integer('ai_enabled', { mode: 'boolean' }).notNull(),
    aiConsentAt: text('ai_consent_at'),
    endpoint: text('endpoint').notNull(),
    model: text('model').notNull(),
  },
  (table) => [checkInteger(table.id, 1, 1)],
);

export type ReaderSettingsRecord = typeof readerSettings.$inferSelect;
