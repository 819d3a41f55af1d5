import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

export type SectionHeaderProps = {
  title: string;
  detail?: string;
  /** Reduces the space above, for the header at the top of a screen. */
  isFirst?: boolean;
  action?: { label: string; onPress: () => void };
};

/** Includes the spacing above and below it, so its parent needs no gap. */
export function SectionHeader({
  title,
  detail,
  isFirst = false,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row items-end justify-between gap-3 px-1">
      <Text
        role="heading"
        size="secondary"
        color="text-muted"
        className={`shrink pb-2 ${isFirst ? 'pt-1' : 'pt-4'}`}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text size="secondary" color="text-muted" isTabular className="shrink pb-2 text-right">
          {detail}
        </Text>
      )}
      {action && (
        <Touchable className="min-h-11 min-w-11 shrink justify-end pb-2" onPress={action.onPress}>
          <Text size="secondary" weight="semibold" color="accent" className="text-right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
