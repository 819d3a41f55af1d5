import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatPence, formatPenceAsDecimal } from '@/lib/money';
import { getUserMessage } from '@/lib/user-error';

import { AI_FAILURE_MESSAGES } from '../failure-messages';
import type { ReadingResult } from '../read-receipt';

type TrialNoticeProps = { result: ReadingResult | null | undefined; error: Error | null };

function formatTotal(totalHundredths: number, currency: string | null): string {
  if (currency === 'GBP') {
    return formatPence(totalHundredths);
  }

  return `${formatPenceAsDecimal(totalHundredths)} ${currency ?? 'in an unknown currency'}`;
}

export function TrialNotice({ result, error }: TrialNoticeProps): ReactElement | null {
  if (error !== null) {
    const message = getUserMessage(error, 'Check that your phone has free space, then try again.');
    return <Notice tone="danger" title="Couldn’t try it" message={message} />;
  }
  if (result?.aiFailureReason) {
    const message = AI_FAILURE_MESSAGES[result.aiFailureReason];
    return <Notice tone="danger" title="That didn’t work" message={message} />;
  }
  if (result?.aiTotalHundredths) {
    const message = `The total was read as ${formatTotal(result.aiTotalHundredths, result.aiCurrency)}.`;
    return <Notice tone="accent" icon={CircleCheck} title="Saved and working" message={message} />;
  }

  return null;
}
