import { formatCount } from '@/lib/count-format';

import type { TableRows } from './tables';

const NO_BREAK_SPACE = '\u00A0';

/** The tables whose row counts the user sees. */
export const COUNTED_TABLES = [
  { tableName: 'events', label: 'Events', noun: 'event' },
  { tableName: 'claims', label: 'Claims', noun: 'claim' },
  { tableName: 'receipts', label: 'Receipts', noun: 'receipt' },
  { tableName: 'journeys', label: 'Journeys', noun: 'journey' },
  { tableName: 'vehicles', label: 'Vehicles', noun: 'vehicle' },
  { tableName: 'customRates', label: 'Your rates', noun: 'rate' },
] as const;

export type RecordCounts = Record<(typeof COUNTED_TABLES)[number]['tableName'], number>;

export function countBackupRecords(tables: TableRows): RecordCounts {
  return {
    events: tables.events.length,
    claims: tables.claims.length,
    receipts: tables.receipts.length,
    journeys: tables.journeys.length,
    vehicles: tables.vehicles.length,
    customRates: tables.customRates.length,
  };
}

/** "3 events, 12 claims and 1 vehicle", or null when every count is 0. */
export function formatRecordCounts(counts: RecordCounts): string | null {
  const phrases = COUNTED_TABLES.filter(({ tableName }) => counts[tableName] > 0).map(
    ({ tableName, noun }) => formatCount(counts[tableName], noun).replace(' ', NO_BREAK_SPACE),
  );
  const lastPhrase = phrases.pop() ?? null;

  return phrases.length === 0 ? lastPhrase : `${phrases.join(', ')} and ${lastPhrase}`;
}
