import type { ReactElement } from 'react';

import { formatPence } from '@/lib/money';

import { Text } from './text';

/** From £10,000.00 the hero size no longer fits a narrow phone with large text. */
const COMPACT_FROM_PENCE = 1_000_000;

type HeroAmountProps = { amountPence: number; color?: 'text' | 'warning' };

/** A screen's dominant figure, with smaller pence. A negative amount reads "£12.00 over" in red. */
export function HeroAmount({ amountPence, color = 'text' }: HeroAmountProps): ReactElement {
  const isNegative = amountPence < 0;
  const isCompact = Math.abs(amountPence) >= COMPACT_FROM_PENCE;
  const poundsColor = isNegative ? 'danger' : color;
  const [pounds, pence] = formatPence(Math.abs(amountPence)).split('.');

  return (
    <Text size={isCompact ? 'title' : 'hero'} weight="bold" color={poundsColor}>
      {pounds}
      <Text
        size={isCompact ? 'figure' : 'pence'}
        weight="semibold"
        color={poundsColor === 'text' ? 'text-muted' : poundsColor}
      >
        {isNegative ? `.${pence} over` : `.${pence}`}
      </Text>
    </Text>
  );
}
