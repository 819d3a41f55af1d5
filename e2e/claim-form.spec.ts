import { expect } from '@playwright/test';

import { buildClaim } from '@dev/seed/factories';

import { openApp, test } from './support/app';
import { fillField, getButton, getVisibleText, pressButton } from './support/controls';

test('saves an edit that survives a reload', async ({ page }) => {
  const claim = buildClaim();
  await openApp(page, `/claims/${claim.id}`, { seed: { claims: [claim] } });

  await fillField(page, 'Amount', '80,6');
  await pressButton(page, 'Save claim');
  await getVisibleText(page, 'Claim saved').waitFor();
  await page.goto(`/claims/${claim.id}`);

  await expect(page.getByLabel('Amount')).toHaveValue('80.60');
});
