import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useConfirmation } from '@/components/ui/confirmation';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import { getReceiptEdits, NO_RECEIPT_EDITS } from '@/features/receipts/receipt-edits';
import { getRetentionNotice } from '@/features/receipts/retention';
import type { CalendarDate } from '@/lib/calendar-date';
import { formatCount } from '@/lib/count-format';
import type { ClaimRecord } from '@/lib/database/schema/claims';
import { formatPence } from '@/lib/money';
import { useToday } from '@/lib/today';

type DeleteClaimButtonProps = { claim: ClaimRecord; formId: string; onDelete: () => Promise<void> };

function describeDeletion(claim: ClaimRecord, receiptCount: number, today: CalendarDate): string {
  const receiptsText = receiptCount > 0 ? ` and its ${formatCount(receiptCount, 'receipt')}` : '';
  const lossText = `This ${formatPence(claim.amountPence)} claim${receiptsText} will be deleted for good.`;
  const retentionNotice = getRetentionNotice(claim.submittedAt, today);

  return retentionNotice === null ? lossText : `${lossText} ${retentionNotice}`;
}

export function DeleteClaimButton({
  claim,
  formId,
  onDelete,
}: DeleteClaimButtonProps): ReactElement {
  const today = useToday();
  const requestConfirmation = useConfirmation();

  async function confirmDeletion(): Promise<void> {
    const { kept, added, removed } = getReceiptEdits(formId) ?? NO_RECEIPT_EDITS;
    const isConfirmed = await requestConfirmation({
      title: 'Delete this claim?',
      message: describeDeletion(claim, kept.length + added.length + removed.length, today),
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) {
      return;
    }

    try {
      await onDelete();
      showToast({ message: 'Claim deleted' });
    } catch {
      showToast({
        tone: 'danger',
        message: 'Couldn’t delete this claim',
        description: 'Nothing has changed. Try again.',
      });
    }
  }

  return <IconButton icon={Trash2} label="Delete claim" color="danger" onPress={confirmDeletion} />;
}
