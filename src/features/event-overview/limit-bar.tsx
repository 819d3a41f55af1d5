import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar, type ProgressTone } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { getLimitLevel, type LimitLevel } from '@/features/events/claim-limit';
import { formatBalance, formatPence } from '@/lib/money';

const BAR_TONES: Record<LimitLevel, ProgressTone> = {
  within: 'accent',
  near: 'warning',
  over: 'danger',
};

export type Spending = { spentPence: number; limitPence: number };

/** A bar above a line of two captions, which wrap when they do not fit side by side. */
export function LimitBar({
  spentPence,
  limitPence,
  children,
}: Spending & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <ProgressBar
        value={spentPence}
        maximum={limitPence}
        tone={BAR_TONES[getLimitLevel(spentPence, limitPence)]}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">{children}</View>
    </View>
  );
}

/** The amount spent, in red above the limit, followed by `suffix`. */
export function SpentCaption({
  spentPence,
  limitPence,
  suffix,
  size = 'secondary',
}: Spending & { suffix: string; size?: 'body' | 'secondary' }): ReactElement {
  const isOver = getLimitLevel(spentPence, limitPence) === 'over';

  return (
    <Text size="secondary" color="text-muted">
      <Text size={size} weight="semibold" color={isOver ? 'danger' : 'text'}>
        {formatPence(spentPence)}
      </Text>{' '}
      {suffix}
    </Text>
  );
}

/** "£12.00 left" or "£12.00 over". */
export function BalanceCaption({ spentPence, limitPence }: Spending): ReactElement {
  const level = getLimitLevel(spentPence, limitPence);

  return (
    <Text
      size="secondary"
      weight={level === 'within' ? 'regular' : 'semibold'}
      color={level === 'within' ? 'text-muted' : BAR_TONES[level]}
    >
      {formatBalance(limitPence - spentPence)}
    </Text>
  );
}
