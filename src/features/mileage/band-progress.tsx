import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { CAR_THRESHOLD_TENTHS_OF_MILE } from '@/config/hmrc-mileage';

import { describeBandUsage } from './band-usage';
import type { TaxRelief } from './tax-relief';

/** Progress through the 10,000-mile band of cars and vans. */
export function BandProgress({ relief }: { relief: TaxRelief }): ReactElement | null {
  const usage = describeBandUsage(relief);
  if (usage === null) {
    return null;
  }

  return (
    <View className="gap-2">
      <ProgressBar value={usage.distanceTenthsOfMile} maximum={CAR_THRESHOLD_TENTHS_OF_MILE} />
      <View accessible className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="secondary" color="text-muted" className="shrink">
          {usage.firstBandText}
        </Text>
        <Text size="secondary" color="text-muted" className="shrink">
          {usage.secondBandText}
        </Text>
      </View>
    </View>
  );
}
