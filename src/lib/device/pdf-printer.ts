import { Mutex } from 'async-mutex';
import { type FilePrintResult, printToFileAsync } from 'expo-print';

import { A4_SIZE_POINTS, PAGE_MARGIN_POINTS } from '@/config/page';

import { deviceFileStore } from './file-store';
import type { PdfPrinter } from '../services/file-types';

/** iOS reads this option. Android reads the `@page` rule in the HTML. */
const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

/** Android's WebView otherwise scales the text by the system font size. */
const ANDROID_TEXT_ZOOM_PERCENT = 100;

const PRINT_TIMEOUT_MS = 120_000;

/** Each print job holds a WebView, and concurrent jobs can exhaust memory. */
const printMutex = new Mutex();

/**
 * expo-print never settles when the system ends the WebView's process. Without a timeout, that job
 * would hold printMutex until the app restarts.
 */
function printWithTimeout(html: string): Promise<FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`printToFileAsync exceeded timeoutMs=${PRINT_TIMEOUT_MS}`)),
      PRINT_TIMEOUT_MS,
    );

    printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: IOS_MARGINS,
      textZoom: ANDROID_TEXT_ZOOM_PERCENT,
    })
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}

export const devicePdfPrinter: PdfPrinter = {
  async printPdf(html, targetUri) {
    const { uri } = await printMutex.runExclusive(() => printWithTimeout(html));

    await deviceFileStore.moveFile(uri, targetUri);
  },
};
