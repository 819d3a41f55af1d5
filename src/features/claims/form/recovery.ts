import { scheduleFileCleanup } from '@/features/receipts/file-cleanup';
import { failPendingReadings } from '@/features/receipts/queries';
import type { Services } from '@/lib/services/types';

import { readFormDraft } from './form-draft';

/** Where expo-image-picker keeps originals and expo-image-manipulator its results. */
const IMAGE_CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator'];

/** Cleans up after a run that ended during a capture, a reading or a save. */
export async function recoverInterruptedWork(services: Services): Promise<void> {
  const { database, fileStore, flagStore } = services;
  const draft = readFormDraft(flagStore);
  const draftFileNames = draft?.addedReceipts.map((receipt) => receipt.fileName) ?? [];

  // With a draft, the cache can hold the pending picker result that the reopened form imports.
  const staleDirectories = draft === null ? IMAGE_CACHE_DIRECTORIES : [];

  // A failed step must not keep the user from their records, and the next launch repeats it.
  await Promise.allSettled([
    failPendingReadings(database),
    scheduleFileCleanup(services, draftFileNames),
    ...staleDirectories.map((name) => fileStore.deleteDirectory(fileStore.getCacheUri(name))),
  ]);
}
