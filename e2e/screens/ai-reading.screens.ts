import type { Page } from '@playwright/test';

import { openApp, test } from '../support/app';
import {
  captureRoutes,
  captureScreen,
  captureScrolledScreen,
  captureToast,
} from '../support/capture';
import { fillField, getVisibleText, pressButton } from '../support/controls';
import { READER_SEED } from '../support/receipts';
import { tryWithReceipt } from '../support/trial-reading';

function openReadySettings(page: Page, query = {}) {
  return openApp(page, '/ai-reading', { seed: READER_SEED, query: { reader: 'gbp', ...query } });
}

captureRoutes([
  ['ai-reading-off', '/ai-reading', {}, 'Save'],
  ['ai-reading-ready', '/ai-reading', { seed: READER_SEED }, 'Key saved'],
  ['ai-reading-loading', '/ai-reading', { query: { stall: '"reader_settings"' } }, 'AI reading'],
  ['ai-reading-error', '/ai-reading', { query: { fail: '"reader_settings"' } }, 'Retry'],
]);

test('consent', async ({ page }) => {
  await openApp(page, '/ai-reading');

  await page.getByRole('switch').click();

  await captureScreen(page, 'ai-reading-consent');
});

test('validation', async ({ page }) => {
  await openApp(page, '/ai-reading');

  await fillField(page, 'Endpoint', 'http://reader.example/v1');
  await fillField(page, 'API key', 'two words');

  await captureToast(page, 'ai-reading-validation', () => pressButton(page, 'Save'));
});

test('changed provider', async ({ page }) => {
  await openReadySettings(page);

  await fillField(page, 'Endpoint', 'https://gateway.another-provider.example/compatible/v1');

  await captureScrolledScreen(
    page,
    'ai-reading-changed-provider',
    getVisibleText(page, /^This is a different provider/),
  );
});

test('key removal', async ({ page }) => {
  await openReadySettings(page);

  await pressButton(page, 'Remove');

  await captureScreen(page, 'ai-reading-remove-key');
});

for (const [reader, expectedTitle] of [
  ['gbp', 'Saved and working'],
  ['timeout', 'That didn’t work'],
]) {
  test(`trial with reader=${reader}`, async ({ page }) => {
    await openReadySettings(page, { reader });

    await tryWithReceipt(page);

    await captureScrolledScreen(
      page,
      `ai-reading-trial-${reader}`,
      getVisibleText(page, expectedTitle),
    );
  });
}

test('trial with the library denied', async ({ page }) => {
  await openReadySettings(page, { library: 'denied' });

  await pressButton(page, 'Try with a receipt');

  await captureScrolledScreen(
    page,
    'ai-reading-trial-denied',
    getVisibleText(page, 'Couldn’t try it'),
  );
});
