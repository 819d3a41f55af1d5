import type { Timestamp } from '@/lib/calendar-date';
import type { ClaimStatus } from '@/lib/claim-status';
import type { ClaimRecord } from '@/lib/database/schema/claims';

export type StatusStamps = Pick<ClaimRecord, 'submittedAt' | 'paidAt'>;

/**
 * The stamps after a move to `status`. A step keeps its stamp from `previousStamps`, a step that
 * has none gets `now`, and a step after `status` is cleared.
 */
export function getStatusStamps(
  status: ClaimStatus,
  now: Timestamp,
  previousStamps: StatusStamps | null = null,
): StatusStamps {
  return {
    submittedAt: status === 'draft' ? null : (previousStamps?.submittedAt ?? now),
    paidAt: status === 'paid' ? (previousStamps?.paidAt ?? now) : null,
  };
}
