import { expect } from '@playwright/test';

import { buildReaderSettings } from '@dev/seed/factories';
import { buildCompletion } from '@test/provider-server';

import { openApp, test } from './support/app';
import { fillField, getVisibleText, pressButton } from './support/controls';
import { drawImageFile, READER_SEED } from './support/receipts';
import { tryWithReceipt } from './support/trial-reading';

/** Inserts an APP1 segment that holds an empty TIFF directory followed by `marker`. */
function addExifSegment(jpeg: Buffer, marker: string) {
  const payload = Buffer.from(`Exif\0\0MM\0*\0\0\0\x08\0\0\0\0\0\0${marker}`, 'latin1');
  const header = Buffer.of(0xff, 0xe1, 0, payload.length + 2);

  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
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

test('sends a resized image without EXIF data in a trial', async ({ page, baseURL }) => {
  const endpoint = `https://127.0.0.1:${new URL(baseURL).port}`;
  const readerSettings = [buildReaderSettings({ endpoint })];
  const json = buildCompletion('{"total": 18.4, "currency": "GBP"}');
  await page.route(`${endpoint}/chat/completions`, (route) => route.fulfill({ json }));
  await openApp(page, '/ai-reading', { seed: { ...READER_SEED, readerSettings } });
  const file = await drawImageFile(page, 3000, 4000);
  const request = page.waitForRequest(`${endpoint}/chat/completions`, { timeout: 60_000 });

  await tryWithReceipt(page, { ...file, buffer: addExifSegment(file.buffer, 'GPS 51.2N 1.6W') });

  const dataUrl = (await request).postDataJSON().messages[0].content[1].image_url.url;
  const sentSize = await page.evaluate(async (url) => {
    const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
    return { width, height };
  }, dataUrl);
  expect(sentSize).toEqual({ width: 1500, height: 2000 });
  expect(/Exif|GPS 51/.test(atob(dataUrl.split(',')[1]))).toBe(false);
});
