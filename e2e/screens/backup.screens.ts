import type { Page } from '@playwright/test';

import { buildSampleSeed } from '@dev/seed/sample-seed';
import { TODAY } from '@test/fixed-clock';

import { openApp, test } from '../support/app';
import { chooseBackupFile, downloadBackup } from '../support/backup';
import { captureScreen } from '../support/capture';
import { getButton, pressButton } from '../support/controls';

const seed = buildSampleSeed(TODAY);
const seedWithMissingImage = { ...seed, missingFileNames: [seed.receipts[0].fileName] };

async function openRestoreReview(page: Page, options = {}) {
  await openApp(page, '/backup', { seed, ...options });
  const archive = await downloadBackup(page);
  await pressButton(page, /^Restore a backup/);
  await chooseBackupFile(page, archive);
  await getButton(page, 'Restore this backup').waitFor();
}

async function confirmRestore(page: Page) {
  await pressButton(page, 'Restore this backup');
  await pressButton(page, 'Replace everything');
}

test('backup', async ({ page }) => {
  await openApp(page, '/backup', { seed });
  await page.getByLabel('Claims: 12').waitFor();

  await captureScreen(page, 'backup');
});

test('backup, loading', async ({ page }) => {
  await openApp(page, '/backup', { query: { stall: 'count(*) from "custom_rates"' } });

  await captureScreen(page, 'backup-loading');
});

test('backup, count error', async ({ page }) => {
  await openApp(page, '/backup', { query: { fail: 'count(*) from "custom_rates"' } });
  await page.getByText('Couldn’t count').waitFor();

  await captureScreen(page, 'backup-count-error');
});

test('backup, exporting', async ({ page }) => {
  await openApp(page, '/backup', { seed, query: { stall: 'from "tax_year_payments"' } });
  await pressButton(page, 'Export backup');

  await captureScreen(page, 'backup-exporting');
});

test('backup, export error', async ({ page }) => {
  await openApp(page, '/backup', { seed, query: { fail: 'from "tax_year_payments"' } });
  await pressButton(page, 'Export backup');
  await page.getByRole('alert').waitFor();

  await captureScreen(page, 'backup-export-error');
});

test('backup, save confirmation', async ({ page }) => {
  await openApp(page, '/backup', { seed });
  await downloadBackup(page);
  await page.getByText('Did you save the backup?').waitFor();

  await captureScreen(page, 'backup-save-confirmation');
});

test('backup, missing image', async ({ page }) => {
  await openApp(page, '/backup', { seed: seedWithMissingImage });
  await downloadBackup(page);

  await captureScreen(page, 'backup-missing-image');
});

test('restore, file prompt', async ({ page }) => {
  await openApp(page, '/backup/restore');

  await captureScreen(page, 'restore-prompt');
});

test('restore, refused file', async ({ page }) => {
  await openApp(page, '/backup/restore');
  await chooseBackupFile(page, Buffer.from('not an archive'));
  await page.getByText('Couldn’t restore').waitFor();

  await captureScreen(page, 'restore-refused');
});

test('restore, checking', async ({ page }) => {
  await openApp(page, '/backup');
  const archive = await downloadBackup(page);
  await openApp(page, '/backup/restore', { query: { stall: 'count(*) from "custom_rates"' } });
  await chooseBackupFile(page, archive);
  await page.getByRole('progressbar', { name: /step 3/ }).waitFor();

  await captureScreen(page, 'restore-checking');
});

test('restore, review', async ({ page }) => {
  await openRestoreReview(page, { seed: seedWithMissingImage });

  await captureScreen(page, 'restore-review');
});

test('restore, confirmation', async ({ page }) => {
  await openRestoreReview(page);
  await pressButton(page, 'Restore this backup');

  await captureScreen(page, 'restore-confirmation');
});

test('restore, in progress', async ({ page }) => {
  await openRestoreReview(page, { query: { stall: 'insert into "claims"' } });
  await confirmRestore(page);
  await page.getByRole('progressbar', { name: /step 2/ }).waitFor();

  await captureScreen(page, 'restore-in-progress');
});

test('restore, failure', async ({ page }) => {
  await openRestoreReview(page, { query: { fail: 'insert into "claims"' } });
  await confirmRestore(page);
  await page.getByText('Couldn’t restore').waitFor();

  await captureScreen(page, 'restore-failure');
});

test('restore, success', async ({ page }) => {
  await openRestoreReview(page, { seed: seedWithMissingImage });
  await confirmRestore(page);
  await page.getByText('Backup restored').waitFor();

  await captureScreen(page, 'restore-success');
});
