import { receipts } from '@/lib/database/schema/receipts';
import { getReceiptsDirectoryUri, getReceiptUri } from '@/lib/receipt-uri';
import { buildClaim, buildReceipt } from '@dev/seed/factories';
import { writePickedImages } from '@test/pickers';
import { createTestServices } from '@test/services';
import { listAllFileNames } from '@test/stored-files';

import { writeFormDraft } from './form-draft';
import { loadClaimState, loadNewClaimState } from './initial-state';
import { recoverInterruptedWork } from './recovery';

const claim = buildClaim();

beforeEach(() => jest.useFakeTimers());

function writeReceiptFile({ fileStore }, fileName: string) {
  return fileStore.writeFile(getReceiptUri(fileStore, fileName), 'image');
}

async function listFileNamesAfterCleanup({ fileStore }) {
  await jest.runAllTimersAsync();
  return fileStore.listFileNames(getReceiptsDirectoryUri(fileStore));
}

async function storeDraft(services, receipt) {
  const { values } = await loadNewClaimState(services);
  const draft = { claimId: claim.id, values, addedReceipts: [receipt], removedReceiptIds: [] };

  writeFormDraft(services.flagStore, draft);
  await writeReceiptFile(services, receipt.fileName);
}

it('fails the pending reading of a saved receipt', async () => {
  const receipt = buildReceipt({ claimId: claim.id, aiState: 'pending' });
  const services = await createTestServices({ claims: [claim], receipts: [receipt] });

  await recoverInterruptedWork(services);

  expect(await services.database.select().from(receipts)).toMatchObject([
    { aiState: 'failed', aiFailureReason: 'interrupted' },
  ]);
});

it('fails the pending reading of a draft receipt', async () => {
  const services = await createTestServices();
  await storeDraft(services, buildReceipt({ claimId: claim.id, aiState: 'pending' }));

  const { receiptEdits } = await loadClaimState(services, claim.id);

  expect(receiptEdits.added).toMatchObject([{ aiState: 'failed', aiFailureReason: 'interrupted' }]);
});

it('deletes only the files that no row and no draft names', async () => {
  const savedReceipts = Array.from({ length: 1200 }, () => buildReceipt({ claimId: claim.id }));
  const services = await createTestServices({ claims: [claim], receipts: savedReceipts });
  await storeDraft(services, buildReceipt({ claimId: claim.id, fileName: 'draft.jpg' }));
  await writeReceiptFile(services, 'unreferenced.jpg');

  await recoverInterruptedWork(services);

  const savedFileNames = savedReceipts.map((receipt) => receipt.fileName);
  expect(await listFileNamesAfterCleanup(services)).toEqual([...savedFileNames, 'draft.jpg']);
});

it('keeps a file that is written after start-up and has no row yet', async () => {
  const services = await createTestServices();
  await writeReceiptFile(services, 'unreferenced.jpg');
  await recoverInterruptedWork(services);

  await writeReceiptFile(services, 'captured.jpg');

  expect(await listFileNamesAfterCleanup(services)).toEqual(['captured.jpg']);
});

it('deletes nothing when the rows cannot be read', async () => {
  const receipt = buildReceipt({ claimId: claim.id, fileName: 'saved.jpg' });
  const services = await createTestServices({ claims: [claim], receipts: [receipt] });
  services.database.failStatements('"receipts"');

  await recoverInterruptedWork(services);

  expect(await listFileNamesAfterCleanup(services)).toEqual(['saved.jpg']);
});

it.each([
  ['no draft', []],
  ['a truncated draft', [['claimFormDraft', '{"claimId":']]],
])('clears the image picker’s cache when there is %s', async (_draftState, flags) => {
  const services = await createTestServices({ flags });
  await writePickedImages(services);

  await recoverInterruptedWork(services);

  expect(listAllFileNames(services)).toEqual([]);
});
