import { useConfirmation } from '@/components/ui/confirmation';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import { useServices } from '@/lib/services/context';
import { useToday } from '@/lib/today';

import { getReceiptEdits, removeFormReceipt } from './receipt-edits';
import { deleteReceiptFiles } from './receipt-files';
import { getRetentionNotice } from './retention';

export function useReceiptDeletion(formId: string): (receipt: ReceiptRecord) => Promise<void> {
  const { fileStore } = useServices();
  const today = useToday();
  const requestConfirmation = useConfirmation();

  return async (receipt) => {
    const edits = getReceiptEdits(formId);
    if (edits === null) {
      return;
    }

    const hasRow = edits.kept.some(({ id }) => id === receipt.id);
    const retentionNotice = getRetentionNotice(edits.claimSubmittedAt, today) ?? '';
    const isConfirmed = await requestConfirmation({
      title: 'Delete this receipt?',
      message: hasRow
        ? `Its photo is deleted when you save the claim. ${retentionNotice}`.trim()
        : 'Its photo will be deleted from Daysack.',
      confirmLabel: 'Delete',
    });

    if (!isConfirmed) {
      return;
    }

    removeFormReceipt(formId, receipt.id);
    if (!hasRow) {
      await deleteReceiptFiles(fileStore, [receipt.fileName]);
    }
  };
}
