import { MAX_RATE_FILE_BYTES } from '@/config/limits';
import type { Services } from '@/lib/services/types';
import { UserError } from '@/lib/user-error';

import { parseRateTable, type RateTable } from './rate-table';

/** Returns null when the user cancels. Nothing is stored. */
export async function pickRateTable({
  documentPicker,
  fileStore,
}: Services): Promise<RateTable | null> {
  const result = await documentPicker.pickDocument();
  if (result.outcome === 'cancelled') {
    return null;
  }

  try {
    const sizeBytes = (await fileStore.getFileSize(result.uri)) ?? 0;
    if (sizeBytes > MAX_RATE_FILE_BYTES) {
      throw new UserError(`sizeBytes=${sizeBytes} exceeds maxBytes=${MAX_RATE_FILE_BYTES}`, {
        userMessage: `A rate file can be up to ${MAX_RATE_FILE_BYTES / 1024 ** 2} MB, and this one is larger.`,
      });
    }

    return parseRateTable(new TextDecoder().decode(await fileStore.readBytes(result.uri)));
  } finally {
    await fileStore.deleteFile(result.uri);
  }
}
