import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ConfirmationProvider } from '@/components/ui/confirmation';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { ThemeColorProvider, useThemeColor } from '@/components/ui/theme';
import { ToastHost } from '@/components/ui/toast';
import { createQueryClient } from '@/lib/query-client';
import { TodayProvider } from '@/lib/today';

import { StartupGate } from './startup-gate';

function RootStack(): ReactElement {
  const backgroundColor = useThemeColor('background');

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}>
      <Stack.Screen name="(tabs)" />
      {/* From iOS 26 the back swipe covers the whole screen, where it competes with paging. */}
      <Stack.Screen name="receipts" options={{ fullScreenGestureEnabled: false }} />
    </Stack>
  );
}

export function RootLayout(): ReactElement {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeColorProvider>
            <StatusBar style="auto" />
            <StartupGate>
              <TodayProvider>
                <ConfirmationProvider>
                  <SheetProvider>
                    <RootStack />
                  </SheetProvider>
                  <ToastHost />
                </ConfirmationProvider>
              </TodayProvider>
            </StartupGate>
          </ThemeColorProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
