import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={Compass}
          tone="neutral"
          title="Nothing here"
          message="That link doesn’t lead anywhere in Daysack."
        >
          <Button label="Go to Events" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
