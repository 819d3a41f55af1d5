import { type Browser, expect, type Page } from '@playwright/test';

import { buildClaim, buildReceipt } from '@dev/seed/factories';
import type { Seed } from '@dev/seed/seed';

import { openApp, test } from './support/app';
import { chooseBackupFile, downloadBackup } from './support/backup';
import { getButton, pressButton, selectTab } from './support/controls';

const claim = buildClaim({ description: 'Hotel' });
const receipt = buildReceipt({ claimId: claim.id, width: 600, height: 800 });
const seed = { claims: [claim], receipts: [receipt] };

/** A new page of `browser` has its own context, and so its own storage. */
async function exportFromOtherProfile(browser: Browser, sourceSeed: Seed) {
  const sourcePage = await browser.newPage();
  await openApp(sourcePage, '/backup', { seed: sourceSeed });
  const archive = await downloadBackup(sourcePage);
  await sourcePage.close();

  return archive;
}

async function restoreOnFirstLaunch(page: Page, archive: Uint8Array) {
  await openApp(page, '/', { seed: null });
  await pressButton(page, 'Restore a backup');
  await chooseBackupFile(page, archive);
  await pressButton(page, 'Restore this backup');
  await pressButton(page, 'Done');
}

async function openClaim(page: Page) {
  await selectTab(page, 'Claims');
  await pressButton(page, /^Hotel/);
}

function getThumbnailImage(page: Page) {
  return getButton(page, 'View receipt 1').locator('img');
}

test('restores another profile’s backup in an empty one, with its receipt visible', async ({
  browser,
  page,
}) => {
  const archive = await exportFromOtherProfile(browser, seed);

  await restoreOnFirstLaunch(page, archive);

  await openClaim(page);
  await expect(getThumbnailImage(page)).toHaveJSProperty('naturalWidth', 600);
});

test('restores a receipt whose image was missing, and shows its placeholder', async ({
  browser,
  page,
}) => {
  const missingFileNames = [receipt.fileName];
  const archive = await exportFromOtherProfile(browser, { ...seed, missingFileNames });

  await restoreOnFirstLaunch(page, archive);

  await openClaim(page);
  await pressButton(page, 'View receipt 1');
  await expect(page.getByText('This image is missing')).toBeVisible();
});

test('keeps the old claim and its receipt when the app is terminated during a restore', async ({
  browser,
  page,
}) => {
  const archive = await exportFromOtherProfile(browser, {
    claims: [{ ...claim, description: 'Taxi' }],
    receipts: [{ ...receipt, width: 300, height: 400 }],
  });
  await openApp(page, '/backup/restore', { seed, query: { stall: 'update "reader_settings"' } });
  await chooseBackupFile(page, archive);
  await pressButton(page, 'Restore this backup');
  await pressButton(page, 'Replace everything');
  await page.getByRole('progressbar', { name: /^Restoring your records/ }).waitFor();

  await page.goto('/');

  await openClaim(page);
  await expect(getThumbnailImage(page)).toHaveJSProperty('naturalWidth', 600);
});
