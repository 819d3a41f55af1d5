import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StatRow, StatTile } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { calculateEntitlement } from '@/features/events/allowance';
import { listEventDates } from '@/features/events/event-dates';
import { useUpdateExcludedDates } from '@/features/events/hooks';
import { EstimateBadge } from '@/features/rates/rate-badge';
import type { CalendarDate } from '@/lib/calendar-date';
import type { EventRecord } from '@/lib/database/schema/events';
import { formatInteger } from '@/lib/decimal';
import { formatPence } from '@/lib/money';

export function MealsSummaryCard({ event }: { event: EventRecord }): ReactElement {
  const { excludedDayCount, entitlementPence } = calculateEntitlement(event);
  const { mutate: updateExcludedDates } = useUpdateExcludedDates(event.id);

  function replaceExcludedDates(dates: CalendarDate[], message: string): void {
    const action = { label: 'Undo', onPress: () => updateExcludedDates(() => event.excludedDates) };

    updateExcludedDates(() => dates, { onSuccess: () => showToast({ message, action }) });
  }

  return (
    <Card className="gap-3">
      <StatRow>
        <StatTile label="Daily rate" value={formatPence(event.dailyRatePence)} />
        <StatTile label="Days fed" value={formatInteger(excludedDayCount)} />
        <StatTile label="Entitlement" value={formatPence(entitlementPence)} />
      </StatRow>

      <View className="flex-row items-start gap-3">
        <Text size="secondary" color="text-muted" className="flex-1">
          Switch on the days when you are fed. They carry no allowance.
        </Text>
        <EstimateBadge rateLabel={event.rateLabel} />
      </View>

      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Set all days"
          variant="muted"
          size="medium"
          className="min-w-2/5 grow"
          onPress={() => replaceExcludedDates(listEventDates(event), 'Meals provided every day')}
        />
        <Button
          label="Clear all"
          variant="muted"
          size="medium"
          className="min-w-2/5 grow"
          onPress={() => replaceExcludedDates([], 'Every day has an allowance')}
        />
      </View>
    </Card>
  );
}
