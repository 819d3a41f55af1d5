import type { Timestamp } from '@/lib/calendar-date';
import type { ClaimRecord } from '@/lib/database/schema/claims';

import type { ClaimInput } from './claim-schema';
import type { InitialFormState } from './initial-state';
import { getStatusStamps } from '../status-stamps';

export function buildClaimRecord(
  { isReverted, ...columns }: ClaimInput,
  { claimId, savedClaim }: Pick<InitialFormState, 'claimId' | 'savedClaim'>,
  now: Timestamp,
): ClaimRecord {
  return {
    ...columns,
    ...getStatusStamps(columns.status, now, isReverted ? null : savedClaim),
    id: claimId,
    createdAt: savedClaim?.createdAt ?? now,
  };
}
