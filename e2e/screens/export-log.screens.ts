import { buildJourney, buildVehicle } from '@dev/seed/factories';

import { openApp, test } from '../support/app';
import { captureRoutes, captureScreen, captureScrolledScreen } from '../support/capture';
import { getButton } from '../support/controls';
import { buildLogSeed } from '../support/export-seeds';
import { captureDocument } from '../support/shared-file';

const PATH = '/mileage/export?taxYear=2026-27';
const LOG_SQL = 'inner join "vehicles"';

const LARGEST_VALUES_SEED = {
  vehicles: [
    buildVehicle({ id: 'car', registration: 'WWWW 1234 WWWWW' }),
    buildVehicle({ id: 'bicycle', kind: 'bicycle', registration: null, fuelType: null }),
  ],
  journeys: [
    buildJourney({
      vehicleId: 'car',
      date: '2027-05-28',
      fromLocation:
        'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch Army Reserve Centre',
      toLocation: 'Joint Headquarters, Mönchengladbach',
      startPostcode: null,
      endPostcode: null,
      purpose: 'Multinational logistics planning conference. '.repeat(3).slice(0, 120),
      distanceTenthsOfMile: 200_000,
      mmaPencePer100Miles: 50_000,
    }),
    buildJourney({ vehicleId: 'bicycle', date: '2027-05-29', mmaPencePer100Miles: 1875 }),
  ],
  taxYearPayments: [{ taxYear: '2027-28', otherPaymentsPence: 10_000_000 }],
};

captureRoutes([
  ['export-log-complete', PATH, { seed: buildLogSeed(60) }, 'Share as'],
  ['export-log-missing-postcodes', PATH, { seed: buildLogSeed(60, [1, 14, 40]) }, 'Share as'],
  ['export-log-empty', PATH, {}, 'Nothing to export yet'],
  ['export-log-loading', PATH, { query: { stall: LOG_SQL } }, 'Export 2026-27'],
  ['export-log-error', PATH, { query: { fail: LOG_SQL } }, 'Retry'],
]);

test('log with the largest values and unconfirmed rates', async ({ page }) => {
  await openApp(page, '/mileage/export?taxYear=2027-28', { seed: LARGEST_VALUES_SEED });
  await getButton(page, /^PDF/).waitFor();

  await captureScreen(page, 'export-log-largest');
  await captureScrolledScreen(page, 'export-log-longest-row', getButton(page, /^Llanfair/));
  await captureDocument(page, 'export-log-largest');
});

test('printed log of 300 journeys', async ({ page }) => {
  await openApp(page, PATH, { seed: buildLogSeed(300, [1, 14, 40]) });

  await captureDocument(page, 'export-log-300-journeys');
});
