import { type ReactElement, type ReactNode, useRef } from 'react';
import { type TextInput as NativeTextInput, Pressable, View } from 'react-native';

import { type FormField, getFieldError } from '@/components/form/field';
import { FieldError } from '@/components/form/field-error';
import { MAX_DISPLAY_FONT_SCALE, Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';

const LARGE_TEXT_STYLE = { fontSize: 56, letterSpacing: -1.6 };
const COMPACT_TEXT_STYLE = { fontSize: 36, letterSpacing: -1 };

/** More characters than this do not fit a narrow phone at the large size. */
const MAX_LARGE_TEXT_LENGTH = 6;

const PLACEHOLDER = '0.00';

type AmountEntryProps = {
  field: FormField<string>;
  autoFocus: boolean;
  /** Shown under the amount unless it has an error. */
  hint: ReactNode;
};

export function AmountEntry({ field, autoFocus, hint }: AmountEntryProps): ReactElement {
  const inputRef = useRef<NativeTextInput>(null);
  const text = field.state.value;
  const error = getFieldError(field);
  const textStyle = text.length > MAX_LARGE_TEXT_LENGTH ? COMPACT_TEXT_STYLE : LARGE_TEXT_STYLE;

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="flex-row items-center justify-center gap-1.5"
        onPress={() => inputRef.current?.focus()}
      >
        <Text aria-hidden size="title" weight="semibold" color="text-muted">
          {text.includes('£') ? null : '£'}
        </Text>
        {/* The invisible copy sizes the input. The negative right inset holds a new digit until the next render. */}
        <View className="shrink">
          <Text
            aria-hidden
            size="hero"
            weight="bold"
            numberOfLines={1}
            className="py-3 opacity-0"
            style={textStyle}
          >
            {text || PLACEHOLDER}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label="Amount"
            placeholder={PLACEHOLDER}
            value={text}
            onChangeText={field.handleChange}
            inputMode="decimal"
            autoFocus={autoFocus}
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            className="absolute inset-y-0 -right-10 left-0 p-0 font-bold"
            style={textStyle}
          />
        </View>
      </Pressable>
      <View className="min-h-5 items-center">
        {error === undefined ? hint : <FieldError message={error} className="px-4" />}
      </View>
    </View>
  );
}
