import type { ReceiptRecord } from '@/lib/database/schema/receipts';

export type Suggestion = { totalPence: number; receiptCount: number };

/** Sums the totals that were read in pounds. Returns null when there is none. */
export function getSuggestion(receipts: ReceiptRecord[]): Suggestion | null {
  const totals = receipts
    .filter(({ aiState, aiCurrency }) => aiState === 'done' && aiCurrency === 'GBP')
    .flatMap((receipt) => receipt.aiTotalHundredths ?? []);

  if (totals.length === 0) {
    return null;
  }

  return { totalPence: totals.reduce((sum, total) => sum + total), receiptCount: totals.length };
}
