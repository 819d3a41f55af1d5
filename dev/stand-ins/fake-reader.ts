import { ReaderError } from '@/features/receipt-reading/reader-error';
import type { ReceiptReader, ReceiptReading } from '@/lib/services/types';

const DEFAULT_LATENCY_MS = 1200;

export const FAKE_READER_MODES = ['gbp', 'eur', 'timeout', 'error'] as const;

export type FakeReaderMode = (typeof FAKE_READER_MODES)[number];

function getReading(mode: FakeReaderMode): ReceiptReading {
  switch (mode) {
    case 'gbp':
      return { total: 18.4, currency: 'GBP' };
    case 'eur':
      return { total: 26.5, currency: 'EUR' };
    case 'timeout':
      throw new ReaderError('timeout');
    case 'error':
      throw new ReaderError('providerError');
  }
}

export function createFakeReader(
  mode: FakeReaderMode,
  latencyMs: number = DEFAULT_LATENCY_MS,
): ReceiptReader {
  return {
    async read() {
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      return getReading(mode);
    },
  };
}
