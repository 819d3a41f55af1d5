import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { type ColorToken, useThemeColor } from './theme';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorToken };

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  return <Glyph aria-hidden size={size} color={useThemeColor(color)} style={{ flexShrink: 0 }} />;
});
