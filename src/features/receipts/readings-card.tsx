import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/card';
import { useReaderStatus } from '@/features/receipt-reading/hooks';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';

import { ReadingRow } from './reading-row';
import { useFormReceipts } from './receipt-edits';
import { ReceiptThumbnail } from './receipt-thumbnail';
import { getSuggestion } from './suggestion';
import { SuggestionRow } from './suggestion-row';

type ReadingsCardProps = {
  formId: string;
  amountPence: number | null;
  onApplyTotal: (totalPence: number) => void;
};

/** The suggested amount and each receipt's reading. Renders nothing until a reading starts. */
export function ReadingsCard({
  formId,
  amountPence,
  onApplyTotal,
}: ReadingsCardProps): ReactElement | null {
  const receipts = useFormReceipts(formId);
  const isReaderReady = useReaderStatus().data === 'ready';

  const readReceipts = receipts.filter((receipt) => receipt.aiState !== 'none');
  if (readReceipts.length === 0) {
    return null;
  }

  const suggestion = getSuggestion(receipts);
  const onlyReceipt = receipts.length === 1 ? receipts[0] : undefined;
  const listedReceipts = suggestion && onlyReceipt ? [] : readReceipts;

  function renderThumbnail(receipt: ReceiptRecord): ReactElement {
    const index = receipts.indexOf(receipt);

    return (
      <ReceiptThumbnail
        formId={formId}
        fileName={receipt.fileName}
        index={index}
        label={`Check receipt ${index + 1}`}
      />
    );
  }

  return (
    <RowGroup>
      {suggestion && (
        <SuggestionRow
          totalPence={suggestion.totalPence}
          isApplied={suggestion.totalPence === amountPence}
          leading={onlyReceipt && renderThumbnail(onlyReceipt)}
          detail={
            onlyReceipt
              ? undefined
              : `Covers ${suggestion.receiptCount} of ${receipts.length} receipts`
          }
          onApply={() => onApplyTotal(suggestion.totalPence)}
        />
      )}
      {listedReceipts.map((receipt) => (
        <ReadingRow
          key={receipt.id}
          receipt={receipt}
          hasReadButton={isReaderReady && receipt.aiState === 'failed'}
          leading={renderThumbnail(receipt)}
        />
      ))}
    </RowGroup>
  );
}
