import { MAX_RECEIPTS_PER_CLAIM } from '@/config/limits';
import { NO_READING } from '@/features/receipt-reading/read-receipt';
import { formatCount } from '@/lib/count-format';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import { createImageError, prepareReceiptImage } from '@/lib/receipt-image';
import { getReceiptUri } from '@/lib/receipt-uri';
import type { Services } from '@/lib/services/types';
import { getUserMessage } from '@/lib/user-error';

export type CaptureFailure = { title: string; message: string };

export const PICKER_FAILURE: CaptureFailure = {
  title: 'Receipt not added',
  message:
    'Check that your phone has free space and that the photo has downloaded, then try again.',
};

const LIMIT_MESSAGE = `A claim holds up to ${MAX_RECEIPTS_PER_CLAIM} receipts. Add the rest to another claim.`;

type ImportOptions = {
  claimId: string;
  pickedUris: string[];
  /** The number of receipts that the claim can still take. */
  capacity: number;
  onImported: (receipt: ReceiptRecord) => Promise<void>;
};

/** Writes the receipt's file. Its row is written when the claim is saved. */
async function importReceipt(
  services: Services,
  claimId: string,
  pickedUri: string,
): Promise<ReceiptRecord> {
  const { fileStore, generateId, clock } = services;
  const { uri, width, height } = await prepareReceiptImage(services, pickedUri);
  const id = generateId();
  const fileName = `${id}.jpg`;

  try {
    await fileStore.moveFile(uri, getReceiptUri(fileStore, fileName));
  } catch (error) {
    await fileStore.deleteFile(uri);
    throw await createImageError(fileStore, error);
  }

  const createdAt = clock.getNow().toISOString();
  return { id, claimId, fileName, width, height, createdAt, ...NO_READING };
}

/** Decodes one image at a time, to bound memory. One that fails does not stop the others. */
export async function importReceipts(
  services: Services,
  { claimId, pickedUris, capacity, onImported }: ImportOptions,
): Promise<CaptureFailure | null> {
  const failureMessages = new Set<string>();
  let importedCount = 0;

  for (const pickedUri of pickedUris) {
    try {
      if (importedCount < capacity) {
        await onImported(await importReceipt(services, claimId, pickedUri));
        importedCount += 1;
      } else {
        failureMessages.add(LIMIT_MESSAGE);
        await services.fileStore.deleteFile(pickedUri);
      }
    } catch (error) {
      failureMessages.add(getUserMessage(error, PICKER_FAILURE.message));
    }
  }

  if (failureMessages.size === 0) {
    return null;
  }

  return {
    title: `${formatCount(pickedUris.length - importedCount, 'receipt')} not added`,
    message: [...failureMessages].join(' '),
  };
}
