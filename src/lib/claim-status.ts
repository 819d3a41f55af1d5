/** In the order in which a claim or a journey passes through them. */
export const CLAIM_STATUSES = ['draft', 'submitted', 'paid'] as const;

export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export const STATUS_LABELS: Record<ClaimStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  paid: 'Paid',
};

/** Returns null for `paid`, the final status. */
export function getNextStatus(status: ClaimStatus): ClaimStatus | null {
  return CLAIM_STATUSES[CLAIM_STATUSES.indexOf(status) + 1] ?? null;
}
