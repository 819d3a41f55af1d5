import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, type Ref, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { EmptyState } from '@/components/ui/empty-state';
import { GUTTER } from '@/components/ui/screen';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import type { ImageSize } from '@/lib/services/file-types';

import { useReceiptImage } from './hooks';

/** At full zoom an image is this many screens wide, however narrow it is when it fits. */
const MAX_ZOOM_SCREEN_WIDTHS = 3;

/** The current image and its two neighbours are decoded at full size. */
const MOUNTED_PAGE_COUNT = 3;

type ReceiptPageProps = { receipt: ReceiptRecord; index: number; pageSize: ImageSize };

function ReceiptPage({ receipt, index, pageSize }: ReceiptPageProps): ReactElement {
  const { imageProps, isUnavailable } = useReceiptImage(receipt.fileName);

  if (isUnavailable) {
    return (
      <View style={pageSize}>
        <EmptyState
          icon={ImageOff}
          tone="neutral"
          title="This image is missing"
          message="Add the receipt again, or restore a backup that has it."
        />
      </View>
    );
  }

  return (
    <Image
      {...imageProps}
      accessible
      accessibilityLabel={`Photo of receipt ${index + 1}`}
      allowDownscaling={false}
      style={fitContainer(receipt.width / receipt.height, pageSize)}
    />
  );
}

type ReceiptGalleryProps = {
  ref: Ref<GalleryRefType>;
  receipts: ReceiptRecord[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
};

export function ReceiptGallery({ receipts, ...galleryProps }: ReceiptGalleryProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [{ width, height }, setPageSize] = useState<ImageSize>(windowSize);
  const zoomedWidth = width * MAX_ZOOM_SCREEN_WIDTHS;
  const zoomedSizes = receipts.map((receipt) => ({
    width: zoomedWidth,
    height: (zoomedWidth * receipt.height) / receipt.width,
  }));

  return (
    <View className="flex-1" onLayout={(event) => setPageSize(event.nativeEvent.layout)}>
      <Gallery
        // The gallery keeps its index and page size when an item is removed, so it is remounted.
        key={receipts.length}
        data={receipts}
        keyExtractor={(receipt) => receipt.id}
        renderItem={(receipt, index) => (
          <ReceiptPage receipt={receipt} index={index} pageSize={{ width, height }} />
        )}
        maxScale={zoomedSizes}
        windowSize={MOUNTED_PAGE_COUNT}
        gap={GUTTER}
        tapOnEdgeToItem={false}
        {...galleryProps}
      />
    </View>
  );
}
