import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/lib/navigation';

import { useFormReceipts } from './receipt-edits';
import { ReceiptGallery } from './receipt-gallery';
import { useReceiptDeletion } from './use-receipt-deletion';
import { ViewerFooter } from './viewer-footer';

/** Shows the receipts of the claim form below it in the stack. */
export function ReceiptViewerScreen(): ReactElement | null {
  const parameters = useLocalSearchParams<{ formId: string; index?: string }>();
  const receipts = useFormReceipts(parameters.formId);
  const confirmDeletion = useReceiptDeletion(parameters.formId);
  const galleryRef = useRef<GalleryRefType>(null);
  const [selectedIndex, setSelectedIndex] = useState(Number(parameters.index ?? 0));

  const index = Math.min(selectedIndex, receipts.length - 1);
  const receipt = receipts[index];
  const hasReceipt = receipt !== undefined;

  // The last receipt was deleted, or a link opened the viewer without its form.
  useEffect(() => {
    if (!hasReceipt) {
      navigateBack();
    }
  }, [hasReceipt]);

  if (!hasReceipt) {
    return null;
  }

  return (
    <Screen>
      <StackHeader
        title={receipts.length > 1 ? `Receipt ${index + 1} of ${receipts.length}` : 'Receipt'}
        action={
          <IconButton
            icon={Trash}
            label="Delete receipt"
            color="danger"
            onPress={() => confirmDeletion(receipt)}
          />
        }
      />
      <ReceiptGallery
        ref={galleryRef}
        receipts={receipts}
        initialIndex={index}
        onIndexChange={setSelectedIndex}
      />
      <ViewerFooter
        receipt={receipt}
        index={index}
        receiptCount={receipts.length}
        onSelectIndex={(nextIndex) => galleryRef.current?.setIndex(nextIndex)}
      />
    </Screen>
  );
}
