import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenFooter } from '@/components/ui/screen';
import { useReaderStatus } from '@/features/receipt-reading/hooks';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';

import { useReceiptImage, useReceiptSharing } from './hooks';
import { ReadingRow } from './reading-row';

type ViewerFooterProps = {
  receipt: ReceiptRecord;
  index: number;
  receiptCount: number;
  onSelectIndex: (index: number) => void;
};

export function ViewerFooter({
  receipt,
  index,
  receiptCount,
  onSelectIndex,
}: ViewerFooterProps): ReactElement {
  const isReaderReady = useReaderStatus().data === 'ready';
  const hasImage = !useReceiptImage(receipt.fileName).isUnavailable;
  const { startSharing, isSharing } = useReceiptSharing(receipt, index);

  return (
    <ScreenFooter>
      {hasImage && (isReaderReady || receipt.aiState !== 'none') && (
        <RowGroup>
          <ReadingRow receipt={receipt} hasReadButton={isReaderReady} />
        </RowGroup>
      )}
      <View className="flex-row items-center justify-between gap-3">
        <View className="w-11">
          {index > 0 && (
            <IconButton
              icon={ChevronLeft}
              label="Previous receipt"
              onPress={() => onSelectIndex(index - 1)}
            />
          )}
        </View>
        {hasImage && (
          <Button
            label="Share"
            icon={Share}
            size="medium"
            isBusy={isSharing}
            className="min-w-36"
            onPress={() => startSharing()}
          />
        )}
        <View className="w-11">
          {index < receiptCount - 1 && (
            <IconButton
              icon={ChevronRight}
              label="Next receipt"
              onPress={() => onSelectIndex(index + 1)}
            />
          )}
        </View>
      </View>
    </ScreenFooter>
  );
}
