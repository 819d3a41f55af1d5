import { Mutex } from 'async-mutex';
import { printToFileAsync } from 'expo-print';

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

/** Each print job holds a WebView, and concurrent jobs can exhaust memory. */
const printMutex = new Mutex();

export const devicePdfPrinter: PdfPrinter = {
  async printPdf(html, targetUri) {
    const { uri } = await printMutex.runExclusive(() =>
      printToFileAsync({ html, ...A4_SIZE_POINTS, margins: IOS_MARGINS }),
    );

    await deviceFileStore.moveFile(uri, targetUri);
  },
};
