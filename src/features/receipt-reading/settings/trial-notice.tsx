import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@/components/ui/announcement';
import { Notice, type NoticeProps } from '@/components/ui/notice';
import { formatPence, formatPenceAsDecimal } from '@/lib/money';
import { getUserMessage } from '@/lib/user-error';

import { AI_FAILURE_MESSAGES } from '../failure-messages';
import type { ReadingResult } from '../read-receipt';
import type { ReaderStatus } from '../reader-setup';

const NOT_READY_MESSAGES = {
  off: 'Turn on AI receipt reading to try it.',
  incomplete: 'Add your API key to try it.',
};

type TrialNoticeProps = {
  status: ReaderStatus;
  result: ReadingResult | null | undefined;
  error: Error | null;
};

function formatTotal(totalHundredths: number, currency: string | null): string {
  if (currency === 'GBP') {
    return formatPence(totalHundredths);
  }

  return `${formatPenceAsDecimal(totalHundredths)} ${currency ?? 'in an unknown currency'}`;
}

/** For the tones that Notice does not announce itself. */
function AnnouncedNotice(props: NoticeProps): ReactElement {
  useAnnouncement(props.message);

  return <Notice {...props} />;
}

export function TrialNotice({ status, result, error }: TrialNoticeProps): ReactElement | null {
  if (error !== null) {
    const message = getUserMessage(error, 'Check that your phone has free space, then try again.');
    return <Notice tone="danger" title="Couldn’t try it" message={message} />;
  }
  if (status !== 'ready') {
    return <AnnouncedNotice tone="info" message={NOT_READY_MESSAGES[status]} />;
  }
  if (result?.aiFailureReason) {
    const message = AI_FAILURE_MESSAGES[result.aiFailureReason];
    return <Notice tone="danger" title="That didn’t work" message={message} />;
  }
  if (result?.aiTotalHundredths) {
    const message = `The total was read as ${formatTotal(result.aiTotalHundredths, result.aiCurrency)}.`;
    return (
      <AnnouncedNotice
        tone="accent"
        icon={CircleCheck}
        title="Saved and working"
        message={message}
      />
    );
  }

  return null;
}
