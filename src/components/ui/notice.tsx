import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from './announcement';
import { Icon } from './icon';
import { Text } from './text';
import { TONE_STYLES } from './theme';
import { Touchable } from './touchable';

const DEFAULT_ICONS = { accent: Info, info: Info, warning: TriangleAlert, danger: TriangleAlert };

export type NoticeProps = {
  tone: keyof typeof DEFAULT_ICONS;
  title?: string;
  message: string;
  icon?: LucideIcon;
  onPress?: () => void;
};

export function Notice({ tone, title, message, icon, onPress }: NoticeProps): ReactElement {
  const { color, containerClassName } = TONE_STYLES[tone];
  const className = `min-h-11 flex-row gap-2.5 rounded-notice px-3.5 py-3 ${containerClassName}`;

  const spokenText = title === undefined ? message : `${title}. ${message}`;
  useAnnouncement(tone === 'warning' || tone === 'danger' ? spokenText : undefined);

  const content = (
    <>
      <Icon icon={icon ?? DEFAULT_ICONS[tone]} size={18} color={color} />
      <View className="flex-1">
        {title !== undefined && (
          <Text size="secondary" weight="semibold" color={color}>
            {title}
          </Text>
        )}
        <Text size="secondary" color={color}>
          {message}
        </Text>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role={tone === 'danger' ? 'alert' : undefined} className={className}>
        {content}
      </View>
    );
  }

  return (
    <Touchable className={className} onPress={onPress}>
      {content}
      <View className="self-center">
        <Icon icon={ChevronRight} size={18} color={color} />
      </View>
    </Touchable>
  );
}
