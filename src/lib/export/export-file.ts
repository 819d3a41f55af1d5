import { buildFileName } from './file-name';
import type { FileStore } from '../services/file-types';
import type { Services } from '../services/types';
import { getTemporaryUri } from '../temporary-files';

const MIME_TYPES = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  txt: 'text/plain',
  zip: 'application/zip',
};

/** Without it, Excel decodes a file with the system code page instead of UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The share sheet reads the type from the file name on iOS, and from `mimeType` on Android. */
export type ExportFile = { uri: string; mimeType: string };

type ExportFileOptions = {
  title: string;
  extension: keyof typeof MIME_TYPES;
  writeFile: (uri: string) => Promise<void>;
};

export function writeTextFile(fileStore: FileStore, uri: string, text: string): Promise<void> {
  return fileStore.writeFile(uri, BYTE_ORDER_MARK + text);
}

/** Each export has its own directory, because another app may still be reading an earlier one. */
export async function createExportFile(
  { fileStore, generateId }: Services,
  { title, extension, writeFile }: ExportFileOptions,
): Promise<ExportFile> {
  const uri = getTemporaryUri(fileStore, generateId(), buildFileName(title, extension));
  await writeFile(uri);

  return { uri, mimeType: MIME_TYPES[extension] };
}

export function createTextFile(
  services: Services,
  { title, extension, text }: { title: string; extension: 'csv' | 'txt'; text: string },
): Promise<ExportFile> {
  return createExportFile(services, {
    title,
    extension,
    writeFile: (uri) => writeTextFile(services.fileStore, uri, text),
  });
}

export function createPdfFile(
  services: Services,
  { title, markup }: { title: string; markup: string },
): Promise<ExportFile> {
  return createExportFile(services, {
    title,
    extension: 'pdf',
    writeFile: (uri) => services.pdfPrinter.printPdf(markup, uri),
  });
}
