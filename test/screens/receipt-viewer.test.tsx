import { screen } from 'expo-router/testing-library';

import { buildClaim, buildReceipt } from '@dev/seed/factories';

import { addReceipts, deleteReceipt } from '../claim-form';
import { pressButton } from '../controls';
import { openApp } from '../render-app';
import { listAllFileNames } from '../stored-files';

const PATH = '/claims/claim';

const SEED = {
  claims: [buildClaim({ id: 'claim', status: 'submitted' })],
  receipts: ['first.jpg', 'second.jpg'].map((fileName) =>
    buildReceipt({ claimId: 'claim', fileName }),
  ),
};

it('gives the retention date before a submitted receipt is deleted', async () => {
  await openApp(PATH, SEED);
  await pressButton('View receipt 1');

  await pressButton('Delete receipt');

  expect(await screen.findByText(/until 8 Jan 2029/)).toBeOnTheScreen();
});

it('closes when its only receipt is deleted', async () => {
  await addReceipts(await openApp('/claims/new'));

  await deleteReceipt(1);

  expect(await screen.findByText('0 of 10')).toBeOnTheScreen();
});

it('deletes the file of an unsaved receipt immediately', async () => {
  const services = await openApp('/claims/new');
  await addReceipts(services);

  await deleteReceipt(1);

  expect(listAllFileNames(services)).toEqual([]);
});

it('says that an image is missing', async () => {
  await openApp(PATH, { ...SEED, missingFileNames: ['first.jpg'] });

  await pressButton('View receipt 1');

  expect(await screen.findByText('This image is missing')).toBeOnTheScreen();
});
