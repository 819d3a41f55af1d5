import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { PickerOption } from '@/lib/services/types';

import { MAX_DISPLAY_FONT_SCALE, Text } from './text';
import { useThemeColor } from './theme';
import { Touchable } from './touchable';
import { useTransitionStyle } from './transition';

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const highlightStyle = {
    borderRadius: 22,
    margin: 4,
    backgroundColor: useThemeColor('accent-container'),
  };
  const transitionStyle = useTransitionStyle('opacity');

  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-full bg-surface">
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            className="min-h-11 grow items-center justify-center px-2"
            onPress={() => onChange(option.value)}
          >
            <Animated.View
              style={[
                StyleSheet.absoluteFill,
                highlightStyle,
                { opacity: isSelected ? 1 : 0 },
                transitionStyle,
              ]}
            />
            <Text
              weight="medium"
              color={isSelected ? 'accent' : 'text-muted'}
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
