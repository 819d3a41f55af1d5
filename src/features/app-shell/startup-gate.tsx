import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useMutation } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useServices } from '@/lib/services/context';
import { getUserMessage } from '@/lib/user-error';

import { runStartupTasks } from './startup';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const FAILURE_MESSAGE =
  'Nothing has been deleted. Check that your phone has free space, then try again.';

/** Holds the splash screen until the fonts and the database are ready. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const {
    mutate: startApp,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: () => Promise.all([loadAsync(FONTS), runStartupTasks(services)]),
  });
  const isSettled = isSuccess || error !== null;

  useEffect(() => startApp(), [startApp]);

  useEffect(() => {
    if (isSettled) {
      hideSplashScreen();
    }
  }, [isSettled]);

  if (isSuccess) {
    return children;
  }

  return (
    <Screen>
      {error && (
        <ScreenScrollView>
          <ErrorState
            title="Couldn’t open your records"
            message={getUserMessage(error, FAILURE_MESSAGE)}
            onRetry={startApp}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
