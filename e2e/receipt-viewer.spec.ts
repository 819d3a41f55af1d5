import { expect } from '@playwright/test';

import { buildClaim, buildReceipt } from '@dev/seed/factories';

import { openApp, test } from './support/app';
import { getVisibleText, pressButton } from './support/controls';

test.beforeEach(async ({ page }) => {
  const claim = buildClaim();
  const receipts = [buildReceipt({ claimId: claim.id }), buildReceipt({ claimId: claim.id })];
  await openApp(page, `/claims/${claim.id}`, { seed: { claims: [claim], receipts } });
  await pressButton(page, 'View receipt 1');
  // The second page leaves the viewport when the gallery is measured and accepts gestures.
  await page.getByAltText('Photo of receipt 2').waitFor();
  await expect(page.getByAltText('Photo of receipt 2')).not.toBeInViewport();
});

test('pages with the Next button', async ({ page }) => {
  await pressButton(page, 'Next receipt');

  await expect(getVisibleText(page, 'Receipt 2 of 2')).toBeVisible();
  await expect(page.getByAltText('Photo of receipt 2')).toBeInViewport();
});

test('pages with a drag', async ({ page }) => {
  await page.mouse.move(360, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 10 });
  await page.mouse.up();

  await expect(getVisibleText(page, 'Receipt 2 of 2')).toBeVisible();
});

test('zooms with a pinch', async ({ page }) => {
  const image = page.getByAltText('Photo of receipt 1');
  const session = await page.context().newCDPSession(page);

  await session.send('Input.synthesizePinchGesture', {
    x: 195,
    y: 400,
    scaleFactor: 3,
    gestureSourceType: 'touch',
  });

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(600);
});

test('shows the remaining receipt after a deletion', async ({ page }) => {
  await pressButton(page, 'Next receipt');

  await pressButton(page, 'Delete receipt');
  await pressButton(page, 'Delete');

  await expect(page.getByAltText('Photo of receipt 1')).toBeInViewport();
});
