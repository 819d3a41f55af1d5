import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';

import { buildReceipt } from '@dev/seed/factories';

import { openApp, test } from './support/app';
import { pressButton } from './support/controls';
import { buildPackSeed } from './support/export-seeds';
import { captureSharedFile, openSharedDocument } from './support/shared-file';

const PATH = '/events/event/audit-pack';

test('event detail leads to a ZIP of the summary, the CSV and the receipts', async ({ page }) => {
  await openApp(page, '/events/event', { seed: buildPackSeed(2) });

  await pressButton(page, 'Audit pack');
  const { bytes } = await captureSharedFile(page, /^ZIP/);

  expect(Object.keys(unzipSync(bytes)).sort()).toEqual([
    'Claims.csv',
    'Receipts/Claim-001-receipt-1.jpg',
    'Receipts/Claim-002-receipt-1.jpg',
    'Summary.pdf',
  ]);
});

test('the PDF embeds a downscaled copy of a photograph', async ({ page }) => {
  const seed = buildPackSeed(1);
  const receipts = [buildReceipt({ claimId: seed.claims[0].id, width: 1500, height: 2000 })];
  await openApp(page, PATH, { seed: { ...seed, receipts } });

  const documentPage = await openSharedDocument(page);

  await expect(documentPage.getByRole('img')).toHaveJSProperty('naturalWidth', 900);
});
