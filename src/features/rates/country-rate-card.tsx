import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CountryFlag } from '@/components/ui/country-flag';
import { HeroAmount } from '@/components/ui/hero-amount';
import { Text } from '@/components/ui/text';
import { formatMonth } from '@/lib/date-format';
import { useToday } from '@/lib/today';

import { EXCHANGE_RATE_DATE, formatLocalAmount } from './exchange-rates';
import type { CountryRates } from './hooks';
import { RateBadge } from './rate-badge';
import { findDailyRate } from './rate-lookup';
import { describeRateSource } from './rate-source';

export function CountryRateCard({ catalog, country }: CountryRates): ReactElement {
  const today = useToday();
  const rate = findDailyRate(catalog, country.code, today);
  const localAmount = rate ? formatLocalAmount(rate.dailyRatePence, country.code) : null;

  return (
    <Card className="gap-4">
      <View className="flex-row items-start justify-between">
        <CountryFlag countryCode={country.code} size={48} />
        {rate && <RateBadge rateLabel={rate.rateLabel} />}
      </View>

      <View>
        <Text size="secondary" color="text-muted">
          Daily rate
        </Text>
        {rate ? (
          <HeroAmount amountPence={rate.dailyRatePence} />
        ) : (
          <Text size="title" weight="bold">
            No rate yet
          </Text>
        )}
        {localAmount !== null && (
          <Text size="secondary" color="text-muted">
            About {localAmount} at HMRC’s {formatMonth(EXCHANGE_RATE_DATE)} exchange rate
          </Text>
        )}
      </View>

      <View className="rounded-tile bg-surface-muted p-3">
        <Text size="secondary">{describeRateSource(catalog, country.code, today)}</Text>
      </View>
    </Card>
  );
}
