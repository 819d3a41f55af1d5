import { screen } from 'expo-router/testing-library';

import { buildClaim, buildReceipt } from '@dev/seed/factories';

import { addReceipts, discardForm, listClaimRows, listReceiptRows, saveClaim } from '../claim-form';
import { fillField, pressButton, waitUntilAbsent } from '../controls';
import { writePickedImages } from '../pickers';
import { openApp, renderApp } from '../render-app';
import { listAllFileNames } from '../stored-files';
import { suspendCalls } from '../suspend-calls';

async function openFilledForm(seed = {}, url = '/claims/new') {
  const services = await openApp(url, seed);
  await fillField('Amount', '18,4');
  await fillField('Description', 'Dinner');

  return services;
}

async function openCamera(services) {
  suspendCalls(services.imagePicker.takePhoto);
  await pressButton('Add receipt');
  await pressButton(/^Camera/);
}

async function restartApp(services) {
  screen.unmount();
  await renderApp('/', services);
}

it('reopens the form as typed after the app is terminated while the camera is open', async () => {
  const services = await openFilledForm();
  await openCamera(services);

  await restartApp(services);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('18,4');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Dinner');
  expect(screen.getByText('New claim')).toBeOnTheScreen();
});

it('saves the saved, the added and the pending receipt after a restart', async () => {
  const claim = buildClaim();
  const seed = { claims: [claim], receipts: [buildReceipt({ claimId: claim.id })] };
  const services = await openFilledForm(seed, `/claims/${claim.id}`);
  await addReceipts(services);
  await openCamera(services);
  services.imagePicker.getPendingUris.mockResolvedValueOnce(await writePickedImages(services));

  await restartApp(services);
  await saveClaim();

  expect(await listClaimRows(services)).toMatchObject([{ id: claim.id, amountPence: 1840 }]);
  expect(await listReceiptRows(services)).toHaveLength(3);
  expect(listAllFileNames(services)).toHaveLength(3);
});

it.each([
  ['saved', saveClaim],
  ['discarded', discardForm],
])('stores no draft once the form is %s', async (_outcome, closeForm) => {
  const services = await openFilledForm();
  await addReceipts(services);

  await closeForm();

  expect(services.flagStore.getFlag('claimFormDraft')).toBeNull();
});

it('stores no draft once the camera is cancelled', async () => {
  const services = await openFilledForm();

  await pressButton('Add receipt');
  await pressButton(/^Camera/);
  await waitUntilAbsent('Adding…');

  expect(services.flagStore.getFlag('claimFormDraft')).toBeNull();
});

it('keeps a saved receipt when a stale draft of its claim is discarded', async () => {
  const services = await openFilledForm();
  await addReceipts(services);
  const draftJson = services.flagStore.getFlag('claimFormDraft');
  await saveClaim();
  services.flagStore.setFlag('claimFormDraft', draftJson);
  await restartApp(services);

  await discardForm();

  expect(listAllFileNames(services)).toHaveLength(1);
});

it('keeps the form when its draft cannot be stored', async () => {
  const services = await openFilledForm();
  services.flagStore.setFlag = () => {
    throw new Error('ENOSPC');
  };

  await pressButton('Add receipt');

  expect(await screen.findByText(/low on space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Dinner', { includeHiddenElements: true })).toBeOnTheScreen();
});
