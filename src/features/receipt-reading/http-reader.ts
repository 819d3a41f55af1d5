import type { ReceiptReader, ReceiptReaderOptions } from '@/lib/services/types';

import { ReaderError } from './reader-error';

export function createHttpReceiptReader(_options: ReceiptReaderOptions): ReceiptReader {
  return { read: () => Promise.reject(new ReaderError('unreachable')) };
}
