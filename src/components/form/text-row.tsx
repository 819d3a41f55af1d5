import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { type FormField, getFieldError } from './field';
import { FieldError } from './field-error';
import { Text } from '../ui/text';
import { TextInput, type TextInputProps } from '../ui/text-input';

/** On Android a right-aligned input captures vertical drags, so the form would not scroll from it. */
const VALUE_ALIGNMENT = Platform.OS === 'android' ? 'text-left' : 'text-right';

/** Return closes the keyboard, as it does in a single-line input. */
const MULTILINE_PROPS: TextInputProps = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  enterKeyHint: 'done',
  // The input grows with its text. On iOS it would otherwise capture the form's vertical drags.
  scrollEnabled: false,
};

/** Pasted or dictated text can contain line breaks, which submitBehavior does not intercept. */
function replaceLineBreaks(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}

export type TextRowProps = TextInputProps & {
  field: FormField<string>;
  label: string;
  /** For a row whose section header already shows the label. */
  isLabelHidden?: boolean;
  /** A badge after the label. */
  accessory?: ReactNode;
};

/** Free text wraps. An input with `inputMode` or `secureTextEntry` stays on one line. */
export function TextRow({
  field,
  label,
  isLabelHidden = false,
  accessory,
  ...inputProps
}: TextRowProps): ReactElement {
  const isMultiline = inputProps.inputMode === undefined && !inputProps.secureTextEntry;

  // iOS aligns multiline text to the top, so padding centres its first line in the row.
  const sizeClassName = isMultiline ? 'py-4 text-body' : 'text-input';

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
          onChangeText={(text) => field.handleChange(replaceLineBreaks(text))}
          className={`min-h-13 flex-1 font-medium ${sizeClassName} ${isLabelHidden ? '' : VALUE_ALIGNMENT}`}
          {...(isMultiline && MULTILINE_PROPS)}
          {...inputProps}
        />
      </View>
      <FieldError message={getFieldError(field)} />
    </View>
  );
}
