import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CountryFlag } from '@/components/ui/country-flag';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatPence } from '@/lib/money';

import type { Country } from './countries';
import { formatLocalAmount } from './exchange-rates';
import { RateBadge } from './rate-badge';
import type { DailyRate } from './rate-lookup';

/** Below this width, at the default text size, the badge goes under the rate instead of beside it. */
const INLINE_BADGE_MIN_WIDTH = 375;

type CountryRowProps = {
  country: Country;
  rate: DailyRate | undefined;
  onSelect: (countryCode: string) => void;
};

function RateFigure({ rate }: { rate: DailyRate }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= INLINE_BADGE_MIN_WIDTH;

  return (
    <View className={isInline ? 'flex-row-reverse items-center gap-2' : 'items-end gap-0.5'}>
      <Text weight="medium" isTabular>
        {formatPence(rate.dailyRatePence)}
      </Text>
      <RateBadge rateLabel={rate.rateLabel} />
    </View>
  );
}

export const CountryRow = memo(function CountryRow({
  country,
  rate,
  onSelect,
}: CountryRowProps): ReactElement {
  const localAmount = rate && formatLocalAmount(rate.dailyRatePence, country.code);

  return (
    <ListRow
      title={country.name}
      subtitle={localAmount ? `About ${localAmount}` : undefined}
      leading={<CountryFlag countryCode={country.code} />}
      trailing={
        rate ? (
          <RateFigure rate={rate} />
        ) : (
          <Text weight="semibold" color="accent">
            Add rate
          </Text>
        )
      }
      onPress={() => onSelect(country.code)}
    />
  );
});
