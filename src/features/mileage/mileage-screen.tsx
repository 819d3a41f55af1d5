import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { groupByMonth } from '@/components/month-sections';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { TabHeader } from '@/components/ui/header';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { SectionList } from '@/components/ui/section-list';
import { CardSkeleton, RowsSkeleton } from '@/components/ui/skeleton';
import type { CalendarDate } from '@/lib/calendar-date';
import { loadNextPage } from '@/lib/paged-query';
import { useRefreshPriority } from '@/lib/query-client';

import { AddJourneyButton } from './add-journey-button';
import { formatDistance } from './distance';
import { useJourneyList, useDistanceByMonth, useTaxYearSummary } from './hooks';
import { JourneyRow } from './journey-row';
import type { TaxYearSummary } from './queries';
import { useSelectedTaxYear } from './selected-tax-year';
import { SummaryCard } from './summary-card';
import type { TaxYear } from './tax-year';
import { TaxYearSelector } from './tax-year-selector';
import { UnconfirmedRatesNotice } from './unconfirmed-rates-notice';
import { UnpaidMmaNotice } from './unpaid-mma-notice';

const QUERY_KEYS = [['mileage']];

type TaxYearOverviewProps = { summary: TaxYearSummary; latestJourneyDate?: CalendarDate };

function TaxYearOverview({ summary, latestJourneyDate }: TaxYearOverviewProps): ReactElement {
  const { taxYear } = summary;

  return (
    <View className="gap-3">
      <SummaryCard relief={summary} />
      <View className="flex-row flex-wrap gap-2">
        <AddJourneyButton
          taxYear={taxYear}
          latestJourneyDate={latestJourneyDate}
          size="medium"
          className="grow"
        />
        <Button
          label="Export log"
          icon={Share}
          variant="surface"
          size="medium"
          className="grow"
          onPress={() => router.navigate({ pathname: '/mileage/export', params: { taxYear } })}
        />
      </View>
      <UnconfirmedRatesNotice relief={summary} />
      <UnpaidMmaNotice totals={summary} />
    </View>
  );
}

function TaxYearContent({ taxYear }: { taxYear: TaxYear }): ReactElement {
  const summaryQuery = useTaxYearSummary(taxYear);
  const monthsQuery = useDistanceByMonth(taxYear);
  const journeysQuery = useJourneyList(taxYear);
  const failedQueries = [summaryQuery, monthsQuery, journeysQuery].filter((query) => query.isError);

  if (failedQueries.length > 0) {
    return (
      <ScreenScrollView>
        <ErrorState
          title="Couldn’t load your journeys"
          onRetry={() => Promise.all(failedQueries.map((query) => query.refetch()))}
        />
      </ScreenScrollView>
    );
  }
  if (!summaryQuery.data || !monthsQuery.data || !journeysQuery.data) {
    return (
      <View className="flex-1 gap-3 overflow-hidden px-4">
        <CardSkeleton />
        <RowsSkeleton />
      </View>
    );
  }

  const distanceByMonth = monthsQuery.data;

  return (
    <SectionList
      sections={groupByMonth(journeysQuery.data, (month) =>
        formatDistance(distanceByMonth[month] ?? 0),
      )}
      getRowKey={(journey) => journey.id}
      renderRow={(journey) => <JourneyRow journey={journey} />}
      header={
        <TaxYearOverview
          summary={summaryQuery.data}
          latestJourneyDate={journeysQuery.data[0]?.date}
        />
      }
      emptyState={
        <EmptyState
          icon={Route}
          title="No journeys logged"
          message="Add each duty journey to see what MOD owes you and the tax relief you can claim."
        />
      }
      onEndReached={() => loadNextPage(journeysQuery)}
    />
  );
}

export function MileageScreen(): ReactElement {
  useRefreshPriority(QUERY_KEYS);

  const taxYear = useSelectedTaxYear();

  return (
    <Screen>
      <TabHeader title="Mileage" action={<TaxYearSelector />} />
      {/* The key resets the scroll position when the year changes. */}
      <TaxYearContent key={taxYear} taxYear={taxYear} />
    </Screen>
  );
}
