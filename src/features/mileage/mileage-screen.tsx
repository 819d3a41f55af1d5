import type { ReactElement } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function MileageScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Mileage" />
    </Screen>
  );
}
