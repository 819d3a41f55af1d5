import { printToFileAsync } from 'expo-print';

import { A4_SIZE_POINTS, PAGE_MARGIN_POINTS } from '@/config/page';

import { deviceFileStore } from './file-store';
import { enqueuePrintJob } from './print-queue';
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

export const devicePdfPrinter: PdfPrinter = {
  async printPdf(html, targetUri) {
    const { uri } = await enqueuePrintJob(() =>
      printToFileAsync({
        html,
        ...A4_SIZE_POINTS,
        margins: IOS_MARGINS,
        textZoom: ANDROID_TEXT_ZOOM_PERCENT,
      }),
    );

    await deviceFileStore.moveFile(uri, targetUri);
  },
};
