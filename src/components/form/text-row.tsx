import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type FormField, getFieldError } from './field';
import { FieldError } from './field-error';
import { Text } from '../ui/text';
import { TextInput, type TextInputProps } from '../ui/text-input';

type TextRowProps = TextInputProps & {
  field: FormField<string>;
  label: string;
  /** For a row whose section header already shows the label. */
  isLabelHidden?: boolean;
};

export function TextRow({
  field,
  label,
  isLabelHidden = false,
  ...inputProps
}: TextRowProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center gap-3 px-4">
        {!isLabelHidden && (
          <Text aria-hidden color="text-muted" className="max-w-1/2">
            {label}
          </Text>
        )}
        <TextInput
          aria-label={label}
          value={field.state.value}
          onChangeText={field.handleChange}
          className={`min-h-13 flex-1 font-medium text-input ${isLabelHidden ? '' : 'text-right'}`}
          {...inputProps}
        />
      </View>
      <FieldError message={getFieldError(field)} />
    </View>
  );
}
