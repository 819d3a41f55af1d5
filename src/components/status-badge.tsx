import type { ReactElement } from 'react';

import { type ClaimStatus, STATUS_LABELS } from '@/lib/claim-status';

import { Badge } from './ui/badge';
import type { Tone } from './ui/theme';

const STATUS_TONES: Record<ClaimStatus, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  paid: 'accent',
};

export function StatusBadge({ status }: { status: ClaimStatus }): ReactElement {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
