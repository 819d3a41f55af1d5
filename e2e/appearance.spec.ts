import { expect, type Page } from '@playwright/test';

import { openApp, test } from './support/app';

const LIGHT_THEME_TEXT_COLOR = 'rgb(18, 26, 23)';
const DARK_THEME_TEXT_COLOR = 'rgb(236, 241, 238)';

async function selectAppearance(page: Page, label: string) {
  await page.getByRole('radio', { name: new RegExp(`^${label}`) }).click();
}

test('keeps the dark appearance after a restart', async ({ page }) => {
  await openApp(page, '/appearance');
  await selectAppearance(page, 'Dark');

  await page.reload();

  await expect(page.getByRole('heading')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('overrides a dark system theme with the light appearance', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page, '/appearance');

  await selectAppearance(page, 'Light');

  await expect(page.getByRole('heading')).toHaveCSS('color', LIGHT_THEME_TEXT_COLOR);
});

test('follows the system theme again after System is selected', async ({ page }) => {
  await openApp(page, '/appearance');
  await selectAppearance(page, 'Light');
  await selectAppearance(page, 'System');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByRole('heading')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});
