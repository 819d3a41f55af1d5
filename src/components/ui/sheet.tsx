import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/lib/use-android-back';

import { IconButton } from './icon-button';
import { GUTTER, useBottomPadding } from './screen';
import { useSheetRegistration } from './sheet-provider';
import { Text } from './text';

const CLOSED_INDEX = -1;

type SheetProps = { isOpen: boolean; title: string; onClose: () => void; children: ReactNode };

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-sheet bg-surface" style={style} />;
}

function SheetHandle(): ReactElement {
  return <View className="mt-2 h-1 w-9 self-center rounded-full bg-divider" />;
}

function SheetModal({ isOpen, title, onClose, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const [snapIndex, setSnapIndex] = useState(CLOSED_INDEX);
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();

  useEffect(() => {
    if (!isOpen) {
      return;
    }

    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();

    return () => modal?.close();
  }, [isOpen]);

  // The library ignores close() until it has measured the sheet, and then opens it.
  useEffect(() => {
    if (!isOpen && snapIndex !== CLOSED_INDEX) {
      modalRef.current?.close();
    }
  }, [isOpen, snapIndex]);

  useAndroidBack(isOpen, onClose);
  useSheetRegistration(isOpen);

  return (
    <BottomSheetModal
      ref={modalRef}
      topInset={top + GUTTER}
      // By default the sheet is one "adjustable" element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={(index) => setSnapIndex(index)}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="px-4"
          style={{ paddingBottom }}
          onAccessibilityEscape={onClose}
        >
          <View className="flex-row items-center justify-between pb-1 pl-1">
            <Text role="heading" size="heading" weight="semibold" className="shrink">
              {title}
            </Text>
            <IconButton icon={X} label="Close sheet" color="text-muted" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet that fits its content. Put text entry on a screen, not in a sheet. */
export function Sheet(props: SheetProps): ReactElement | null {
  // A form has several sheets, and each is mounted only when it first opens.
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isOpen && !hasOpened) {
    setHasOpened(true);
  }

  return hasOpened ? <SheetModal {...props} /> : null;
}
