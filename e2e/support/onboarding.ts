import type { Page } from '@playwright/test';

import { openApp } from './app';
import { pressButton } from './controls';

export async function completeOnboarding(page: Page) {
  await openApp(page, '/', { seed: null });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Get started');
  await page.getByRole('tablist').waitFor();
}
