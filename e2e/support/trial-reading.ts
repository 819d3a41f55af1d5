import type { Page } from '@playwright/test';

import { pressButton } from './controls';
import { drawImageFile } from './receipts';

export async function tryWithReceipt(page: Page, file?: Awaited<ReturnType<typeof drawImageFile>>) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Try with a receipt');

  await (await fileChooser).setFiles(file ?? (await drawImageFile(page)));
}
