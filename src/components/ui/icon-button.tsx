import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import type { ColorToken } from './theme';
import { Touchable } from './touchable';

type IconButtonProps = { icon: LucideIcon; label: string; color?: ColorToken; onPress: () => void };

export function IconButton({ icon, label, color, onPress }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="size-11 items-center justify-center rounded-full bg-surface"
      onPress={onPress}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
