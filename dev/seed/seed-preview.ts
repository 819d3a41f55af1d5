import { getLocalDate } from '@/lib/calendar-date';
import type { Database } from '@/lib/database/database';
import { migrateDatabase } from '@/lib/database/migrate';
import { claims } from '@/lib/database/schema/claims';
import { events } from '@/lib/database/schema/events';
import { taxYearPayments } from '@/lib/database/schema/journeys';
import { customRates } from '@/lib/database/schema/rates';
import { vehicles } from '@/lib/database/schema/vehicles';
import { getReceiptUri } from '@/lib/receipt-uri';
import type { Services } from '@/lib/services/types';

import { drawReceiptImage } from './receipt-image';
import { buildSampleSeed } from './sample-seed';
import { listReceiptsWithFiles, type Seed, writeSeed } from './seed';
import type { PreviewOptions } from '../preview-options';

async function hasRecords(database: Database): Promise<boolean> {
  const tables = [events, claims, vehicles, customRates, taxYearPayments];
  const rowCounts = await Promise.all(tables.map((table) => database.$count(table)));

  return rowCounts.some((rowCount) => rowCount > 0);
}

async function loadSeed(services: Services, options: PreviewOptions): Promise<Seed | null> {
  // A test's seed applies once, so that a reload shows only what the app itself stored.
  if (options.seedUrl !== null && services.flagStore.getFlag('onboardedAt') === null) {
    const response = await fetch(options.seedUrl);
    return (await response.json()) as Seed;
  }

  return options.hasSample ? buildSampleSeed(getLocalDate(services.clock.getNow())) : null;
}

/** Writes the seed that the URL selects, into an empty database only. */
export async function seedPreview(services: Services, options: PreviewOptions): Promise<void> {
  const { database, fileStore } = services;
  const seed = await loadSeed(services, options);
  if (seed === null) {
    return;
  }

  await migrateDatabase(database);
  if (await hasRecords(database)) {
    return;
  }

  const claimsById = new Map(seed.claims?.map((claim) => [claim.id, claim]));
  for (const receipt of listReceiptsWithFiles(seed)) {
    const claim = claimsById.get(receipt.claimId);
    if (claim) {
      await fileStore.writeFile(
        getReceiptUri(fileStore, receipt.fileName),
        drawReceiptImage(claim, receipt),
      );
    }
  }

  await writeSeed(services, seed);
}
