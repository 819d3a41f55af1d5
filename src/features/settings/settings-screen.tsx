import type { ReactElement } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
