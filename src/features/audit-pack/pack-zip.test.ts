import { strFromU8, unzipSync } from 'fflate';

import { buildClaim, buildEvent, buildReceipt } from '@dev/seed/factories';
import { parseCsv, readExportFile } from '@test/exported-files';
import { buildJpegBytes, createTestServices } from '@test/services';
import { listCacheFiles } from '@test/stored-files';

import { loadAuditPack } from './audit-pack';
import { createPackZip } from './pack-zip';

const SEED = {
  events: [buildEvent({ id: 'event' })],
  claims: [
    buildClaim({ id: 'lunch', eventId: 'event', date: '2027-01-06' }),
    buildClaim({
      id: 'dinner',
      eventId: 'event',
      date: '2027-01-07',
      description: 'Dinner',
      status: 'submitted',
    }),
  ],
  receipts: ['first.jpg', 'missing.jpg', 'third.jpg'].map((fileName) =>
    buildReceipt({ claimId: 'dinner', fileName }),
  ),
  missingFileNames: ['missing.jpg'],
};

async function exportEntries(services) {
  const pack = await loadAuditPack(services, 'event');
  const { bytes } = await readExportFile(services, await createPackZip(services, pack));

  return unzipSync(bytes);
}

it('holds the summary, the CSV and the images named by claim number', async () => {
  const entries = await exportEntries(await createTestServices(SEED));

  expect(Object.keys(entries)).toEqual([
    'Summary.pdf',
    'Claims.csv',
    'Receipts/Claim-002-receipt-1.jpg',
    'Receipts/Claim-002-receipt-3.jpg',
  ]);
});

it('copies an image without changing its bytes', async () => {
  const entries = await exportEntries(await createTestServices(SEED));

  expect(entries['Receipts/Claim-002-receipt-3.jpg']).toEqual(buildJpegBytes('third.jpg'));
});

it('lists each claim with its files and what is missing', async () => {
  const entries = await exportEntries(await createTestServices(SEED));

  expect(parseCsv(strFromU8(entries['Claims.csv']))).toMatchObject([
    { 'Claim number': '1', 'Receipt files': '', 'Missing evidence': 'No receipt' },
    {
      'Claim number': '2',
      Date: '2027-01-07',
      Category: 'Subsistence',
      Description: 'Dinner',
      'Amount (£)': '12.00',
      Status: 'Submitted',
      'Submitted on': '2027-01-07',
      'Paid on': '',
      'Receipt files': 'Claim-002-receipt-1.jpg, Claim-002-receipt-3.jpg',
      'Missing evidence': '1 image missing',
    },
  ]);
});

it('deletes the staged files when archiving fails', async () => {
  const services = await createTestServices(SEED);
  services.archiver.zipDirectory = jest.fn().mockRejectedValue(new Error('ENOSPC'));

  await expect(exportEntries(services)).rejects.toThrow('ENOSPC');

  expect(await listCacheFiles(services)).toEqual([]);
});
