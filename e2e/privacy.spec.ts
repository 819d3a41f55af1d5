import { expect, type Page } from '@playwright/test';

import { buildReaderSettings } from '@dev/seed/factories';
import { buildSampleSeed } from '@dev/seed/sample-seed';
import { TODAY } from '@test/fixed-clock';

import { openApp, test } from './support/app';
import { fillField, pressButton, selectTab } from './support/controls';
import { addReceipts } from './support/receipts';
import { captureSharedFile } from './support/shared-file';

async function visitScreen(
  page: Page,
  buttonName: string | RegExp,
  shareButtonName?: string | RegExp,
) {
  await pressButton(page, buttonName);
  if (shareButtonName) {
    await captureSharedFile(page, shareButtonName);
  }
  await pressButton(page, 'Back');
}

async function visitEveryFeature(page: Page) {
  await visitScreen(page, 'Rates');
  await pressButton(page, /^Ex Pine Marten/);
  await visitScreen(page, 'Day by day');
  await visitScreen(page, 'Audit pack', /^PDF/);
  await pressButton(page, 'Back');

  await selectTab(page, 'Claims');
  await pressButton(page, 'Add claim');
  await fillField(page, 'Amount', '12');
  await addReceipts(page);
  await pressButton(page, 'Save claim');

  await selectTab(page, 'Mileage');
  await visitScreen(page, 'Export log', /^PDF/);

  await selectTab(page, 'Settings');
  await visitScreen(page, /^Vehicles/);
  await visitScreen(page, /^Backup and restore/, 'Export backup');
  await visitScreen(page, /^About Daysack/);
}

test('with AI reading off, no feature makes an outside request', async ({
  page,
  context,
  baseURL,
}) => {
  const requestUrls: URL[] = [];
  context.on('request', (request) => requestUrls.push(new URL(request.url())));
  const readerSettings = [buildReaderSettings({ aiEnabled: false, aiConsentAt: null })];
  await openApp(page, '/', {
    seed: { ...buildSampleSeed(TODAY), readerSettings, apiKey: 'stored-key' },
  });

  await visitEveryFeature(page);
  await page.clock.fastForward('05:00');

  const origins = requestUrls.filter((url) => url.protocol !== 'data:').map((url) => url.origin);
  expect([...new Set(origins)]).toEqual([baseURL]);
});
