import type { Allowance } from '@/features/events/allowance';
import { formatLocalAmount } from '@/features/rates/exchange-rates';
import { formatPence } from '@/lib/money';

/** "Left today", with the local-currency figure while something is left. */
export function formatTodayLabel(todayRemainingPence: number, countryCode: string): string {
  const localAmount =
    todayRemainingPence > 0 ? formatLocalAmount(todayRemainingPence, countryCode) : null;

  return localAmount === null ? 'Left today' : `Left today · about ${localAmount}`;
}

/** Returns a caution when less is left for the whole event than for today, and otherwise null. */
export function getTodayCaution({ todayRemainingPence, remainingPence }: Allowance): string | null {
  if (todayRemainingPence === null || todayRemainingPence <= Math.max(remainingPence, 0)) {
    return null;
  }

  return remainingPence > 0
    ? `Only ${formatPence(remainingPence)} is left for the whole event`
    : 'Nothing is left for the whole event';
}
