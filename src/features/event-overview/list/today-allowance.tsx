import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { HeroAmount } from '@/components/ui/hero-amount';
import { Text } from '@/components/ui/text';
import { EstimateBadge } from '@/features/rates/rate-badge';
import type { EventRecord } from '@/lib/database/schema/events';
import { formatPence } from '@/lib/money';
import { useToday } from '@/lib/today';

import { formatTodayLabel } from '../today-text';

type TodayAllowanceProps = { event: EventRecord; todayRemainingPence: number };

export function TodayAllowance({ event, todayRemainingPence }: TodayAllowanceProps): ReactElement {
  const areMealsProvided = event.excludedDates.includes(useToday());

  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-2 gap-y-3">
      <View className="grow-[100]">
        <Text size="secondary" color="text-muted">
          {formatTodayLabel(todayRemainingPence, event.countryCode)}
        </Text>
        <HeroAmount amountPence={todayRemainingPence} />
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text size="secondary" color="text-muted">
            {areMealsProvided
              ? 'Meals provided today'
              : `of ${formatPence(event.dailyRatePence)} a day`}
          </Text>
          <EstimateBadge rateLabel={event.rateLabel} />
        </View>
      </View>

      {/* The figure takes the remaining width, so the button grows only when it wraps to its own line. */}
      <Button
        label="Add claim"
        aria-label={`Add claim to ${event.name}`}
        icon={Plus}
        size="medium"
        className="grow"
        onPress={() => router.navigate(`/claims/new?eventId=${event.id}`)}
      />
    </View>
  );
}
