import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE } from './text';
import { useThemeColor } from './theme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A borderless input in the theme's colours. `className` sets its font and size. */
export function TextInput({ className = '', ...props }: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={useThemeColor('text-muted')}
      cursorColor={useThemeColor('accent')}
      className={`min-w-0 text-text ${className}`}
      {...props}
    />
  );
}
