import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { type Tone, TONE_STYLES } from './theme';

type IconTileProps = { icon: LucideIcon; tone?: Tone };

export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactElement {
  const { color, containerClassName } = TONE_STYLES[tone];

  return (
    <View className={`size-10 items-center justify-center rounded-tile ${containerClassName}`}>
      <Icon icon={icon} color={tone === 'neutral' ? 'text' : color} />
    </View>
  );
}
