const NEAR_LIMIT_PERCENT = 80;

export type LimitLevel = 'within' | 'near' | 'over';

/** Spending exactly the limit is `near`, not `over`. */
export function getLimitLevel(spentPence: number, limitPence: number): LimitLevel {
  if (spentPence > limitPence) {
    return 'over';
  }

  const isNear = spentPence > 0 && spentPence * 100 >= limitPence * NEAR_LIMIT_PERCENT;
  return isNear ? 'near' : 'within';
}
