import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import type { ReceiptReader, Services } from '@/lib/services/types';

import { getReaderSettings } from './queries';
import { ReaderError } from './reader-error';
import { isProviderSet } from './reader-setup';

export type ReadingResult = Pick<
  ReceiptRecord,
  'aiState' | 'aiTotalHundredths' | 'aiCurrency' | 'aiFailureReason'
>;

export const NO_READING: ReadingResult = {
  aiState: 'none',
  aiTotalHundredths: null,
  aiCurrency: null,
  aiFailureReason: null,
};

/** Returns null unless the user has consented and has stored a provider and a key. */
async function createPermittedReader(services: Services): Promise<ReceiptReader | null> {
  const { database, secretStore, fileStore, createReceiptReader } = services;
  const { aiEnabled, endpoint, model } = await getReaderSettings(database);
  if (!aiEnabled || !isProviderSet({ endpoint, model })) {
    return null;
  }

  const apiKey = await secretStore.getApiKey().catch(() => {
    throw new ReaderError('unauthorized');
  });

  return apiKey === null ? null : createReceiptReader({ endpoint, model, apiKey, fileStore });
}

/** Never rejects. Gives aiState='none', and sends nothing, when AI reading is off or not set up. */
export async function readReceipt(services: Services, imageUri: string): Promise<ReadingResult> {
  try {
    const reader = await createPermittedReader(services);
    if (reader === null) {
      return NO_READING;
    }
    if (await services.connectivity.isOffline()) {
      throw new ReaderError('offline');
    }

    const { total, currency } = await reader.read(imageUri);
    return {
      ...NO_READING,
      aiState: 'done',
      aiTotalHundredths: Math.round(total * 100),
      aiCurrency: currency,
    };
  } catch (error) {
    const aiFailureReason = error instanceof ReaderError ? error.reason : 'unreadable';
    return { ...NO_READING, aiState: 'failed', aiFailureReason };
  }
}
