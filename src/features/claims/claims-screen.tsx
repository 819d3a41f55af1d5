import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Fab } from '@/components/ui/fab';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';

import { ClaimList } from './claim-list';
import { useClaimsSummary } from './hooks';
import { useClaimListStore } from './list-store';

function openNewClaim(): void {
  router.navigate('/claims/new');
}

export function ClaimsScreen(): ReactElement {
  const { isSearchOpen, toggleSearch } = useClaimListStore();
  const { data: summary } = useClaimsSummary();

  return (
    <Screen>
      <TabHeader
        title="Claims"
        action={
          <IconButton
            icon={isSearchOpen ? X : Search}
            label={isSearchOpen ? 'Close search' : 'Search claims'}
            onPress={toggleSearch}
          />
        }
      />
      <ClaimList onAddClaim={openNewClaim} />
      {summary?.hasClaims && !isSearchOpen && <Fab label="Add claim" onPress={openNewClaim} />}
    </Screen>
  );
}
