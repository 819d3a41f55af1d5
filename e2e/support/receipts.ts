import type { Page } from '@playwright/test';

import { buildReaderSettings } from '@dev/seed/factories';

import { openFileChooser, pressButton } from './controls';

export const READER_SEED = { readerSettings: [buildReaderSettings()], apiKey: 'test-key' };

export type ImageFile = { name: string; mimeType: string; buffer: Buffer };

/** Draws black bars, 4 px high and 4 px apart, on white, with a red top-left quadrant. */
export async function drawImageFile(page: Page, width = 300, height = 400): Promise<ImageFile> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');

      context.fillStyle = '#fff';
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = '#000';
      for (let top = 0; top < size.height; top += 8) {
        context.fillRect(0, top, size.width, 4);
      }
      context.fillStyle = '#f00';
      context.fillRect(0, 0, size.width / 2, size.height / 2);

      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );

  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer };
}

export async function launchPicker(page: Page, source: 'Camera' | 'Library') {
  await pressButton(page, 'Add receipt');

  return openFileChooser(page, new RegExp(`^${source}`));
}

export async function addReceipts(page: Page, files?: ImageFile[]) {
  const fileChooser = await launchPicker(page, 'Library');

  await fileChooser.setFiles(files ?? [await drawImageFile(page)]);
  await page.getByRole('dialog', { name: 'Add receipt' }).waitFor({ state: 'detached' });
  await page.getByText('Adding…').waitFor({ state: 'detached', timeout: 60_000 });
}
