import type { Page } from '@playwright/test';

import { openFileChooser } from './controls';
import { drawImageFile, type ImageFile } from './receipts';

export async function tryWithReceipt(page: Page, file?: ImageFile) {
  const fileChooser = await openFileChooser(page, 'Try with a receipt');

  await fileChooser.setFiles(file ?? (await drawImageFile(page)));
}
