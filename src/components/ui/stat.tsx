import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type TextColor } from './text';

type StatProps = { label: string; value: string; color?: TextColor };

/** A labelled figure that screen readers announce as one item. */
export function Stat({ label, value, color }: StatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="grow gap-0.5">
      <Text size="caption" color="text-muted">
        {label}
      </Text>
      <Text weight="semibold" color={color}>
        {value}
      </Text>
    </View>
  );
}

export function StatTile(props: StatProps): ReactElement {
  return (
    <View className="min-w-[30%] grow rounded-tile bg-surface-muted p-2.5">
      <Stat {...props} />
    </View>
  );
}

/** Lays stats side by side, and wraps them when a figure or the text size needs more width. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-1.5">{children}</View>;
}
