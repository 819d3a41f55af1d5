import { getReceiptUri } from '@/lib/receipt-uri';
import type { FileStore } from '@/lib/services/file-types';
import { getTemporaryUri } from '@/lib/temporary-files';

/** A URI under the directory of the renamed copies that the share sheet receives. */
export function getSharedCopyUri(fileStore: FileStore, ...pathSegments: string[]): string {
  return getTemporaryUri(fileStore, 'shared-receipts', ...pathSegments);
}

/**
 * Call this after the rows' deletion commits. It never rejects: the deletion has succeeded, and
 * start-up removes any file that is left.
 */
export async function deleteReceiptFiles(fileStore: FileStore, fileNames: string[]): Promise<void> {
  if (fileNames.length === 0) {
    return;
  }

  await Promise.allSettled([
    fileStore.deleteDirectory(getSharedCopyUri(fileStore)),
    ...fileNames.map((fileName) => fileStore.deleteFile(getReceiptUri(fileStore, fileName))),
  ]);
}
