import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { CountryFlag } from '@/components/ui/country-flag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type Allowance, calculateAllowance } from '@/features/events/allowance';
import { isDateInEvent } from '@/features/events/event-dates';
import { formatCountryAndDates, formatEventProgress } from '@/features/events/event-text';
import type { EventSummary } from '@/features/events/queries';
import type { EventRecord } from '@/lib/database/schema/events';
import { formatPence } from '@/lib/money';
import { useToday } from '@/lib/today';

import { TodayAllowance } from './today-allowance';
import { useOpenEvent } from './use-open-event';
import { BalanceCaption, LimitBar, type Spending, SpentCaption } from '../limit-bar';
import { TodayCaution } from '../today-caution';

function EventHeading({
  event,
  onPress,
}: {
  event: EventRecord;
  onPress: () => void;
}): ReactElement {
  const today = useToday();
  const isInProgress = isDateInEvent(today, event);
  const progressText = formatEventProgress(event, today);

  return (
    <Touchable className="min-h-11 flex-row items-center gap-3" onPress={onPress}>
      <CountryFlag countryCode={event.countryCode} size={40} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <Text
            size={isInProgress ? 'heading' : 'body'}
            weight={isInProgress ? 'semibold' : 'medium'}
          >
            {event.name}
          </Text>
          <Text size="secondary" color="text-muted">
            {formatCountryAndDates(event, today)}
          </Text>
        </View>
        {isInProgress && <Badge label={progressText} tone="accent" />}
        {today < event.startDate && <Badge label={progressText} />}
      </View>
    </Touchable>
  );
}

/** All claims against the claim limit or, without a limit, subsistence against the entitlement. */
function EventTotalBar({
  summary,
  allowance,
}: {
  summary: EventSummary;
  allowance: Allowance;
}): ReactElement {
  const { claimLimitPence, rateLabel } = summary.event;
  const allowanceName = rateLabel === 'estimate' ? 'estimated allowance' : 'allowance';
  const spending: Spending =
    claimLimitPence === null
      ? { spentPence: allowance.subsistencePence, limitPence: allowance.entitlementPence }
      : { spentPence: summary.totalPence, limitPence: claimLimitPence };

  return (
    <LimitBar {...spending}>
      <SpentCaption
        {...spending}
        suffix={`of ${formatPence(spending.limitPence)} ${claimLimitPence === null ? allowanceName : 'limit'}`}
      />
      <BalanceCaption {...spending} />
    </LimitBar>
  );
}

export const EventCard = memo(function EventCard({
  summary,
}: {
  summary: EventSummary;
}): ReactElement {
  const { event } = summary;
  const today = useToday();
  const allowance = calculateAllowance({ ...summary, today });
  const openEvent = useOpenEvent(event);

  // The whole card takes a tap. Screen readers use the heading, so that Add claim stays reachable.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="gap-3 rounded-card bg-surface p-4 pt-3.5 active:opacity-80"
      onPress={openEvent}
    >
      <EventHeading event={event} onPress={openEvent} />
      {allowance.todayRemainingPence !== null && (
        <TodayAllowance event={event} todayRemainingPence={allowance.todayRemainingPence} />
      )}
      <TodayCaution allowance={allowance} />
      <EventTotalBar summary={summary} allowance={allowance} />
    </Pressable>
  );
});
