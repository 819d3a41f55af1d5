import type { FileStore, PdfPrinter } from '@/lib/services/file-types';

/** A web page cannot print to a file, so this stand-in stores the document's HTML at `targetUri`. */
export function createHtmlPrinter(fileStore: FileStore): PdfPrinter {
  return { printPdf: (html, targetUri) => fileStore.writeFile(targetUri, html) };
}
