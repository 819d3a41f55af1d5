import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useClaimDraftRecovery } from '@/features/claims/form/use-claim-draft-recovery';
import { useFlag } from '@/lib/services/use-flag';

import { TabBar, TABS } from './tab-bar';

export function TabsLayout(): ReactElement {
  useClaimDraftRecovery();

  const isOnboarded = useFlag('onboardedAt') !== null;
  if (!isOnboarded) {
    return <Redirect href="/onboarding" />;
  }

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
