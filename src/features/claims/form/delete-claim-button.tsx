import type { ReactElement } from 'react';

import { DeleteRecordButton } from '@/components/form/delete-record-button';
import { useFormReceipts } from '@/features/receipts/receipt-edits';
import { getRetentionNotice } from '@/features/receipts/retention';
import { formatCount } from '@/lib/count-format';
import type { ClaimRecord } from '@/lib/database/schema/claims';
import { formatPence } from '@/lib/money';
import { useToday } from '@/lib/today';

type DeleteClaimButtonProps = {
  claim: ClaimRecord;
  formId: string;
  deleteRecord: () => Promise<void>;
  allowExit: () => void;
};

export function DeleteClaimButton({
  claim,
  formId,
  ...buttonProps
}: DeleteClaimButtonProps): ReactElement {
  const receiptCount = useFormReceipts(formId).length;
  const retentionNotice = getRetentionNotice(claim.submittedAt, useToday());

  const receiptsText = receiptCount > 0 ? ` and ${formatCount(receiptCount, 'receipt')}` : '';
  const lossText = `This ${formatPence(claim.amountPence)} claim${receiptsText} will be deleted for good.`;

  return (
    <DeleteRecordButton
      recordName="claim"
      confirmationMessage={retentionNotice === null ? lossText : `${lossText} ${retentionNotice}`}
      {...buttonProps}
    />
  );
}
