import type { AiFailureReason } from '@/lib/database/schema/receipts';

/** Carries only a reason, because an HTTP error can hold the API key and the image. */
export class ReaderError extends Error {
  readonly reason: AiFailureReason;

  constructor(reason: AiFailureReason) {
    super(`Receipt reading failed: reason=${reason}`);
    this.name = 'ReaderError';
    this.reason = reason;
  }
}
