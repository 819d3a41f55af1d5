import { installBuiltInRates } from '@/features/rates/built-in-rates';
import { deleteUnreferencedFiles } from '@/features/receipts/file-cleanup';
import { clearReadings } from '@/features/receipts/reading-store';
import type { Timestamp } from '@/lib/calendar-date';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import { getReceiptsDirectoryUri, getReceiptUri } from '@/lib/receipt-uri';
import type { Services } from '@/lib/services/types';

import { discardExtractedFiles, type ValidatedBackup } from './open-backup';
import { replaceTables } from './queries';
import { runInBatches } from './run-in-batches';
import type { ReportStage } from './stages';

type ImageMove = { sourceUri: string; fileName: string };

/** Gives an image a new file name when its own is in use, so that no move overwrites a file. */
function planImageMoves(
  { tables, imageUrisByFileName }: ValidatedBackup,
  usedFileNames: Set<string>,
  generateId: () => string,
): { receipts: ReceiptRecord[]; moves: ImageMove[] } {
  const moves: ImageMove[] = [];
  const receipts: ReceiptRecord[] = [];

  for (const receipt of tables.receipts) {
    const sourceUri = imageUrisByFileName.get(receipt.fileName);
    if (sourceUri === undefined) {
      receipts.push(receipt);
      continue;
    }

    const hasCollision = usedFileNames.has(receipt.fileName);
    const fileName = hasCollision ? `${generateId()}.jpg` : receipt.fileName;
    moves.push({ sourceUri, fileName });
    receipts.push({ ...receipt, fileName });
  }

  return { receipts, moves };
}

async function finishRestore(
  { database, flagStore, clock }: Services,
  exportedAt: Timestamp,
): Promise<void> {
  // A draft and the readings since launch refer to records that have been replaced.
  flagStore.deleteFlag('claimFormDraft');
  clearReadings();

  flagStore.setFlag('backupExportedAt', exportedAt);
  if (flagStore.getFlag('onboardedAt') === null) {
    flagStore.setFlag('onboardedAt', clock.getNow().toISOString());
  }

  // The backup can hold an older built-in table. Start-up repeats this update.
  await installBuiltInRates(database);
}

/**
 * Replaces every record, or none. The transaction is the single commit point: earlier steps only
 * add files, and later steps only remove files that no row names. If the process ends at any step,
 * start-up removes the unreferenced files.
 */
export async function restoreBackup(
  services: Services,
  backup: ValidatedBackup,
  reportStage: ReportStage,
): Promise<void> {
  const { database, fileStore, generateId } = services;

  reportStage('installingImages');
  const oldFileNames = await fileStore.listFileNames(getReceiptsDirectoryUri(fileStore));
  const { receipts, moves } = planImageMoves(backup, new Set(oldFileNames), generateId);

  try {
    await runInBatches(moves, ({ sourceUri, fileName }) =>
      fileStore.moveFile(sourceUri, getReceiptUri(fileStore, fileName)),
    );

    reportStage('replacingRecords');
    await replaceTables(database, { ...backup.tables, receipts });
  } catch (error) {
    const addedFileNames = moves.map((move) => move.fileName);
    await Promise.allSettled([deleteUnreferencedFiles(services, addedFileNames)]);
    throw error;
  } finally {
    await discardExtractedFiles(fileStore);
  }

  reportStage('cleaningUp');
  // The restore has committed, so a later failure must not be reported as a failed restore.
  await Promise.allSettled([
    finishRestore(services, backup.exportedAt),
    deleteUnreferencedFiles(services, oldFileNames),
  ]);
}
