import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { MAX_DISPLAY_FONT_SCALE, Text } from './text';
import { type Tone, TONE_STYLES } from './theme';

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { color, containerClassName } = TONE_STYLES[tone];

  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5 ${containerClassName}`}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text
        size="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
