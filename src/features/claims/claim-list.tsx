import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { groupByMonth } from '@/components/month-sections';
import { ErrorState } from '@/components/ui/error-state';
import { Fab, FAB_CLEARANCE } from '@/components/ui/fab';
import { ScreenScrollView } from '@/components/ui/screen';
import { type ListSection, SectionList } from '@/components/ui/section-list';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { loadNextPage } from '@/lib/paged-query';

import { ClaimListHeader } from './claim-list-header';
import { ClaimRow } from './claim-row';
import { ClaimsEmptyState } from './claims-empty-state';
import { useClaimList, useClaimsSummary } from './hooks';
import { useClaimListStore } from './list-store';
import type { ClaimListItem } from './queries';

function openNewClaimForm(): void {
  router.navigate('/claims/new');
}

function ListSkeleton(): ReactElement {
  return (
    <View className="pt-[42px]">
      <RowsSkeleton />
    </View>
  );
}

function SwipeHint(): ReactElement {
  return (
    <Text size="secondary" color="text-muted" className="px-4 pt-4 text-center">
      Swipe a claim left to mark it submitted, then paid.
    </Text>
  );
}

/** Without claims, the empty state has this action. */
const AddClaimButton = memo(function AddClaimButton(): ReactElement | null {
  const hasClaims = useClaimsSummary().data?.hasClaims;

  return hasClaims ? <Fab label="Add claim" onPress={openNewClaimForm} /> : null;
});

export function ClaimList(): ReactElement {
  const { filter, isSearchOpen, searchText, setFilter } = useClaimListStore();
  const listQuery = useClaimList(filter, searchText.trim());
  const summaryQuery = useClaimsSummary();

  if (listQuery.isError || summaryQuery.isError) {
    return (
      <ScreenScrollView>
        <ErrorState
          title="Couldn’t load your claims"
          onRetry={() => Promise.all([listQuery.refetch(), summaryQuery.refetch()])}
        />
      </ScreenScrollView>
    );
  }

  const rows = listQuery.data ?? [];
  const isLoading = listQuery.isPending || listQuery.isPlaceholderData;
  const dueSection: ListSection<ClaimListItem> = {
    key: 'due',
    header: {
      title: 'Earliest deadline first',
      action: { label: 'Show all drafts', onPress: () => setFilter('draft') },
    },
    rows,
  };

  return (
    <>
      <SectionList
        sections={filter === 'due' ? [dueSection] : groupByMonth(rows)}
        getRowKey={(claim) => claim.id}
        renderRow={(claim) => <ClaimRow {...claim} variant="all" />}
        header={<ClaimListHeader />}
        footer={rows.some((claim) => claim.status !== 'paid') ? <SwipeHint /> : undefined}
        emptyState={
          isLoading ? <ListSkeleton /> : <ClaimsEmptyState onAddClaim={openNewClaimForm} />
        }
        bottomPadding={FAB_CLEARANCE}
        scrollResetKey={isSearchOpen ? searchText : undefined}
        onEndReached={() => loadNextPage(listQuery)}
      />
      {!isSearchOpen && <AddClaimButton />}
    </>
  );
}
