import { clearTemporaryFiles } from '@/lib/temporary-files';
import { buildClaim, buildReceipt } from '@dev/seed/factories';
import { createTestServices } from '@test/services';

import { deleteReceiptFiles } from './receipt-files';
import { shareReceipt } from './share-receipt';

const receipt = buildReceipt({
  claimId: 'claim',
  fileName: 'stored.jpg',
  createdAt: '2027-01-07T12:00:00.000Z',
});

function createServices(description = 'Hotel') {
  const claim = buildClaim({ id: 'claim', date: '2027-01-05', description });

  return createTestServices({ claims: [claim], receipts: [receipt] });
}

function getSharedFileName({ shareSheet }) {
  const [uri] = shareSheet.shareFile.mock.lastCall;

  return uri.split('/').at(-1);
}

it.each([
  ['Airport train', 'Receipt-1-2027-01-05-Airport-train.jpg'],
  ['../Café: 50% off?', 'Receipt-1-2027-01-05-Café-50-off.jpg'],
  ['', 'Receipt-1-2027-01-05.jpg'],
])('names the receipt of the claim "%s" %s', async (description, expectedFileName) => {
  const services = await createServices(description);

  await shareReceipt(services, receipt, 0);

  expect(getSharedFileName(services)).toBe(expectedFileName);
});

it('names the receipt of an unsaved claim by the day on which it was added', async () => {
  const services = await createServices();

  await shareReceipt(services, { ...receipt, claimId: 'unsaved' }, 0);

  expect(getSharedFileName(services)).toBe('Receipt-1-2027-01-07.jpg');
});

it('deletes the shared copy with the receipt', async () => {
  const services = await createServices();
  await shareReceipt(services, receipt, 0);

  await deleteReceiptFiles(services.fileStore, ['stored.jpg']);

  expect(services.fileStore.files.size).toBe(0);
});

it('keeps the shared copy when a save deletes no receipt', async () => {
  const services = await createServices();
  await shareReceipt(services, receipt, 0);

  await deleteReceiptFiles(services.fileStore, []);

  expect(services.fileStore.files.size).toBe(2);
});

it('keeps only the stored image after the next launch', async () => {
  const services = await createServices();
  await shareReceipt(services, receipt, 0);

  await clearTemporaryFiles(services.fileStore);

  expect([...services.fileStore.files.keys()]).toEqual([
    'file:///app/documents/receipts/stored.jpg',
  ]);
});
