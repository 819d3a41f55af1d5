import { screen } from 'expo-router/testing-library';

import { buildClaim, buildReceipt } from '@dev/seed/factories';

import { pressButton } from '../controls';
import { openApp } from '../render-app';
import { buildJpegBytes } from '../services';

const claim = buildClaim({ date: '2027-01-05', description: 'Hotel' });
const receipts = ['first.jpg', 'second.jpg'].map((fileName) =>
  buildReceipt({ claimId: claim.id, fileName }),
);

async function viewSecondReceipt() {
  const services = await openApp(`/claims/${claim.id}`, { claims: [claim], receipts });
  await pressButton('View receipt 2');

  return services;
}

it('shares the receipt on screen', async () => {
  const { fileStore, shareSheet } = await viewSecondReceipt();

  await pressButton('Share');
  await screen.findByRole('button', { name: 'Share', busy: false });

  const [uri, mimeType] = shareSheet.shareFile.mock.lastCall;
  expect(uri).toMatch(/\/Receipt-2-2027-01-05-Hotel\.jpg$/);
  expect(mimeType).toBe('image/jpeg');
  expect(fileStore.files.get(uri)).toEqual(buildJpegBytes('second.jpg'));
});

it('reports a receipt that cannot be shared', async () => {
  const { fileStore } = await viewSecondReceipt();
  jest.spyOn(fileStore, 'copyFile').mockRejectedValue(new Error('Injected failure'));

  await pressButton('Share');

  expect(await screen.findByText('Couldn’t share this receipt')).toBeOnTheScreen();
});
