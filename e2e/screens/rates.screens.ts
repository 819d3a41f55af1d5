import type { Page } from '@playwright/test';

import { buildSampleSeed } from '@dev/seed/sample-seed';
import { NOW, TODAY } from '@test/fixed-clock';

import { openApp, test } from '../support/app';
import { captureRoutes, captureScreen, captureToast } from '../support/capture';
import { getVisibleText, pressButton } from '../support/controls';

const sample = { seed: buildSampleSeed(TODAY) };
const largest = {
  seed: { customRates: [{ countryCode: 'GS', dailyRatePence: 10_000_000, updatedAt: NOW }] },
};

async function importRateFile(page: Page, dailyRate: unknown) {
  const rates = [
    { countryCode: 'DE', countryName: 'Germany', dailyRate, effectiveFrom: '2026-04-01' },
  ];
  const buffer = Buffer.from(JSON.stringify({ version: '2027-04', rates }));
  await openApp(page, '/rates/table');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import a rate file');
  await (await fileChooser).setFiles({ name: 'rates.json', mimeType: 'application/json', buffer });
}

captureRoutes([
  ['rates-list', '/rates', sample, 'All countries'],
  ['rates-largest', '/rates', largest, 'All countries'],
  ['rates-loading', '/rates', { query: { stall: 'from "custom_rates"' } }, 'Daily rates'],
  ['rates-error', '/rates', { query: { fail: 'from "custom_rates"' } }, 'Retry'],
  ['rates-guide', '/rates/guide', {}, 'A cap, not a payment'],
  ['rates-country-estimate', '/rates/DE', {}, 'Create event here'],
  ['rates-country-uk', '/rates/GB', {}, 'Create event here'],
  ['rates-country-custom', '/rates/NO', sample, 'Create event here'],
  ['rates-country-no-rate', '/rates/GS', {}, 'Create event here'],
  ['rates-country-largest', '/rates/GS', largest, 'Create event here'],
  ['rates-custom-rate-form', '/rates/NO/custom-rate', sample, 'Save rate'],
  ['rates-table', '/rates/table', {}, 'Built in'],
]);

for (const [searchText, resultText, name] of [
  ['falklands', 'Falkland Islands', 'rates-search'],
  ['zzqxw', 'No country found', 'rates-no-match'],
]) {
  test(name, async ({ page }) => {
    await openApp(page, '/rates');
    await page.getByRole('searchbox').fill(searchText);
    await getVisibleText(page, resultText).waitFor();

    await captureScreen(page, name);
  });
}

test('custom rate validation', async ({ page }) => {
  await openApp(page, '/rates/GS/custom-rate');

  await captureToast(page, 'rates-custom-rate-validation', () => pressButton(page, 'Save rate'));
});

test('custom rate removal dialog', async ({ page }) => {
  await openApp(page, '/rates/NO', sample);
  await pressButton(page, 'Remove your rate');

  await captureScreen(page, 'rates-remove-custom');
});

test('invalid rate file', async ({ page }) => {
  await importRateFile(page, 'twelve');
  await page.getByRole('alert').waitFor();

  await captureScreen(page, 'rates-import-invalid');
});

test('rate import confirmation', async ({ page }) => {
  await importRateFile(page, 48);
  await page.getByRole('dialog').waitFor();

  await captureScreen(page, 'rates-import-confirm');
});

test('imported rate table', async ({ page }) => {
  await importRateFile(page, 48);

  await captureToast(page, 'rates-table-imported', () => pressButton(page, 'Replace table'));
});
