import type { Page } from '@playwright/test';

import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import { buildClaim, buildEvent, buildReaderSettings, buildReceipt } from '@dev/seed/factories';
import type { Seed } from '@dev/seed/seed';

import { openApp, test } from '../support/app';
import { captureScreen, captureScrolledScreen, captureSheet } from '../support/capture';
import { getButton, getVisibleText, pressButton } from '../support/controls';
import { addReceipts, launchPicker, READER_SEED } from '../support/receipts';

const GBP_READING = { aiState: 'done', aiTotalHundredths: 1840, aiCurrency: 'GBP' } as const;
const EUR_READING = { aiState: 'done', aiTotalHundredths: 2650, aiCurrency: 'EUR' } as const;
const FAILED_READING = { aiState: 'failed', aiFailureReason: 'offline' } as const;

async function openClaim(page: Page, readings: Partial<ReceiptRecord>[], seed: Seed = READER_SEED) {
  const event = buildEvent({
    name: 'Range week',
    countryCode: 'GB',
    dailyRatePence: 3000,
    rateLabel: 'jsp752',
  });
  const claim = buildClaim({ eventId: event.id });
  const receipts = readings.map((reading) => buildReceipt({ claimId: claim.id, ...reading }));

  await openApp(page, `/claims/${claim.id}`, {
    seed: { ...seed, events: [event], claims: [claim], receipts },
  });
  await getButton(page, 'Save claim').waitFor();
}

for (const [state, readings] of Object.entries({
  suggested: [GBP_READING],
  matching: [{ ...GBP_READING, aiTotalHundredths: 1200 }],
  foreign: [EUR_READING],
  failed: [FAILED_READING],
  several: [GBP_READING, EUR_READING, GBP_READING, FAILED_READING],
})) {
  test(`form: ${state}`, async ({ page }) => {
    await openClaim(page, readings);

    await captureScreen(page, `receipts-${state}`);
  });
}

test('form: limit', async ({ page }) => {
  await openClaim(page, Array(10).fill({}));

  await captureScrolledScreen(page, 'receipts-limit', getVisibleText(page, '10 of 10'));
});

test('form: reading', async ({ page }) => {
  // The request is intercepted and never answered.
  await page.route('https://reader.example/**', () => {});
  await openClaim(page, [FAILED_READING]);

  await pressButton(page, 'Retry');
  await getVisibleText(page, 'Reading the total…').waitFor();

  await captureScreen(page, 'receipts-reading');
});

test('form: AI reading without a key', async ({ page }) => {
  await openClaim(page, [{}], { readerSettings: [buildReaderSettings()] });

  await captureScrolledScreen(page, 'receipts-no-key', getButton(page, /^AI reading needs a key/));
});

test('form: processing', async ({ page }) => {
  await openClaim(page, [{}]);

  await launchPicker(page, 'Library');
  await pressButton(page, 'Close sheet');

  await captureScrolledScreen(page, 'receipts-processing', getVisibleText(page, 'Adding…'));
});

test('form: unreadable image', async ({ page }) => {
  await openClaim(page, []);

  await addReceipts(page, [{ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') }]);

  await captureScrolledScreen(
    page,
    'receipts-unreadable',
    getVisibleText(page, '1 receipt not added'),
  );
});

test('sheet', async ({ page }) => {
  await openApp(page, '/claims/new');

  await captureSheet(page, 'receipts-sheet', () => pressButton(page, 'Add receipt'));
});

for (const source of ['camera', 'library']) {
  test(`sheet: ${source} denied`, async ({ page }) => {
    await openApp(page, '/claims/new', { query: { [source]: 'denied' } });

    await captureSheet(page, `receipts-${source}-denied`, async () => {
      await pressButton(page, 'Add receipt');
      // click() scrolls its target into view, which displaces a sheet that is still opening.
      await getButton(page, new RegExp(`^${source}`, 'i')).dispatchEvent('click');
    });
  });
}

test('viewer', async ({ page }) => {
  await openClaim(page, [{}], {});

  await pressButton(page, 'View receipt 1');

  await captureScreen(page, 'viewer');
});

for (const [state, reading] of Object.entries({ failed: FAILED_READING, foreign: EUR_READING })) {
  test(`viewer: ${state}`, async ({ page }) => {
    await openClaim(page, [{}, reading, {}]);

    await pressButton(page, 'View receipt 2');

    await captureScreen(page, `viewer-${state}`);
  });
}

test('viewer: missing file', async ({ page }) => {
  await openClaim(page, [{ fileName: 'missing.jpg' }], { missingFileNames: ['missing.jpg'] });

  await pressButton(page, 'View receipt 1');

  await captureScreen(page, 'viewer-missing');
});

test('viewer: delete dialog', async ({ page }) => {
  await openClaim(page, [{}]);

  await pressButton(page, 'View receipt 1');
  await pressButton(page, 'Delete receipt');

  await captureScreen(page, 'viewer-delete');
});
