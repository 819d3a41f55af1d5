import { getLocalDate } from '@/lib/calendar-date';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import { buildFileName } from '@/lib/export/file-name';
import { getReceiptUri } from '@/lib/receipt-uri';
import type { Services } from '@/lib/services/types';

import { findReceiptClaim } from './queries';
import { getSharedCopyUri } from './receipt-files';

/** The receiver sees the file's own name, so this shares a copy that is named after the claim. */
export async function shareReceipt(
  { database, fileStore, shareSheet, generateId }: Services,
  receipt: ReceiptRecord,
  index: number,
): Promise<void> {
  const claim = await findReceiptClaim(database, receipt);
  const subject = claim ? `${claim.date} ${claim.description}` : getLocalDate(receipt.createdAt);
  const fileName = buildFileName(`Receipt ${index + 1} ${subject}`, 'jpg');
  const copyUri = getSharedCopyUri(fileStore, generateId(), fileName);

  await fileStore.copyFile(getReceiptUri(fileStore, receipt.fileName), copyUri);
  await shareSheet.shareFile(copyUri, 'image/jpeg');
}
