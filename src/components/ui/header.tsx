import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/lib/navigation';

import { IconButton } from './icon-button';
import { MAX_DISPLAY_FONT_SCALE, Text } from './text';

const LONG_TITLE_LENGTH = 36;

type TabHeaderProps = { title: string; action?: ReactNode };

export function TabHeader({ title, action }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-15 flex-row items-center justify-between gap-3 pt-1 pr-4 pb-3 pl-5">
      <Text role="heading" size="title" weight="bold">
        {title}
      </Text>
      <View className="shrink">{action}</View>
    </View>
  );
}

type StackHeaderProps = TabHeaderProps & {
  /** Replaces the Back button with a Close button. */
  onClose?: () => void;
};

export function StackHeader({ title, action, onClose }: StackHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pt-1 pb-3">
      {onClose ? (
        <IconButton icon={X} label="Close" onPress={onClose} />
      ) : (
        <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
      )}
      <Text
        role="heading"
        size={title.length > LONG_TITLE_LENGTH ? 'secondary' : 'heading'}
        weight="semibold"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-11">{action}</View>
    </View>
  );
}
