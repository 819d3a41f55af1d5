import { claims } from '@/lib/database/schema/claims';
import { events } from '@/lib/database/schema/events';
import { journeys, taxYearPayments } from '@/lib/database/schema/journeys';
import { allowanceRates, customRates, rateTableInfo } from '@/lib/database/schema/rates';
import { receipts } from '@/lib/database/schema/receipts';
import { vehicles } from '@/lib/database/schema/vehicles';

/** Every table except reader_settings: the AI endpoint and consent belong to one device. */
export const BACKUP_TABLES = {
  allowanceRates,
  rateTableInfo,
  customRates,
  events,
  claims,
  receipts,
  vehicles,
  journeys,
  taxYearPayments,
};

export type TableName = keyof typeof BACKUP_TABLES;

export type TableRows = { [Name in TableName]: (typeof BACKUP_TABLES)[Name]['$inferSelect'][] };
