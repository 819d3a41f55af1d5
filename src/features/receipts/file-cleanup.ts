import { getReceiptsDirectoryUri } from '@/lib/receipt-uri';
import type { Services } from '@/lib/services/types';

import { findUnreferencedFileNames } from './queries';
import { deleteReceiptFiles } from './receipt-files';

/** Lets the first screen's queries use the database connection first. */
const CLEANUP_DELAY_MS = 3000;

/** Keeps each statement short, because a screen's query waits for the one in progress. */
const FILES_PER_BATCH = 500;

export async function deleteUnreferencedFiles(
  { database, fileStore }: Services,
  fileNames: string[],
): Promise<void> {
  for (let offset = 0; offset < fileNames.length; offset += FILES_PER_BATCH) {
    const batch = fileNames.slice(offset, offset + FILES_PER_BATCH);
    await deleteReceiptFiles(fileStore, await findUnreferencedFileNames(database, batch));
  }
}

/**
 * Lists the receipt files now, and later deletes those that no row names. Await this before the
 * first screen: a capture or a restore writes files before their rows, and they must not be listed.
 */
export async function scheduleFileCleanup(
  services: Services,
  retainedFileNames: string[],
): Promise<void> {
  const { fileStore } = services;
  const fileNames = await fileStore.listFileNames(getReceiptsDirectoryUri(fileStore));
  const candidates = fileNames.filter((fileName) => !retainedFileNames.includes(fileName));

  if (candidates.length > 0) {
    // A clean-up that fails leaves only unreferenced files, which the next launch lists again.
    setTimeout(
      () => void Promise.allSettled([deleteUnreferencedFiles(services, candidates)]),
      CLEANUP_DELAY_MS,
    );
  }
}
