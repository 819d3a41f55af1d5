import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import Tent from 'lucide-react-native/icons/tent';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Fab, FAB_CLEARANCE } from '@/components/ui/fab';
import { TabHeader } from '@/components/ui/header';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { type ListSection, SectionList } from '@/components/ui/section-list';
import { CardSkeleton } from '@/components/ui/skeleton';
import { BackupReminder } from '@/features/backup/backup-reminder';
import { useFinishedEvents, useUnfinishedEvents } from '@/features/events/hooks';
import type { EventSummary } from '@/features/events/queries';
import type { CalendarDate } from '@/lib/calendar-date';
import { loadNextPage } from '@/lib/paged-query';
import { useRefreshPriority } from '@/lib/query-client';
import { useToday } from '@/lib/today';

import { EventCard } from './event-card';

const QUERY_KEYS = [['events']];

function openRates(): void {
  router.navigate('/rates');
}

function openNewEventForm(): void {
  router.navigate('/events/new');
}

function buildSections(
  unfinished: EventSummary[],
  finished: EventSummary[],
  today: CalendarDate,
): ListSection<EventSummary>[] {
  const groups = [
    { title: 'In progress', rows: unfinished.filter(({ event }) => event.startDate <= today) },
    { title: 'Upcoming', rows: unfinished.filter(({ event }) => event.startDate > today) },
    { title: 'Finished', rows: finished },
  ];

  return groups
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }, index) => ({
      key: title,
      header: { title, isFirst: index === 0 },
      rows,
    }));
}

function NoEventsState(): ReactElement {
  return (
    <ScreenScrollView>
      <BackupReminder />
      <EmptyState
        icon={Tent}
        title="No events yet"
        message="Add an exercise, course or deployment to see what you can spend each day."
      >
        <Button label="Create event" icon={Plus} onPress={openNewEventForm} />
        <Button label="Look up a daily rate" variant="link" size="medium" onPress={openRates} />
      </EmptyState>
    </ScreenScrollView>
  );
}

function EventList(): ReactElement {
  const today = useToday();
  const unfinished = useUnfinishedEvents();
  const finished = useFinishedEvents();

  if (unfinished.isError || finished.isError) {
    return (
      <ErrorState
        title="Couldn’t load your events"
        onRetry={() => Promise.all([unfinished.refetch(), finished.refetch()])}
      />
    );
  }

  if (unfinished.isPending || finished.isPending) {
    return (
      <ScreenScrollView>
        <View className="gap-3 pt-8">
          <CardSkeleton />
          <CardSkeleton />
        </View>
      </ScreenScrollView>
    );
  }

  const sections = buildSections(unfinished.data, finished.data, today);
  if (sections.length === 0) {
    return <NoEventsState />;
  }

  return (
    <>
      <SectionList
        sections={sections}
        layout="spaced"
        getRowKey={({ event }) => event.id}
        renderRow={(summary) => <EventCard summary={summary} />}
        header={<BackupReminder />}
        initialItemCount={6}
        bottomPadding={FAB_CLEARANCE}
        onEndReached={() => loadNextPage(finished)}
      />
      <Fab label="New event" onPress={openNewEventForm} />
    </>
  );
}

export function EventsScreen(): ReactElement {
  useRefreshPriority(QUERY_KEYS);

  return (
    <Screen>
      <TabHeader
        title="Events"
        action={
          <Button label="Rates" icon={Globe} variant="surface" size="medium" onPress={openRates} />
        }
      />
      <EventList />
    </Screen>
  );
}
