import { getReceiptsDirectoryUri } from '@/lib/receipt-uri';

/** Every file on the device, the cache included. */
export function listAllFileNames(services): string[] {
  return [...services.fileStore.files.keys()].map((uri) => uri.split('/').at(-1));
}

export function listReceiptFiles({ fileStore }) {
  return fileStore.listFileNames(getReceiptsDirectoryUri(fileStore));
}

export function listCacheFiles({ fileStore }) {
  return fileStore.listFilePaths(fileStore.getCacheUri());
}
