import { getReceiptUri } from '@/lib/receipt-uri';
import type { FileStore } from '@/lib/services/file-types';

/**
 * Call this after the rows' deletion commits. It never rejects: the deletion has succeeded, and
 * start-up removes any file that is left.
 */
export async function deleteReceiptFiles(fileStore: FileStore, fileNames: string[]): Promise<void> {
  await Promise.allSettled(
    fileNames.map((fileName) => fileStore.deleteFile(getReceiptUri(fileStore, fileName))),
  );
}
