import type { ReactElement } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function OnboardingScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Daysack" />
    </Screen>
  );
}
