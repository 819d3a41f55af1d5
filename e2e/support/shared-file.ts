import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButton } from './controls';

/** The preview resizes images in JavaScript, which is slow for a large audit pack. */
const EXPORT_TIMEOUT_MS = 60_000;

/** Presses a button and returns the file that the preview's share sheet downloads. */
export async function captureSharedFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: EXPORT_TIMEOUT_MS }),
    pressButton(page, buttonName),
  ]);
  const bytes = await readFile(await download.path());

  return { name: download.suggestedFilename(), bytes, text: new TextDecoder().decode(bytes) };
}

/** Shares the screen's PDF, which the preview downloads as HTML, and opens it in a new page. */
export async function openSharedDocument(page: Page) {
  const { text } = await captureSharedFile(page, /^PDF/);
  const documentPage = await page.context().newPage();
  await documentPage.setContent(text);

  return documentPage;
}

/** Prints the screen's PDF with Chromium, and saves it beside the screenshots. */
export async function captureDocument(page: Page, name: string) {
  const documentPage = await openSharedDocument(page);

  await documentPage.pdf({ path: `output/screenshots/${name}.pdf`, preferCSSPageSize: true });
}
