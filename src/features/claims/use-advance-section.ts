import { useRef } from 'react';

import type { ClaimStatus } from '@/lib/claim-status';

import { useAdvanceClaimStatus } from './hooks';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * Returns a function that advances all of an event's claims with one status. It ignores the second
 * tap of a double tap, because "Mark all paid" appears where "Mark all submitted" was.
 */
export function useAdvanceSection(eventId: string): (status: ClaimStatus) => void {
  const advanceStatus = useAdvanceClaimStatus();
  const lastTapTimeMsRef = useRef(-Infinity);

  return (status) => {
    const tapTimeMs = performance.now();

    if (tapTimeMs - lastTapTimeMsRef.current > DOUBLE_TAP_INTERVAL_MS) {
      lastTapTimeMsRef.current = tapTimeMs;
      advanceStatus({ eventId }, status);
    }
  };
}
