import { prepareReceiptImage } from '@/lib/receipt-image';
import type { Services } from '@/lib/services/types';
import { UserError } from '@/lib/user-error';

import { type ReadingResult, readReceipt } from '../read-receipt';
import { getReaderSetup, getReaderStatus } from '../reader-setup';

/**
 * Reads one photo from the library and keeps no copy. Resolves to null when the reader is not ready
 * or the user cancels.
 */
export async function runTrialReading(services: Services): Promise<ReadingResult | null> {
  if (getReaderStatus(await getReaderSetup(services)) !== 'ready') {
    return null;
  }

  const pickResult = await services.imagePicker.pickFromLibrary(1);
  if (pickResult.outcome === 'denied') {
    throw new UserError('Library picker failed: outcome=denied', {
      userMessage:
        'Daysack couldn’t open your photos. Check for restrictions in your phone’s Settings.',
    });
  }

  const [pickedUri] = pickResult.outcome === 'picked' ? pickResult.uris : [];
  if (pickedUri === undefined) {
    return null;
  }

  const image = await prepareReceiptImage(services, pickedUri);
  const result = await readReceipt(services, image.uri);
  await services.fileStore.deleteFile(image.uri);

  return result;
}
