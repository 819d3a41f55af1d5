import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroAmount } from '@/components/ui/hero-amount';
import { Text } from '@/components/ui/text';
import { formatPence } from '@/lib/money';

import type { TaxRelief } from './tax-relief';

type ReliefHeadlineProps = {
  relief: TaxRelief;
  /** Shown under the figure when there is relief to claim. */
  reliefCaption: string;
};

/** The year's relief, or its taxable excess when there is no relief. */
export function ReliefHeadline({ relief, reliefCaption }: ReliefHeadlineProps): ReactElement {
  const hasRelief = relief.reliefPence > 0;
  const hasExcess = relief.taxableExcessPence > 0;
  const hasOnlyExcess = hasExcess && !hasRelief;

  return (
    <View>
      <Text size="secondary" color="text-muted" className="max-w-1/2">
        {hasOnlyExcess ? 'Taxable excess' : 'Tax relief to claim'}
      </Text>
      <HeroAmount
        amountPence={hasOnlyExcess ? relief.taxableExcessPence : relief.reliefPence}
        color={hasOnlyExcess ? 'warning' : 'text'}
      />

      {!hasOnlyExcess && (
        <Text size="secondary" color="text-muted">
          {hasRelief ? reliefCaption : `Nothing to claim for ${relief.taxYear}`}
        </Text>
      )}
      {hasExcess && (
        <Text size="secondary" weight="medium" color="warning" className="mt-1">
          {hasRelief
            ? `You also have a taxable excess of ${formatPence(relief.taxableExcessPence)}`
            : 'You were paid more than HMRC’s approved amount'}
        </Text>
      )}
    </View>
  );
}
