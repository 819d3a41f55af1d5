import type { FileStore } from './services/file-types';

const TEMPORARY_DIRECTORY = 'temporary';

/**
 * A URI for an export or a staging directory. An app that receives a shared file may read it after
 * the share sheet closes, so these files stay until the next launch.
 */
export function getTemporaryUri(fileStore: FileStore, ...pathSegments: string[]): string {
  return fileStore.getCacheUri(TEMPORARY_DIRECTORY, ...pathSegments);
}

export function clearTemporaryFiles(fileStore: FileStore): Promise<void> {
  return fileStore.deleteDirectory(getTemporaryUri(fileStore));
}
