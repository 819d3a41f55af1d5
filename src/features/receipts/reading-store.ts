import { create } from 'zustand';

import { NO_READING, type ReadingResult } from '@/features/receipt-reading/read-receipt';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';

type ReadingsByReceiptId = Record<string, ReadingResult>;

export const PENDING_READING: ReadingResult = { ...NO_READING, aiState: 'pending' };

export const INTERRUPTED_READING: ReadingResult = {
  ...NO_READING,
  aiState: 'failed',
  aiFailureReason: 'interrupted',
};

/** The readings since launch. One can start before its receipt has a row, and outlive its form. */
export const useReadingStore = create<ReadingsByReceiptId>(() => ({}));

export function clearReadings(): void {
  useReadingStore.setState({}, true);
}

export function applyReadings(
  receipts: ReceiptRecord[],
  readings: ReadingsByReceiptId,
): ReceiptRecord[] {
  return receipts.map((receipt) => ({ ...receipt, ...readings[receipt.id] }));
}
