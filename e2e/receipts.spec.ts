import { expect } from '@playwright/test';

import { openApp, test } from './support/app';
import { fillField, getButton, getVisibleText, pressButton, selectTab } from './support/controls';
import { addReceipts, launchPicker, READER_SEED } from './support/receipts';

test('acceptance check 5: a denied camera offers Library and a settings link', async ({ page }) => {
  await openApp(page, '/claims/new', { query: { camera: 'denied' } });

  await pressButton(page, 'Add receipt');
  await pressButton(page, /^Camera/);

  await expect(getVisibleText(page, 'Daysack can’t use the camera')).toBeVisible();
  await expect(getButton(page, /^Library/)).toBeInViewport();
  await expect(getButton(page, 'Open phone settings')).toBeInViewport();
});

test('acceptance check 6: offline, a reading fails and a manual amount saves', async ({ page }) => {
  await openApp(page, '/claims/new', { seed: READER_SEED, query: { reader: 'gbp' } });
  await getButton(page, 'Add receipt').waitFor();
  await page.context().setOffline(true);

  await addReceipts(page);

  await expect(getVisibleText(page, /^You’re offline/)).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await fillField(page, 'Amount', '9.80');
  await pressButton(page, 'Save claim');
  await selectTab(page, 'Claims');

  await expect(getButton(page, /£9\.80/)).toBeVisible();
});

test('acceptance check 7: a suggestion changes the amount only when confirmed', async ({
  page,
}) => {
  await openApp(page, '/claims/new', { seed: READER_SEED, query: { reader: 'gbp' } });
  await fillField(page, 'Amount', '5');

  await addReceipts(page);

  await expect(getVisibleText(page, 'Suggested, please check')).toBeVisible();
  await expect(page.getByLabel('Amount')).toHaveValue('5');

  await pressButton(page, 'Use £18.40');

  await expect(page.getByLabel('Amount')).toHaveValue('18.40');
});

test('restores the form when the page reloads while the camera is open', async ({ page }) => {
  await openApp(page, '/claims/new');
  await fillField(page, 'Amount', '18,4');
  await addReceipts(page);
  await launchPicker(page, 'Camera');

  await page.reload();

  await expect(page.getByLabel('Amount')).toHaveValue('18,4');
  await expect(getButton(page, 'View receipt 1').locator('img')).toBeVisible();
});
