import type { FileStore } from './services/file-types';

const TEMPORARY_DIRECTORY = 'temporary';

/** Where expo-document-picker and expo-print leave a file when their caller fails or times out. */
const LIBRARY_DIRECTORIES = ['DocumentPicker', 'Print'];

/**
 * A URI for an export or a staging directory. An app that receives a shared file may read it after
 * the share sheet closes, so these files stay until the next launch.
 */
export function getTemporaryUri(fileStore: FileStore, ...pathSegments: string[]): string {
  return fileStore.getCacheUri(TEMPORARY_DIRECTORY, ...pathSegments);
}

/** Never rejects: a file that cannot be deleted must not stop the app from starting. */
export async function clearTemporaryFiles(fileStore: FileStore): Promise<void> {
  await Promise.allSettled(
    [TEMPORARY_DIRECTORY, ...LIBRARY_DIRECTORIES].map((name) =>
      fileStore.deleteDirectory(fileStore.getCacheUri(name)),
    ),
  );
}
