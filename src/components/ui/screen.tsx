import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColor } from './theme';

export const GUTTER = 16;

const GRADIENT_STYLE = { position: 'absolute', top: 0, right: 0, left: 0, height: 260 } as const;

/** The page background, padded below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const gradientColors = [useThemeColor('gradient-top'), useThemeColor('background')] as const;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: Math.max(top, 8) }}>
      <LinearGradient colors={gradientColors} style={GRADIENT_STYLE} />
      {children}
    </View>
  );
}

/** The padding that keeps content clear of the home bar on a screen without a tab bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + GUTTER;
}

export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomPadding();

  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom }}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

/** Holds a stacked screen's main action below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomPadding();

  return (
    <View className="gap-2 bg-background px-4 pt-3" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
