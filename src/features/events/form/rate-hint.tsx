import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { getCountryName } from '@/features/rates/countries';
import { RATE_LABEL_TEXT } from '@/features/rates/rate-label';
import { type DailyRate, findDailyRate, type RateCatalog } from '@/features/rates/rate-lookup';
import type { RateLabel } from '@/lib/database/schema/rates';
import { formatPence, parsePence } from '@/lib/money';

import type { EventFormValues } from './event-form-schema';

const RATE_HINTS: Record<RateLabel, string> = {
  jsp752: 'This is the UK Day Subsistence limit. Change it if your unit gave you another.',
  estimate:
    'This is an estimate from HMRC’s travel rates, not your MOD limit. Ask Unit HR for the rate and enter it here.',
  imported: 'This rate is from the file that you imported.',
  manual: 'This is your own rate.',
};

type RateHintProps = { values: EventFormValues; catalog: RateCatalog; onReset: () => void };

function getHintText(
  { countryCode, dailyRate, rateLabel }: EventFormValues,
  defaultRate: DailyRate | undefined,
): string {
  if (dailyRate !== '') {
    return RATE_HINTS[rateLabel];
  }
  if (countryCode === '') {
    return 'Choose a country and its rate fills in.';
  }
  if (defaultRate) {
    return 'Enter the daily rate in pounds.';
  }

  return `There is no rate for ${getCountryName(countryCode)} on this start date. Ask Unit HR for it and enter it here.`;
}

export function RateHint({ values, catalog, onReset }: RateHintProps): ReactElement {
  const defaultRate = findDailyRate(catalog, values.countryCode, values.startDate);
  const isDefaultRate =
    defaultRate?.dailyRatePence === parsePence(values.dailyRate) &&
    defaultRate.rateLabel === values.rateLabel;

  return (
    <View className="gap-3">
      <Text size="secondary" color="text-muted" className="px-1">
        {getHintText(values, defaultRate)}
      </Text>
      {defaultRate && !isDefaultRate && (
        <Button
          label={`Reset to ${formatPence(defaultRate.dailyRatePence)} (${RATE_LABEL_TEXT[defaultRate.rateLabel]})`}
          icon={RotateCcw}
          variant="surface"
          size="medium"
          onPress={onReset}
        />
      )}
    </View>
  );
}
