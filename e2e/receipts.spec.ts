import { expect } from '@playwright/test';

import { buildClaim, buildReceipt } from '@dev/seed/factories';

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

test.describe('the viewer', () => {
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
});
