import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/components/ui/theme';
import type { RateLabel } from '@/lib/database/schema/rates';

import { RATE_LABEL_TEXT } from './rate-label';

const RATE_LABEL_TONES: Record<RateLabel, Tone> = {
  jsp752: 'accent',
  estimate: 'warning',
  imported: 'violet',
  manual: 'info',
};

type RateBadgeProps = { rateLabel: RateLabel };

export function RateBadge({ rateLabel }: RateBadgeProps): ReactElement {
  return <Badge label={RATE_LABEL_TEXT[rateLabel]} tone={RATE_LABEL_TONES[rateLabel]} />;
}

/** Marks a figure that is derived from an estimated rate. Renders nothing for any other rate. */
export function EstimateBadge({ rateLabel }: RateBadgeProps): ReactElement | null {
  return rateLabel === 'estimate' ? <RateBadge rateLabel={rateLabel} /> : null;
}
