import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_RECEIPTS_PER_CLAIM } from '@/config/limits';
import { useReaderStatus } from '@/features/receipt-reading/hooks';

import { AddReceiptSheet } from './add-receipt-sheet';
import { useFormReceipts } from './receipt-edits';
import { ReceiptThumbnail } from './receipt-thumbnail';
import type { ReceiptCapture } from './use-receipt-capture';

type ReceiptsSectionProps = { formId: string; capture: ReceiptCapture };

function AddReceiptButton({ capture }: { capture: ReceiptCapture }): ReactElement {
  const { isCapturing, openSheet } = capture;

  return (
    <Touchable
      aria-busy={isCapturing}
      className="min-h-14 grow flex-row items-center justify-center gap-2 rounded-tile border border-dashed border-text-muted px-3"
      onPress={isCapturing ? undefined : openSheet}
    >
      {isCapturing ? <Spinner /> : <Icon icon={Camera} />}
      <Text weight="medium">{isCapturing ? 'Adding…' : 'Add receipt'}</Text>
    </Touchable>
  );
}

function ReaderSetupNotice(): ReactElement | null {
  const { data: readerStatus } = useReaderStatus();
  if (readerStatus !== 'incomplete') {
    return null;
  }

  return (
    <Notice
      tone="info"
      icon={ScanText}
      title="AI reading needs a key"
      message="Add one to have totals suggested."
      onPress={() => router.navigate('/ai-reading')}
    />
  );
}

export function ReceiptsSection({ formId, capture }: ReceiptsSectionProps): ReactElement {
  const receipts = useFormReceipts(formId);

  return (
    <View>
      <SectionHeader title="Receipts" detail={`${receipts.length} of ${MAX_RECEIPTS_PER_CLAIM}`} />
      <View className="gap-3">
        {capture.failure && <Notice tone="danger" {...capture.failure} />}
        <View className="flex-row flex-wrap gap-2.5">
          {receipts.map(({ id, fileName }, index) => (
            <ReceiptThumbnail
              key={id}
              formId={formId}
              fileName={fileName}
              index={index}
              label={`View receipt ${index + 1}`}
            />
          ))}
          {receipts.length < MAX_RECEIPTS_PER_CLAIM && <AddReceiptButton capture={capture} />}
        </View>
        <ReaderSetupNotice />
      </View>
      <AddReceiptSheet capture={capture} />
    </View>
  );
}
