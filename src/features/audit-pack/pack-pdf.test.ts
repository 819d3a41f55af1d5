import { fromByteArray } from 'base64-js';

import { buildClaim, buildEvent, buildReceipt } from '@dev/seed/factories';
import { readExportFile } from '@test/exported-files';
import { buildJpegBytes, createTestServices } from '@test/services';

import { loadAuditPack } from './audit-pack';
import { createPackPdf } from './pack-pdf';

const SEED = {
  events: [buildEvent({ id: 'event', name: '<b>Ex</b> / "A"' })],
  claims: [
    buildClaim({ id: 'dinner', eventId: 'event', date: '2027-01-07', description: 'Dinner' }),
    buildClaim({ id: 'lunch', eventId: 'event', date: '2027-01-06' }),
  ],
  receipts: [
    buildReceipt({ claimId: 'dinner', fileName: 'missing.jpg' }),
    buildReceipt({ claimId: 'dinner', fileName: 'dinner.jpg' }),
    buildReceipt({ claimId: 'lunch', fileName: 'lunch.jpg' }),
  ],
  missingFileNames: ['missing.jpg'],
};

async function exportPdf(services) {
  const pack = await loadAuditPack(services, 'event');

  return readExportFile(services, await createPackPdf(services, pack));
}

it('gives an event with reserved characters a valid file name', async () => {
  const { name } = await exportPdf(await createTestServices(SEED));

  expect(name).toBe('Audit-pack-2027-01-05-b-Ex-b-A.pdf');
});

it('embeds each available image under its claim’s number', async () => {
  const { text } = await exportPdf(await createTestServices(SEED));

  const pages = [...text.matchAll(/<h2>(Claim \d[^<]+)<\/h2>.*?base64,([^"]+)"/gs)];
  expect(pages.map(([, heading, base64]) => [heading, base64])).toEqual([
    ['Claim 1 · receipt 1 of 1', fromByteArray(buildJpegBytes('lunch.jpg'))],
    ['Claim 2 · receipt 2 of 2', fromByteArray(buildJpegBytes('dinner.jpg'))],
  ]);
});

it.each([
  [{ width: 1500, height: 2000 }, 900],
  [{ width: 2000, height: 1500 }, 1200],
  [{ width: 720, height: 5333 }, 720],
])('resizes an image of %j to width=%i', async (size, expectedWidth) => {
  const services = await createTestServices(SEED);

  await exportPdf(services);

  const [, getTargetWidth] = services.imageResizer.resizeImage.mock.calls[0];
  expect(getTargetWidth(size)).toBe(expectedWidth);
});

it('deletes the resized copies and keeps the originals', async () => {
  const services = await createTestServices(SEED);

  await exportPdf(services);

  expect([...services.fileStore.files.keys()].filter((uri) => uri.endsWith('.jpg'))).toEqual([
    'file:///app/documents/receipts/dinner.jpg',
    'file:///app/documents/receipts/lunch.jpg',
  ]);
});
