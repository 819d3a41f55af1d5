import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/lib/services/context';

import type { ReceiptCapture } from './use-receipt-capture';

export function AddReceiptSheet({ capture }: { capture: ReceiptCapture }): ReactElement {
  const { openSystemSettings } = useServices();
  const { isSheetOpen, deniedSource, closeSheet, captureReceipts } = capture;

  async function openSettings(): Promise<void> {
    try {
      await openSystemSettings();
    } catch {
      closeSheet();
      showToast({ tone: 'danger', message: 'Couldn’t open your phone’s settings' });
    }
  }

  return (
    <Sheet isOpen={isSheetOpen} title="Add receipt" onClose={closeSheet}>
      {deniedSource === 'camera' && (
        <Notice
          tone="warning"
          title="Daysack can’t use the camera"
          message="Allow the camera in your phone’s settings, or choose a photo from your library."
        />
      )}
      {deniedSource === 'library' && (
        <Notice
          tone="warning"
          title="Daysack can’t open your photos"
          message="This phone restricts access to its photo library. Daysack only ever sees the photos that you choose. You can still use the camera."
        />
      )}

      <View className="-mx-3 pt-1">
        <ListRow
          title="Camera"
          subtitle="Photograph a paper receipt"
          leading={<IconTile icon={Camera} tone="accent" />}
          onPress={() => captureReceipts('camera')}
        />
        <ListRow
          title="Library"
          subtitle="Choose photos or screenshots"
          leading={<IconTile icon={Images} tone="info" />}
          onPress={() => captureReceipts('library')}
        />
        {deniedSource !== null && (
          <ListRow
            title="Open phone settings"
            leading={<IconTile icon={Settings2} />}
            hasChevron
            onPress={openSettings}
          />
        )}
      </View>
      <Text size="secondary" color="text-muted" className="px-1 pt-2">
        Photos are saved without their location.
      </Text>
    </Sheet>
  );
}
