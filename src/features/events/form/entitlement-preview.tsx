import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { HeroAmount } from '@/components/ui/hero-amount';
import { Text } from '@/components/ui/text';
import { EstimateBadge } from '@/features/rates/rate-badge';
import type { CalendarDate } from '@/lib/calendar-date';
import { formatCount } from '@/lib/count-format';
import { formatPence, parsePence } from '@/lib/money';

import { calculateEntitlement } from '../allowance';
import type { EventFormValues } from './event-form-schema';

type EntitlementPreviewProps = { values: EventFormValues; excludedDates: CalendarDate[] };

export function EntitlementPreview({
  values,
  excludedDates,
}: EntitlementPreviewProps): ReactElement | null {
  const { startDate, endDate, dailyRate, rateLabel } = values;
  if (endDate < startDate) {
    return null;
  }

  const dailyRatePence = parsePence(dailyRate);
  const { allowanceDayCount, excludedDayCount, entitlementPence } = calculateEntitlement({
    startDate,
    endDate,
    excludedDates,
    dailyRatePence: dailyRatePence ?? 0,
  });
  const rateText = dailyRatePence === null ? 'the daily rate' : formatPence(dailyRatePence);

  return (
    <Card tone="accent">
      <View className="min-h-5 flex-row items-center justify-between">
        <Text size="secondary" color="text-muted">
          Entitlement
        </Text>
        <EstimateBadge rateLabel={rateLabel} />
      </View>
      <HeroAmount amountPence={entitlementPence} />
      <Text size="secondary" color="text-muted">
        {formatCount(allowanceDayCount, 'day')} × {rateText}, repaid against receipts
      </Text>
      {excludedDayCount > 0 && (
        <Text size="secondary" color="text-muted">
          Meals are provided on {formatCount(excludedDayCount, 'other day')}
        </Text>
      )}
    </Card>
  );
}
