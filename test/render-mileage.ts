import { listJourneysInTaxYear } from '@/features/mileage/queries';
import { selectTaxYear } from '@/features/mileage/selected-tax-year';

import { buildMileageSeed } from './mileage';
import { openApp } from './render-app';

/** Renders the app over buildMileageSeed. The tax year store outlives a test, so it is reset. */
export async function renderMileage(initialUrl: string, journeyOverrides: object[] = []) {
  selectTaxYear(null);
  const services = await openApp(initialUrl, buildMileageSeed(journeyOverrides));

  return {
    ...services,
    listSavedJourneys: () => listJourneysInTaxYear(services.database, '2026-27'),
  };
}
