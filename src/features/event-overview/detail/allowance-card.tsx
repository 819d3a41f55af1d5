import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CountryFlag } from '@/components/ui/country-flag';
import { HeroAmount } from '@/components/ui/hero-amount';
import { StatRow, StatTile } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { Allowance } from '@/features/events/allowance';
import { formatEventProgress } from '@/features/events/event-text';
import { getCountryName } from '@/features/rates/countries';
import { RateBadge } from '@/features/rates/rate-badge';
import { formatCount } from '@/lib/count-format';
import type { EventRecord } from '@/lib/database/schema/events';
import { formatDateRange } from '@/lib/date-format';
import { formatInteger } from '@/lib/decimal';
import { formatPence, formatRemaining } from '@/lib/money';
import { useToday } from '@/lib/today';

import { LimitBar, SpentCaption } from '../limit-bar';
import { TodayCaution } from '../today-caution';
import { getTodayLabel } from '../today-text';

function TodayRemaining({ amountPence }: { amountPence: number }): ReactElement {
  const label = getTodayLabel(amountPence);
  const amountText = formatRemaining(amountPence);

  return (
    <View accessible role="group" aria-label={`${label}: ${amountText}`} className="pb-0.5">
      <Text size="secondary" color="text-muted">
        {label}
      </Text>
      <Text size="figure" weight="bold" color={amountPence < 0 ? 'danger' : 'accent'}>
        {amountText}
      </Text>
    </View>
  );
}

export function AllowanceCard({
  event,
  allowance,
}: {
  event: EventRecord;
  allowance: Allowance;
}): ReactElement {
  const today = useToday();
  const {
    dayCount,
    excludedDayCount,
    entitlementPence,
    subsistencePence,
    remainingPence,
    todayRemainingPence,
  } = allowance;
  const spending = { spentPence: subsistencePence, limitPence: entitlementPence };
  const remainingLabel = remainingPence < 0 ? 'Allowance' : 'Allowance remaining';

  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <CountryFlag countryCode={event.countryCode} size={36} />
        <View className="flex-1">
          <Text weight="medium">{getCountryName(event.countryCode)}</Text>
          <Text size="secondary" color="text-muted">
            {formatDateRange(event.startDate, event.endDate, today)}
          </Text>
        </View>
        <RateBadge rateLabel={event.rateLabel} />
      </View>

      <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2">
        <View
          accessible
          role="group"
          aria-label={`${remainingLabel}: ${formatRemaining(remainingPence)}`}
        >
          <Text size="secondary" color="text-muted">
            {remainingLabel}
          </Text>
          <HeroAmount amountPence={remainingPence} />
        </View>
        {todayRemainingPence !== null && <TodayRemaining amountPence={todayRemainingPence} />}
      </View>
      <TodayCaution allowance={allowance} />

      <LimitBar {...spending}>
        <SpentCaption {...spending} suffix="on subsistence" />
        <Text size="secondary" color="text-muted">
          {formatEventProgress(event, today)}
        </Text>
      </LimitBar>

      <StatRow>
        <StatTile label="Daily rate" value={formatPence(event.dailyRatePence)} />
        <StatTile label="Days" value={formatInteger(dayCount)} />
        <StatTile label="Entitlement" value={formatPence(entitlementPence)} />
      </StatRow>
      {excludedDayCount > 0 && (
        <Text size="secondary" color="text-muted">
          The entitlement leaves out {formatCount(excludedDayCount, 'day')} with meals provided.
        </Text>
      )}
    </Card>
  );
}
