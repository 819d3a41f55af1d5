import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { CLAIM_STATUSES, STATUS_LABELS } from '@/lib/claim-status';
import type { PickerOption } from '@/lib/services/types';

import { DueDraftsNotice } from './due-drafts-notice';
import { useClaimsSummary } from './hooks';
import { useClaimListStore } from './list-store';
import type { ClaimFilter } from './queries';
import { TotalsCard } from './totals-card';

const FILTER_OPTIONS: PickerOption<ClaimFilter>[] = [
  { value: 'all', label: 'All' },
  ...CLAIM_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] })),
];

export const ClaimListHeader = memo(function ClaimListHeader(): ReactElement {
  const summary = useClaimsSummary().data;
  const { filter, isSearchOpen, searchText, setFilter, setSearchText } = useClaimListStore();
  const segment = filter === 'due' ? 'draft' : filter;
  const isNoticeRelevant = !isSearchOpen && (segment === 'all' || segment === 'draft');

  return (
    <View className="gap-3">
      {isSearchOpen && (
        <SearchField
          label="Search description or event"
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
        />
      )}
      {!isSearchOpen && summary?.hasClaims !== false && <TotalsCard totals={summary?.totals} />}
      <SegmentedControl
        label="Filter by status"
        options={FILTER_OPTIONS}
        value={segment}
        onChange={setFilter}
      />
      {isNoticeRelevant && summary?.dueDrafts && (
        <DueDraftsNotice
          dueDrafts={summary.dueDrafts}
          onPress={filter === 'due' ? undefined : () => setFilter('due')}
        />
      )}
    </View>
  );
});
