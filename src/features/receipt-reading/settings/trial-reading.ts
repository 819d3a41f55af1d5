import { prepareReceiptImage } from '@/lib/receipt-image';
import type { Services } from '@/lib/services/types';
import { UserError } from '@/lib/user-error';

import { type ReadingResult, readReceipt } from '../read-receipt';
import { getReaderSetup, getReaderStatus } from '../reader-setup';

const NOT_READY_MESSAGES = {
  off: 'Turn on AI receipt reading first.',
  incomplete: 'Add your API key first.',
};

/** Reads one photo from the library and keeps no copy. Resolves to null when the user cancels. */
export async function runTrialReading(services: Services): Promise<ReadingResult | null> {
  const status = getReaderStatus(await getReaderSetup(services));
  if (status !== 'ready') {
    throw new UserError(`Reader is not ready: status=${status}`, {
      userMessage: NOT_READY_MESSAGES[status],
    });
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
