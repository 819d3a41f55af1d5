import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ThemeColorProvider } from '@/components/ui/theme';

/** Replaces the root layout and its providers after a render error. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeColorProvider>
      <Screen>
        <ScreenScrollView>
          <ErrorState
            title="Something went wrong"
            message="Everything that you saved is still on this phone."
            onRetry={retry}
          />
        </ScreenScrollView>
      </Screen>
    </ThemeColorProvider>
  );
}
