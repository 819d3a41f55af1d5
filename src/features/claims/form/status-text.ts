import type { TextColor } from '@/components/ui/text';
import { type CalendarDate, getLocalDate, type Timestamp } from '@/lib/calendar-date';
import { CLAIM_STATUSES, type ClaimStatus, STATUS_LABELS } from '@/lib/claim-status';
import { formatDate } from '@/lib/date-format';
import type { PickerOption } from '@/lib/services/types';

import type { StatusStamps } from '../status-stamps';
import { formatRemainingDays, getDeadlineState } from '../submission-deadline';

type StatusText = { text: string; color: TextColor };

type StatusContext = {
  status: ClaimStatus;
  date: CalendarDate;
  stamps: StatusStamps | null;
  today: CalendarDate;
};

/** A status moves only forward, so the options start at `earliestStatus`. */
export function listStatusOptions(earliestStatus: ClaimStatus): PickerOption<ClaimStatus>[] {
  const statuses = CLAIM_STATUSES.slice(CLAIM_STATUSES.indexOf(earliestStatus));

  return statuses.map((value) => ({ value, label: STATUS_LABELS[value] }));
}

function describeDeadline(date: CalendarDate, today: CalendarDate): StatusText {
  const { deadline, remainingDayCount, urgency } = getDeadlineState(date, today);
  const deadlineText = formatDate(deadline, today);

  switch (urgency) {
    case 'none':
      return { text: `Submit by ${deadlineText}`, color: 'text-muted' };
    case 'dueSoon':
      return {
        text: `Submit by ${deadlineText} · due ${formatRemainingDays(remainingDayCount)}`,
        color: 'warning',
      };
    case 'overdue':
      return { text: `Overdue · was due on ${deadlineText}`, color: 'danger' };
  }
}

/** A step without a stamp gets one when the form is saved. */
function formatStamp(stamp: Timestamp | null | undefined, today: CalendarDate): string {
  const date = stamp ? getLocalDate(stamp) : today;

  return date === today ? 'today' : formatDate(date, today);
}

/** A draft's deadline, or the stamps of any other status. */
export function describeStatus({ status, date, stamps, today }: StatusContext): StatusText {
  if (status === 'draft') {
    return describeDeadline(date, today);
  }

  const submittedText = `Submitted ${formatStamp(stamps?.submittedAt, today)}`;
  const paidText = status === 'paid' ? ` · Paid ${formatStamp(stamps?.paidAt, today)}` : '';

  return { text: submittedText + paidText, color: 'text-muted' };
}
