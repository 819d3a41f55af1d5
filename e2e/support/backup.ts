import type { Page } from '@playwright/test';

import { openFileChooser } from './controls';
import { captureSharedFile } from './shared-file';

/** Exports from the backup screen and returns the archive. */
export async function downloadBackup(page: Page) {
  const { bytes } = await captureSharedFile(page, 'Export backup');

  return bytes;
}

/** Picks `archive` on the restore screen. */
export async function chooseBackupFile(page: Page, archive: Uint8Array) {
  const fileChooser = await openFileChooser(page, 'Choose backup file');

  await fileChooser.setFiles({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(archive),
  });
}
