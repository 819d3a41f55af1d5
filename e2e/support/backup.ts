import { buffer } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { pressButton } from './controls';

/** Exports from the backup screen and returns the archive. */
export async function downloadBackup(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export backup');
  const download = await downloadPromise;

  return buffer(await download.createReadStream());
}

/** Picks `archive` on the restore screen. */
export async function chooseBackupFile(page: Page, archive: Uint8Array) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose backup file');
  const fileChooser = await fileChooserPromise;

  await fileChooser.setFiles({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(archive),
  });
}
