import type { RateLabel } from '@/lib/database/schema/rates';

export const RATE_LABEL_TEXT: Record<RateLabel, string> = {
  jsp752: 'JSP 752',
  estimate: 'Estimate',
  imported: 'Imported',
  manual: 'Your rate',
};
