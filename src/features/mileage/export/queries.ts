import type { Database } from '@/lib/database/database';

import {
  getTaxYearSummary,
  type JourneyWithVehicle,
  listJourneysInTaxYear,
  type TaxYearSummary,
} from '../queries';
import type { TaxYear } from '../tax-year';

/** The source of the preview and of every file. `journeys` is in date order. */
export type MileageLog = { summary: TaxYearSummary; journeys: JourneyWithVehicle[] };

/** Reads in one transaction, so that the summary covers exactly these journeys. */
export function getMileageLog(database: Database, taxYear: TaxYear): Promise<MileageLog> {
  return database.runTransaction(async (transaction) => ({
    summary: await getTaxYearSummary(transaction, taxYear),
    journeys: await listJourneysInTaxYear(transaction, taxYear),
  }));
}
