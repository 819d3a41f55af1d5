import { expect } from '@playwright/test';

import { buildClaim } from '@dev/seed/factories';

import { openApp, test } from './support/app';
import { fillField, getButton, getVisibleText, pressButton, selectTab } from './support/controls';

test('acceptance check 12: an amount of 0 shows an error and saves nothing', async ({ page }) => {
  await openApp(page, '/claims/new');

  await fillField(page, 'Amount', '0');
  await pressButton(page, 'Save claim');

  await expect(getVisibleText(page, 'Enter an amount above £0.00')).toBeVisible();
  await page.goto('/claims');
  await expect(getVisibleText(page, 'No claims yet')).toBeVisible();
});

test('focuses the amount of a new claim', async ({ page }) => {
  await openApp(page, '/claims/new');

  await expect(page.getByLabel('Amount')).toBeFocused();
});

test('saves an edit that survives a reload', async ({ page }) => {
  const claim = buildClaim();
  await openApp(page, `/claims/${claim.id}`, { seed: { claims: [claim] } });

  await fillField(page, 'Amount', '80,6');
  await pressButton(page, 'Save claim');
  await getVisibleText(page, 'Claim saved').waitFor();
  await page.goto(`/claims/${claim.id}`);

  await expect(page.getByLabel('Amount')).toHaveValue('80.60');
});

test('defaults to the local date at 00:30 British Summer Time', async ({ page }) => {
  await openApp(page, '/claims/new', { now: '2026-04-05T23:30:00.000Z' });

  await expect(getButton(page, 'Date: Today')).toBeVisible();
  await expect(getVisibleText(page, 'Submit by 5 Jul')).toBeVisible();
});

test('saves one claim for a double click', async ({ page }) => {
  await openApp(page, '/claims/new');
  await fillField(page, 'Amount', '12');
  await fillField(page, 'Description', 'Dinner');

  await getButton(page, 'Save claim').dblclick();
  await selectTab(page, 'Claims');

  await expect(getVisibleText(page, 'Dinner')).toHaveCount(1);
});
