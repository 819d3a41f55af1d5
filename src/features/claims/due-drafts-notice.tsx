import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { CalendarDate } from '@/lib/calendar-date';
import { formatCount } from '@/lib/count-format';
import { useToday } from '@/lib/today';

import type { DueDrafts } from './queries';
import {
  formatRemainingDays,
  getDeadlineState,
  SUBMISSION_PERIOD_DAYS,
} from './submission-deadline';

type DueDraftsNoticeProps = { dueDrafts: DueDrafts; onPress?: () => void };

function getTitle(
  { overdueCount, dueSoonCount, earliestDate }: DueDrafts,
  today: CalendarDate,
): string {
  if (overdueCount > 0) {
    const overdueText = `${formatCount(overdueCount, 'draft is', 'drafts are')} overdue`;
    const dueSoonText = `${formatCount(dueSoonCount, 'is', 'are')} due soon`;

    return dueSoonCount === 0 ? overdueText : `${overdueText} and ${dueSoonText}`;
  }

  const remainingText = formatRemainingDays(
    getDeadlineState(earliestDate, today).remainingDayCount,
  );

  return dueSoonCount === 1
    ? `1 draft is due ${remainingText}`
    : `${formatCount(dueSoonCount, 'draft')} are due soon, the first ${remainingText}`;
}

export function DueDraftsNotice({ dueDrafts, onPress }: DueDraftsNoticeProps): ReactElement {
  return (
    <Notice
      tone={dueDrafts.overdueCount > 0 ? 'danger' : 'warning'}
      icon={ClockAlert}
      title={getTitle(dueDrafts, useToday())}
      message={`Submit within ${SUBMISSION_PERIOD_DAYS} days.`}
      onPress={onPress}
    />
  );
}
