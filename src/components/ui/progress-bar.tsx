import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { type ColorToken, useThemeColor } from './theme';
import { useTransitionStyle } from './transition';

const FILL_COLORS = { accent: 'accent', warning: 'warning-bar', danger: 'danger' } satisfies Record<
  string,
  ColorToken
>;

export type ProgressTone = keyof typeof FILL_COLORS;

type ProgressBarProps = { value: number; maximum: number; tone?: ProgressTone };

function toPercentage(part: number, total: number): DimensionValue {
  return total === 0 ? '0%' : `${(part / total) * 100}%`;
}

/** Hidden from screen readers: state its figures in text beside it. */
export function ProgressBar({ value, maximum, tone = 'accent' }: ProgressBarProps): ReactElement {
  const backgroundColor = useThemeColor(FILL_COLORS[tone]);
  const transitionStyle = useTransitionStyle('width');
  const width = toPercentage(value, Math.max(value, maximum));

  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-divider">
      <Animated.View
        style={[
          { width, minWidth: value > 0 ? 8 : 0, height: 8, borderRadius: 4, backgroundColor },
          transitionStyle,
        ]}
      />
      {value > maximum && maximum > 0 && (
        <View
          className="absolute h-2 w-0.5 bg-surface"
          style={{ left: toPercentage(maximum, value) }}
        />
      )}
    </View>
  );
}
