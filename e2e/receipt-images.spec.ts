import { expect, type Page } from '@playwright/test';

import { openApp, test } from './support/app';
import { pressButton } from './support/controls';
import { addExifSegment } from './support/exif';
import { addReceipts, drawImageFile } from './support/receipts';
import { captureSharedFile } from './support/shared-file';

/** Adds the file as a receipt, and returns the stored bytes through the viewer's Share button. */
async function storeImage(page: Page, file) {
  await addReceipts(page, [file]);
  await pressButton(page, 'View receipt 1');
  const { bytes } = await captureSharedFile(page, 'Share');

  return bytes;
}

/** Returns the image's size and the colour at each point, with each channel rounded to 0 or f. */
function inspectImage(page: Page, bytes: Buffer, points: [number, number][]) {
  return page.evaluate(
    async (input) => {
      const image = Object.assign(new Image(), { src: input.dataUrl });
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d', {
        willReadFrequently: true,
      });
      context.drawImage(image, 0, 0);

      const colors = input.points.map(([left, top]) => {
        const channels = [...context.getImageData(left, top, 1, 1).data.slice(0, 3)];
        return channels.map((channel) => (channel > 127 ? 'f' : '0')).join('');
      });

      return { width: image.width, height: image.height, colors };
    },
    { dataUrl: `data:image/jpeg;base64,${bytes.toString('base64')}`, points },
  );
}

test('stores a rotated photo upright at 1500 × 2000 without its position', async ({ page }) => {
  await openApp(page, '/claims/new');
  const file = addExifSegment(await drawImageFile(page, 4000, 3000));

  const storedBytes = await storeImage(page, file);

  // A clockwise rotation moves the red quadrant from the top left to the top right.
  const image = await inspectImage(page, storedBytes, [[1400, 100]]);
  expect(image).toEqual({ width: 1500, height: 2000, colors: ['f00'] });
  expect(storedBytes.includes('Exif')).toBe(false);
});

test('removes the position from a photo that needs no resizing', async ({ page }) => {
  await openApp(page, '/claims/new');
  const file = addExifSegment(await drawImageFile(page, 400, 300));

  const storedBytes = await storeImage(page, file);

  expect(storedBytes.includes('Exif')).toBe(false);
});

test('stores a 1080 × 8000 screenshot 720 px wide with distinct 4 px lines', async ({ page }) => {
  await openApp(page, '/claims/new');

  const storedBytes = await storeImage(page, await drawImageFile(page, 1080, 8000));

  const image = await inspectImage(page, storedBytes, [
    [600, 1],
    [600, 4],
    [600, 6],
    [600, 9],
  ]);
  expect(image).toEqual({ width: 720, height: 5333, colors: ['000', 'fff', '000', 'fff'] });
});
