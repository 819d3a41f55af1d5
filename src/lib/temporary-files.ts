import type { FileStore } from './services/file-types';

const TEMPORARY_DIRECTORY = 'temporary';

/** Where expo-document-picker copies a picked file. */
const DOCUMENT_PICKER_DIRECTORY = 'DocumentPicker';

/**
 * A URI for an export or a staging directory. An app that receives a shared file may read it after
 * the share sheet closes, so these files stay until the next launch.
 */
export function getTemporaryUri(fileStore: FileStore, ...pathSegments: string[]): string {
  return fileStore.getCacheUri(TEMPORARY_DIRECTORY, ...pathSegments);
}

/** Never rejects: a file that cannot be deleted must not stop the app from starting. */
export async function clearTemporaryFiles(fileStore: FileStore): Promise<void> {
  await Promise.allSettled([
    fileStore.deleteDirectory(getTemporaryUri(fileStore)),
    fileStore.deleteDirectory(fileStore.getCacheUri(DOCUMENT_PICKER_DIRECTORY)),
  ]);
}
