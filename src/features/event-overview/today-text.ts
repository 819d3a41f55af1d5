import type { Allowance } from '@/features/events/allowance';
import { formatLocalAmount } from '@/features/rates/exchange-rates';
import { formatPence } from '@/lib/money';

/** An overspend reads "£4.50 over", which "Left today" would contradict. */
export function getTodayLabel(todayRemainingPence: number): string {
  return todayRemainingPence < 0 ? 'Today' : 'Left today';
}

/** Adds the local-currency figure to the label while something is left. */
export function formatTodayLabel(todayRemainingPence: number, countryCode: string): string {
  const label = getTodayLabel(todayRemainingPence);
  const localAmount =
    todayRemainingPence > 0 ? formatLocalAmount(todayRemainingPence, countryCode) : null;

  return localAmount === null ? label : `${label} · about ${localAmount}`;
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
