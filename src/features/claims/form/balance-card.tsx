import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import { Text, type TextColor } from '@/components/ui/text';
import type { LimitLevel } from '@/features/events/claim-limit';
import { EstimateBadge } from '@/features/rates/rate-badge';
import { formatBalance, formatPence } from '@/lib/money';

import { findLowestAllowance, getBalanceLabel } from './projection';
import { useProjection } from './projection-context';

const LEVEL_COLORS: Record<LimitLevel, TextColor> = {
  within: 'text',
  near: 'warning',
  over: 'danger',
};

export function BalanceCard(): ReactElement | null {
  const projection = useProjection();
  if (projection === null || projection.balances.length === 0) {
    return null;
  }

  const { event, expense, balances } = projection;
  const isOver = balances.some((balance) => balance.level === 'over');

  return (
    <Card tone={isOver ? 'danger' : 'accent'} className="mt-3 gap-2">
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {balances.map((balance) => (
          <Stat
            key={balance.scope}
            label={getBalanceLabel(balance)}
            value={formatPence(Math.abs(balance.balancePence))}
            color={LEVEL_COLORS[balance.level]}
          />
        ))}
      </View>
      {expense.category === 'subsistence' && event.rateLabel === 'estimate' && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Text size="caption" color="text-muted">
            At {formatPence(event.dailyRatePence)} a day
          </Text>
          <EstimateBadge rateLabel={event.rateLabel} />
        </View>
      )}
    </Card>
  );
}

/** Repeats the allowance balance under the amount, because the keyboard covers BalanceCard. */
export function BalanceHint(): ReactElement | null {
  const projection = useProjection();
  const balance = projection && findLowestAllowance(projection.balances);
  if (!balance) {
    return null;
  }

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2">
      <Text size="secondary" color={balance.level === 'over' ? 'danger' : 'text-muted'}>
        {formatBalance(balance.balancePence)} {balance.scope}
      </Text>
      <EstimateBadge rateLabel={projection.event.rateLabel} />
    </View>
  );
}
