import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RecordLoader } from '@/components/ui/record-loader';
import { Screen, ScreenFooter } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SectionList } from '@/components/ui/section-list';
import { CardSkeleton, RowsSkeleton } from '@/components/ui/skeleton';
import { ClaimRow } from '@/features/claims/claim-row';
import type { ClaimListItem } from '@/features/claims/queries';
import { useEventClaimSections } from '@/features/claims/use-event-claim-sections';
import { useEventSummary } from '@/features/events/use-event-summary';
import { EventJourneys } from '@/features/mileage/event-journeys';
import { loadNextPage, type PagedQuery } from '@/lib/paged-query';
import { useRefreshPriority } from '@/lib/query-client';

import { EventFigures } from './event-figures';

const QUERY_KEYS = [
  ['events', 'summary'],
  ['claims', 'event'],
];

function EmptyClaimList({ query }: { query: PagedQuery<ClaimListItem> }): ReactElement {
  return (
    <View>
      <SectionHeader title="Claims" />
      {query.isPending && <RowsSkeleton rowCount={2} />}
      {query.isError && <ErrorState title="Couldn’t load the claims" onRetry={query.refetch} />}
      {query.isSuccess && (
        <RowGroup>
          <ListRow
            title="No claims yet"
            subtitle="Add what you spend, and these figures keep up."
            leading={<IconTile icon={ReceiptText} tone="accent" />}
          />
        </RowGroup>
      )}
    </View>
  );
}

export function EventDetailScreen(): ReactElement {
  useRefreshPriority(QUERY_KEYS);

  const { id } = useLocalSearchParams<{ id: string }>();
  const summaryQuery = useEventSummary(id);
  const { sections, query: claimsQuery } = useEventClaimSections(id);

  return (
    <RecordLoader query={summaryQuery} title="Event" recordName="event" skeleton={<CardSkeleton />}>
      {(summary) => (
        <Screen>
          <StackHeader
            title={summary.event.name}
            action={
              <IconButton
                icon={Pencil}
                label="Edit event"
                onPress={() => router.navigate(`/events/${id}/edit`)}
              />
            }
          />
          <SectionList
            sections={sections}
            getRowKey={(claim) => claim.id}
            renderRow={(claim) => <ClaimRow {...claim} variant="event" />}
            header={<EventFigures summary={summary} />}
            emptyState={<EmptyClaimList query={claimsQuery} />}
            footer={claimsQuery.isPending ? undefined : <EventJourneys eventId={id} />}
            initialItemCount={3}
            onEndReached={() => loadNextPage(claimsQuery)}
          />
          <ScreenFooter>
            <Button
              label="Add claim"
              icon={Plus}
              onPress={() => router.navigate(`/claims/new?eventId=${id}`)}
            />
          </ScreenFooter>
        </Screen>
      )}
    </RecordLoader>
  );
}
