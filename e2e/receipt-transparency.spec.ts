import { expect, type Page } from '@playwright/test';

import { openApp, test } from './support/app';
import { getButton } from './support/controls';
import { addReceipts } from './support/receipts';

/** Draws black text on a 600 × 800 PNG, over a background with a transparent margin. */
async function drawPngFile(page: Page, background: { color: string; margin: number }) {
  const dataUrl = await page.evaluate(({ color, margin }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
    const context = canvas.getContext('2d');

    context.fillStyle = color;
    context.fillRect(margin, margin, 600 - 2 * margin, 800 - 2 * margin);
    context.fillStyle = '#000';
    context.fillText('Total £18.40', 270, 400);

    return canvas.toDataURL('image/png');
  }, background);

  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'receipt.png', mimeType: 'image/png', buffer };
}

test('refuses black text on a transparent background', async ({ page }) => {
  await openApp(page, '/claims/new');

  await addReceipts(page, [await drawPngFile(page, { color: 'transparent', margin: 0 })]);

  await expect(page.getByRole('alert')).toContainText('see-through background');
  await expect(page.getByText('0 of 10')).toBeVisible();
});

for (const margin of [0, 60]) {
  test(`stores a white PNG with a transparent margin of ${margin} px`, async ({ page }) => {
    await openApp(page, '/claims/new');

    await addReceipts(page, [await drawPngFile(page, { color: '#fff', margin })]);

    await expect(getButton(page, 'View receipt 1')).toBeVisible();
  });
}
