import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './field-error';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

type PickerRowProps = {
  label: string;
  valueText: string;
  /** Shows valueText muted, for a row that has no value yet. */
  isPlaceholder?: boolean;
  /** A flag or an icon before valueText. */
  accessory?: ReactNode;
  /** Shown instead of valueText, which screen readers still announce. */
  valueContent?: ReactNode;
  error?: string;
  onPress: () => void;
};

/** A form row that opens a picker. Its accessible name is "label: valueText". */
export function PickerRow({
  label,
  valueText,
  isPlaceholder = false,
  accessory,
  valueContent,
  error,
  onPress,
}: PickerRowProps): ReactElement {
  return (
    <View>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        className="min-h-13 flex-row items-center gap-2 px-4 py-3.5"
        onPress={onPress}
      >
        <Text color="text-muted" className="max-w-1/2 pr-1">
          {label}
        </Text>
        <View className="flex-1 flex-row items-center justify-end gap-2">
          {accessory}
          {valueContent ?? (
            <Text
              weight="medium"
              color={isPlaceholder ? 'text-muted' : 'text'}
              className="shrink text-right"
            >
              {valueText}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} size={18} color="text-muted" />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}
