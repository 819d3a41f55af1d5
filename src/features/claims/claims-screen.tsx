import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useRefreshPriority } from '@/lib/query-client';

import { ClaimList } from './claim-list';
import { useClaimListStore } from './list-store';

const QUERY_KEYS = [
  ['claims', 'list'],
  ['claims', 'summary'],
];

export function ClaimsScreen(): ReactElement {
  useRefreshPriority(QUERY_KEYS);

  const { isSearchOpen, toggleSearch } = useClaimListStore();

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
      <ClaimList />
    </Screen>
  );
}
