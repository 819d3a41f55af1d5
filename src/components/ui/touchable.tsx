import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A button that dims while it is pressed. */
export function Touchable({ className = '', ...props }: PressableProps): ReactElement {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
