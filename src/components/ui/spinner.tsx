import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorToken, useThemeColor } from './theme';

/** Hidden from screen readers: put it beside text that says what is in progress. */
export function Spinner({ color = 'accent' }: { color?: ColorToken }): ReactElement {
  return <ActivityIndicator aria-hidden color={useThemeColor(color)} />;
}
