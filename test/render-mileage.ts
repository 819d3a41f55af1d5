import { listJourneysInTaxYear } from '@/features/mileage/queries';
import { selectTaxYear } from '@/features/mileage/selected-tax-year';

import { buildMileageSeed } from './mileage';
import { renderApp } from './render-app';
import { createTestServices } from './services';

/** Renders the app over buildMileageSeed. The tax year store outlives a test, so it is reset. */
export async function renderMileage(initialUrl: string, journeyOverrides: object[] = []) {
  const services = await createTestServices(buildMileageSeed(journeyOverrides));
  selectTaxYear(null);
  await renderApp(initialUrl, services);

  return {
    ...services,
    listSavedJourneys: () => listJourneysInTaxYear(services.database, '2026-27'),
  };
}
