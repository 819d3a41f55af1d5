import { expect, type Page } from '@playwright/test';

import { openApp, test } from './support/app';
import { getVisibleText, pressButton, selectTab } from './support/controls';

async function completeOnboarding(page: Page) {
  await openApp(page, '/', { seed: null });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Get started');
  await page.getByRole('tablist').waitFor();
}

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
