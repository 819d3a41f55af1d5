import { expect } from '@playwright/test';

import { openApp, test } from './support/app';
import { pressButton } from './support/controls';

/** Runs in the page, because Playwright waits for a button to stop moving. */
async function closeSheetOnFirstFrame() {
  const selector = '[aria-label="Close sheet"]';

  while (document.querySelector(selector) === null) {
    await new Promise(requestAnimationFrame);
  }
  document.querySelector(selector).click();
}

test('removes a sheet that is closed before it has opened', async ({ page }) => {
  await openApp(page, '/claims/new');

  await Promise.all([page.evaluate(closeSheetOnFirstFrame), pressButton(page, 'Add receipt')]);

  await expect(page.getByRole('dialog', { name: 'Add receipt' })).toHaveCount(0);
});
