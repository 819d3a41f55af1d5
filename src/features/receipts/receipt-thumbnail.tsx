import { Image } from 'expo-image';
import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';

import { useReceiptImage } from './hooks';

type ReceiptThumbnailProps = { formId: string; fileName: string; index: number; label: string };

/** Opens the viewer at `index`. */
export function ReceiptThumbnail({
  formId,
  fileName,
  index,
  label,
}: ReceiptThumbnailProps): ReactElement {
  const { imageProps, isUnavailable } = useReceiptImage(fileName);

  function openViewer(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: '/receipts', params: { formId, index } });
  }

  return (
    <Touchable
      aria-label={label}
      className="size-14 items-center justify-center overflow-hidden rounded-tile border border-divider bg-divider"
      onPress={openViewer}
    >
      {isUnavailable ? (
        <Icon icon={ImageOff} color="text-muted" />
      ) : (
        <Image {...imageProps} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}
