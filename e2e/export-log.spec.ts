import { expect } from '@playwright/test';

import { buildJourney, buildVehicle } from '@dev/seed/factories';
import { extractText, parseCsv } from '@test/exported-files';

import { openApp, test } from './support/app';
import { getVisibleText, pressButton } from './support/controls';
import { buildLogSeed } from './support/export-seeds';
import { captureSharedFile } from './support/shared-file';

test('acceptance check 11: Export log shares a CSV with one row per journey', async ({ page }) => {
  await openApp(page, '/mileage', { seed: buildLogSeed(3) });

  await pressButton(page, 'Export log');
  const { name, text } = await captureSharedFile(page, /^CSV/);

  expect(name).toBe('Mileage-log-2026-27.csv');
  expect(parseCsv(text)).toMatchObject([
    { Date: '2026-04-06', To: 'Brize Norton', Miles: '44.0' },
    { Date: '2026-04-07', To: 'Blandford Camp', Miles: '38.5' },
    { Date: '2026-04-08', To: 'Merville Barracks, Colchester', Miles: '124.2' },
  ]);
});

// MMA rounds per journey (13 × 18.75p, three times) and the approved amount once (37.5 × 55p).
test('the screen, the CSV, the summary and the PDF agree to the penny', async ({ page }) => {
  const journeys = Array.from({ length: 3 }, () =>
    buildJourney({ vehicleId: 'car', distanceTenthsOfMile: 125, mmaPencePer100Miles: 1875 }),
  );
  await openApp(page, '/mileage/export?taxYear=2026-27', {
    seed: { vehicles: [buildVehicle({ id: 'car' })], journeys },
  });

  const csv = await captureSharedFile(page, /^CSV/);
  const summary = await captureSharedFile(page, /^Text summary/);
  const pdf = await captureSharedFile(page, /^PDF/);

  await expect(page.getByRole('group', { name: 'Approved: £20.63' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Received: £7.32' })).toBeVisible();
  await expect(getVisibleText(page, '£13.31')).toBeVisible();
  expect(parseCsv(csv.text).map((row) => row['MMA amount (£)'])).toEqual(['2.44', '2.44', '2.44']);
  expect(summary.text).toContain(
    'Approved amount: £20.63\nMMA received: £7.32\nRelief to claim: £13.31',
  );
  expect(extractText(pdf.text)).toMatch(
    /Approved amount £20\.63 MMA received £7\.32 Relief to claim £13\.31 .* Total 37\.5 £7\.32$/,
  );
});
