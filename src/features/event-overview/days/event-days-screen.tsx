import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useMemo } from 'react';

import { groupByMonth } from '@/components/month-sections';
import { StackHeader } from '@/components/ui/header';
import { RecordLoader } from '@/components/ui/record-loader';
import { Screen, useBottomPadding } from '@/components/ui/screen';
import { SectionList } from '@/components/ui/section-list';
import { Text } from '@/components/ui/text';
import { getRateOnDate } from '@/features/events/allowance';
import { listEventDates } from '@/features/events/event-dates';
import { useUpdateExcludedDates } from '@/features/events/hooks';
import type { EventSummary } from '@/features/events/queries';
import { useEventSummary } from '@/features/events/use-event-summary';
import { type CalendarDate, countDaysBetween } from '@/lib/calendar-date';
import { useToday } from '@/lib/today';

import { DayRow } from './day-row';
import { MealsSummaryCard } from './meals-summary-card';

const TITLE = 'Day by day';

/** After this many days, today's row is far from the top, so the list opens at it. */
const MAX_DAYS_BEFORE_SCROLL = 14;

function DayList({ event, subsistencePenceByDate }: EventSummary): ReactElement {
  const { startDate, endDate } = event;
  const today = useToday();
  const bottomPadding = useBottomPadding();
  const { mutate: updateExcludedDates } = useUpdateExcludedDates(event.id);

  const sections = useMemo(() => {
    const days = listEventDates({ startDate, endDate }).map((date) => ({ date }));
    return groupByMonth(days, () => 'Meals provided');
  }, [startDate, endDate]);

  const setMealsProvided = useCallback(
    (date: CalendarDate, isProvided: boolean) =>
      updateExcludedDates((dates) =>
        isProvided ? [...dates, date] : dates.filter((otherDate) => otherDate !== date),
      ),
    [updateExcludedDates],
  );

  const opensAtToday =
    today <= endDate && countDaysBetween(startDate, today) > MAX_DAYS_BEFORE_SCROLL;

  return (
    <>
      {opensAtToday && (
        <Text size="secondary" color="text-muted" className="px-4 pb-2 text-center">
          Switch on the days when you are fed
        </Text>
      )}
      <SectionList
        sections={sections}
        getRowKey={({ date }) => date}
        renderRow={({ date }) => (
          <DayRow
            date={date}
            spentPence={subsistencePenceByDate[date] ?? 0}
            ratePence={getRateOnDate(event, date)}
            onMealsProvidedChange={setMealsProvided}
          />
        )}
        header={<MealsSummaryCard event={event} />}
        initialRowKey={opensAtToday ? today : undefined}
        bottomPadding={bottomPadding}
      />
    </>
  );
}

export function EventDaysScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEventSummary(id);

  return (
    <RecordLoader query={query} title={TITLE} recordName="event">
      {(summary) => (
        <Screen>
          <StackHeader title={TITLE} />
          <DayList {...summary} />
        </Screen>
      )}
    </RecordLoader>
  );
}
