import { test as baseTest } from '@playwright/test';

import { openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { getVisibleText, pressButton } from '../support/controls';
import { READER_SEED } from '../support/receipts';

test('start-up error', async ({ page }) => {
  await openApp(page, '/', { query: { fail: 'user_version' } });

  await captureScreen(page, 'startup-error');
});

// React logs the error that it catches, so this test cannot use the console check.
baseTest('render error', async ({ page }) => {
  await openApp(page, '/settings', { seed: READER_SEED });
  await page.evaluate(() => {
    Intl.DateTimeFormat = undefined;
  });

  await pressButton(page, 'AI provider and key');
  await getVisibleText(page, 'Something went wrong').waitFor();

  await captureScreen(page, 'render-error');
});

test('unknown link', async ({ page }) => {
  await openApp(page, '/no-such-screen');

  await captureScreen(page, 'not-found');
});
