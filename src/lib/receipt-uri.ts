import type { FileStore } from './services/file-types';

const RECEIPTS_DIRECTORY = 'receipts';

export function getReceiptsDirectoryUri(fileStore: FileStore): string {
  return fileStore.getDocumentUri(RECEIPTS_DIRECTORY);
}

export function getReceiptUri(fileStore: FileStore, fileName: string): string {
  return fileStore.getDocumentUri(RECEIPTS_DIRECTORY, fileName);
}
