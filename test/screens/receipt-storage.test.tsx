import { act, screen } from 'expo-router/testing-library';

import { buildClaim, buildReceipt } from '@dev/seed/factories';

import {
  addReceipts,
  deleteReceipt,
  discardForm,
  listClaimRows,
  listReceiptRows,
  saveClaim,
} from '../claim-form';
import { fillField, pressButton, waitUntilAbsent } from '../controls';
import { createMemoryFileStore } from '../fakes';
import { openApp, renderApp } from '../render-app';
import { listAllFileNames } from '../stored-files';
import { suspendCalls } from '../suspend-calls';

const claim = buildClaim({ status: 'submitted' });
const fileNames = ['first.jpg', 'second.jpg'];
const receipts = fileNames.map((fileName) => buildReceipt({ claimId: claim.id, fileName }));

function openClaim() {
  return openApp(`/claims/${claim.id}`, { claims: [claim], receipts });
}

async function replaceFirstReceipt(services) {
  await deleteReceipt(1);
  await pressButton('Back');
  await addReceipts(services);
}

it('keeps both receipts when the amount is edited', async () => {
  const services = await openClaim();

  await fillField('Amount', '30');
  await saveClaim();

  expect(await listReceiptRows(services)).toEqual(receipts);
  expect(listAllFileNames(services)).toEqual(fileNames);
});

it('leaves exactly the saved receipts when the form is discarded', async () => {
  const services = await openClaim();
  await replaceFirstReceipt(services);

  await discardForm();

  expect(await listReceiptRows(services)).toEqual(receipts);
  expect(listAllFileNames(services)).toEqual(fileNames);
});

it.each([
  'BEGIN',
  'insert into "claims"',
  'delete from "receipts"',
  'insert into "receipts"',
  'COMMIT',
])('loses nothing when a save fails at %s', async (sqlFragment) => {
  const services = await openClaim();
  await fillField('Amount', '30');
  await replaceFirstReceipt(services);
  services.database.failStatements(sqlFragment);

  await pressButton('Save claim');
  await screen.findByText('Couldn’t save');

  expect(screen.getByDisplayValue('30')).toBeOnTheScreen();
  expect(await listClaimRows(services)).toEqual([claim]);
  expect(await listReceiptRows(services)).toEqual(receipts);
  expect(listAllFileNames(services)).toEqual([...fileNames, expect.any(String)]);
});

it('applies the receipt changes when a failed save is repeated', async () => {
  const services = await openClaim();
  await replaceFirstReceipt(services);
  services.database.failStatements('COMMIT');
  await pressButton('Save claim');
  await screen.findByText('Couldn’t save');
  services.database.clearFailures();

  await saveClaim();

  const rows = await listReceiptRows(services);
  expect(rows).toMatchObject([receipts[1], { width: 1500, height: 2000 }]);
  expect(listAllFileNames(services)).toEqual(rows.map((row) => row.fileName));
});

it('completes a save when the file of a removed receipt cannot be deleted', async () => {
  const services = await openClaim();
  await replaceFirstReceipt(services);
  services.fileStore.deleteFile = jest.fn().mockRejectedValue(new Error('EIO'));

  await saveClaim();

  expect(await listReceiptRows(services)).toMatchObject([receipts[1], { width: 1500 }]);
});

it('writes and navigates once when Save is pressed twice during a slow write', async () => {
  const services = await openApp('/claims/new');
  await fillField('Amount', '12');
  await addReceipts(services, 2);
  const resumeStatements = suspendCalls(services.database.beforeStatement);

  await pressButton('Save claim');
  await pressButton('Save claim');
  await act(resumeStatements);
  await waitUntilAbsent('Save claim');

  expect(await listClaimRows(services)).toHaveLength(1);
  expect(listAllFileNames(services)).toHaveLength(2);
  expect(services.playHaptic.mock.calls).toEqual([['success']]);
  expect(screen).toHavePathname('/');
});

it('opens a receipt after the cache is cleared and the document directory moves', async () => {
  const services = await openApp(`/claims/${claim.id}`, { claims: [claim] });
  await addReceipts(services);
  await saveClaim();
  screen.unmount();
  const [{ fileName }] = await listReceiptRows(services);
  const movedUri = `file:///moved/documents/receipts/${fileName}`;
  const bytes = await services.fileStore.readBytes(`file:///app/documents/receipts/${fileName}`);
  const fileStore = createMemoryFileStore(new Map([[movedUri, bytes]]), 'file:///moved');

  await renderApp(`/claims/${claim.id}`, { ...services, fileStore });
  await pressButton('View receipt 1');

  expect(await screen.findByLabelText('Photo of receipt 1')).toHaveProp('source', [
    { uri: movedUri },
  ]);
});
