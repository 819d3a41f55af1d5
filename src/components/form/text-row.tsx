import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { type FormField, getFieldError } from './field';
import { FieldError } from './field-error';
import { Text } from '../ui/text';
import { TextInput, type TextInputProps } from '../ui/text-input';

/** On Android a right-aligned input captures vertical drags, so the form would not scroll from it. */
const VALUE_ALIGNMENT = Platform.OS === 'android' ? 'text-left' : 'text-right';

export type TextRowProps = TextInputProps & {
  field: FormField<string>;
  label: string;
  /** For a row whose section header already shows the label. */
  isLabelHidden?: boolean;
  /** A badge after the label. */
  accessory?: ReactNode;
};

export function TextRow({
  field,
  label,
  isLabelHidden = false,
  accessory,
  ...inputProps
}: TextRowProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center gap-3 px-4">
        {!isLabelHidden && (
          <Text aria-hidden color="text-muted" className="max-w-1/2 android:min-w-24">
            {label}
          </Text>
        )}
        {accessory}
        <TextInput
          aria-label={label}
          value={field.state.value}
          onChangeText={field.handleChange}
          className={`min-h-13 flex-1 font-medium text-input ${isLabelHidden ? '' : VALUE_ALIGNMENT}`}
          {...inputProps}
        />
      </View>
      <FieldError message={getFieldError(field)} />
    </View>
  );
}
