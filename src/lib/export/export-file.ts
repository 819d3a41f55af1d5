import { buildFileName } from './file-name';
import type { Services } from '../services/types';
import { getTemporaryUri } from '../temporary-files';

const MIME_TYPES = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  txt: 'text/plain',
  zip: 'application/zip',
};

/** The share sheet reads the type from the file name on iOS, and from `mimeType` on Android. */
export type ExportFile = { uri: string; mimeType: string };

type ExportFileOptions = {
  title: string;
  extension: keyof typeof MIME_TYPES;
  writeFile: (uri: string) => Promise<void>;
};

/** Each export has its own directory, because another app may still be reading an earlier one. */
export async function createExportFile(
  { fileStore, generateId }: Services,
  { title, extension, writeFile }: ExportFileOptions,
): Promise<ExportFile> {
  const uri = getTemporaryUri(fileStore, generateId(), buildFileName(title, extension));
  await writeFile(uri);

  return { uri, mimeType: MIME_TYPES[extension] };
}
