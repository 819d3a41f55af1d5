import { expect, type Page } from '@playwright/test';

import { buildReaderSettings } from '@dev/seed/factories';
import { buildCompletion } from '@test/provider-server';

import { openApp, test } from './support/app';
import { fillField, getVisibleText, pressButton } from './support/controls';
import { addExifSegment } from './support/exif';
import { drawImageFile, READER_SEED } from './support/receipts';
import { tryWithReceipt } from './support/trial-reading';

/** Runs a trial against an intercepted endpoint, and returns the data URL of the image it sent. */
async function captureSentImage(page: Page, baseURL: string, file) {
  const endpoint = `https://127.0.0.1:${new URL(baseURL).port}`;
  const readerSettings = [buildReaderSettings({ endpoint })];
  const json = buildCompletion('{"total": 18.4, "currency": "GBP"}');
  await page.route(`${endpoint}/chat/completions`, (route) => route.fulfill({ json }));
  await openApp(page, '/ai-reading', { seed: { ...READER_SEED, readerSettings } });

  const request = page.waitForRequest(`${endpoint}/chat/completions`, { timeout: 60_000 });
  await tryWithReceipt(page, file);

  return (await request).postDataJSON().messages[0].content[1].image_url.url;
}

test('sets up AI reading from the Settings switch', async ({ page }) => {
  await openApp(page, '/settings', { query: { reader: 'gbp' } });

  await page.getByRole('switch', { name: 'AI receipt reading' }).click();
  await pressButton(page, 'Agree and turn on');
  await fillField(page, 'Endpoint', 'https://reader.example/v1');
  await fillField(page, 'Model', 'vision-model');
  await fillField(page, 'API key', 'test-key');
  await tryWithReceipt(page);
  await getVisibleText(page, 'The total was read as £18.40.').waitFor();
  await pressButton(page, 'Close');

  await expect(page.getByRole('button', { name: /On\. Only the photo is sent/ })).toBeVisible();
});

test('sends a resized image in a trial', async ({ page, baseURL }) => {
  const file = await drawImageFile(page, 3000, 4000);

  const dataUrl = await captureSentImage(page, baseURL, file);

  const sentSize = await page.evaluate(async (url) => {
    const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
    return { width, height };
  }, dataUrl);
  expect(sentSize).toEqual({ width: 1500, height: 2000 });
});

test('sends no EXIF data in a trial', async ({ page, baseURL }) => {
  const file = addExifSegment(await drawImageFile(page));

  const dataUrl = await captureSentImage(page, baseURL, file);

  const sentBytes = Buffer.from(dataUrl.split(',')[1], 'base64');
  expect(sentBytes.includes('Exif')).toBe(false);
});
