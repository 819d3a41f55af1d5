import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Stat, StatRow } from '@/components/ui/stat';
import { CLAIM_STATUSES, type ClaimStatus } from '@/lib/claim-status';
import { formatPence } from '@/lib/money';

import type { StatusTotals } from './queries';

const TOTAL_LABELS: Record<ClaimStatus, string> = {
  draft: 'To submit',
  submitted: 'Waiting',
  paid: 'Paid',
};

/** `totals` is undefined while it loads. */
export function TotalsCard({ totals }: { totals: StatusTotals | undefined }): ReactElement {
  return (
    <Card>
      <StatRow>
        {CLAIM_STATUSES.map((status) => (
          <Stat
            key={status}
            label={TOTAL_LABELS[status]}
            value={totals ? formatPence(totals[status]) : '…'}
          />
        ))}
      </StatRow>
    </Card>
  );
}
