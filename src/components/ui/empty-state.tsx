import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { IconTile } from './icon-tile';
import { ProgressBar } from './progress-bar';
import { Text } from './text';
import type { Tone } from './theme';

export const ILLUSTRATION_CARD_STYLE = {
  transform: [{ rotate: '-3deg' }],
  boxShadow: '0 16px 32px rgba(11, 110, 85, 0.14)',
};

type EmptyStateProps = {
  icon: LucideIcon;
  /** `accent` marks first use, `neutral` no match, and `danger` a failure. */
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead to the next step. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-4 pt-12 pb-16">
      <Card aria-hidden className="w-52 gap-3.5" style={ILLUSTRATION_CARD_STYLE}>
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={tone} />
          <View className="gap-1.5">
            <View className="h-2 w-24 rounded-full bg-divider" />
            <View className="h-2 w-16 rounded-full bg-divider" />
          </View>
        </View>
        {tone === 'accent' && <ProgressBar value={2} maximum={5} />}
      </Card>

      <Text role="heading" size="figure" weight="bold" className="mt-8 text-center">
        {title}
      </Text>
      <Text color="text-muted" className="mt-2 max-w-80 text-center">
        {message}
      </Text>
      <View className="mt-5 items-center gap-1">{children}</View>
    </View>
  );
}
