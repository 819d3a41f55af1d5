import { expect } from '@playwright/test';

import { test } from './support/app';
import { getVisibleText, selectTab } from './support/controls';
import { completeOnboarding } from './support/onboarding';

test('acceptance check 1: a fresh install has no events, and AI reading is off', async ({
  page,
}) => {
  await completeOnboarding(page);

  await expect(getVisibleText(page, 'No events yet')).toBeVisible();
  await selectTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'AI receipt reading' })).not.toBeChecked();
});

test('skips onboarding on the next launch', async ({ page }) => {
  await completeOnboarding(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Events', exact: true })).toBeVisible();
});
