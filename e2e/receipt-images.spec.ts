import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { openApp, test } from './support/app';
import { pressButton } from './support/controls';
import { addReceipts, drawImageFile } from './support/receipts';

const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0064 457869660000', // APP1 marker, length, "Exif"
    '4d4d002a 00000008 0002', // big-endian TIFF header, two entries
    '0112 0003 00000001 00060000', // Orientation = 6
    '8825 0004 00000001 00000026 00000000', // offset of the GPS directory
    '0002 0001 0002 00000002 4e000000', // two entries; GPSLatitudeRef = "N"
    '0002 0005 00000003 00000044 00000000', // offset of GPSLatitude
    '00000033 00000001 0000000e 00000001 00000000 00000001', // 51° 14′ 0″
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Adds the file as a receipt, and returns the stored bytes through the viewer's Share button. */
async function storeImage(page: Page, file) {
  await addReceipts(page, [file]);
  await pressButton(page, 'View receipt 1');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');

  return readFile(await (await download).path());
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
  const file = await drawImageFile(page, 4000, 3000);
  const buffer = Buffer.concat([file.buffer.subarray(0, 2), EXIF_SEGMENT, file.buffer.subarray(2)]);

  const storedBytes = await storeImage(page, { ...file, buffer });

  // A clockwise rotation moves the red quadrant from the top left to the top right.
  const image = await inspectImage(page, storedBytes, [[1400, 100]]);
  expect(image).toEqual({ width: 1500, height: 2000, colors: ['f00'] });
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
