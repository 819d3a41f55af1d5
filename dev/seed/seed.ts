import { insertRows } from '@/lib/database/insert-rows';
import { type ClaimRecord, claims } from '@/lib/database/schema/claims';
import { type EventRecord, events } from '@/lib/database/schema/events';
import {
  type JourneyRecord,
  journeys,
  type TaxYearPaymentRecord,
  taxYearPayments,
} from '@/lib/database/schema/journeys';
import { type CustomRateRecord, customRates } from '@/lib/database/schema/rates';
import { readerSettings, type ReaderSettingsRecord } from '@/lib/database/schema/reader-settings';
import { type ReceiptRecord, receipts } from '@/lib/database/schema/receipts';
import { type VehicleRecord, vehicles } from '@/lib/database/schema/vehicles';
import type { FlagKey, Services } from '@/lib/services/types';

/** The initial state of an onboarded app. */
export type Seed = {
  events?: EventRecord[];
  claims?: ClaimRecord[];
  receipts?: ReceiptRecord[];
  vehicles?: VehicleRecord[];
  journeys?: JourneyRecord[];
  taxYearPayments?: TaxYearPaymentRecord[];
  customRates?: CustomRateRecord[];
  readerSettings?: ReaderSettingsRecord[];
  apiKey?: string;
  flags?: [FlagKey, string][];
  /** The receipts for which no image file is written. */
  missingFileNames?: string[];
};

/** Writes everything except the receipt images to a migrated database and the stores. */
export async function writeSeed(services: Services, seed: Seed): Promise<void> {
  await services.database.runTransaction(async (transaction) => {
    await insertRows(transaction, events, seed.events ?? []);
    await insertRows(transaction, claims, seed.claims ?? []);
    await insertRows(transaction, receipts, seed.receipts ?? []);
    await insertRows(transaction, vehicles, seed.vehicles ?? []);
    await insertRows(transaction, journeys, seed.journeys ?? []);
    await insertRows(transaction, taxYearPayments, seed.taxYearPayments ?? []);
    await insertRows(transaction, customRates, seed.customRates ?? []);
    await insertRows(transaction, readerSettings, seed.readerSettings ?? []);
  });

  if (seed.apiKey !== undefined) {
    await services.secretStore.setApiKey(seed.apiKey);
  }

  services.flagStore.setFlag('onboardedAt', services.clock.getNow().toISOString());
  for (const [key, value] of seed.flags ?? []) {
    services.flagStore.setFlag(key, value);
  }
}

export function listReceiptsWithFiles({
  receipts = [],
  missingFileNames = [],
}: Seed): ReceiptRecord[] {
  return receipts.filter((receipt) => !missingFileNames.includes(receipt.fileName));
}
