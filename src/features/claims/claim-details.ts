import type { CalendarDate } from '@/lib/calendar-date';
import { formatCount } from '@/lib/count-format';
import { formatDate, formatRelativeDate } from '@/lib/date-format';

import type { ClaimListItem } from './queries';
import { type DeadlineState, formatRemainingDays, getDeadlineState } from './submission-deadline';

/** On event detail, a draft shows its deadline once this few days remain. */
const DEADLINE_HINT_DAY_COUNT = 60;

/** A row's subtitle wraps, and a 60-character name would take six lines on a narrow phone. */
const MAX_DISPLAYED_NAME_LENGTH = 24;

/** `all` is for a list that mixes events and statuses, and `event` for one event's sections. */
export type ClaimRowVariant = 'all' | 'event';

type ClaimWarning = { text: string; color: 'warning' | 'danger' };

type ClaimDetails = { summary: string; warnings: ClaimWarning[] };

function truncateEventName(eventName: string): string {
  const prefix = Array.from(eventName).slice(0, MAX_DISPLAYED_NAME_LENGTH).join('');

  return prefix === eventName ? eventName : `${prefix.trimEnd()}…`;
}

function listWarnings(receiptCount: number, deadlineState: DeadlineState | null): ClaimWarning[] {
  const warnings: ClaimWarning[] = [];

  if (deadlineState?.urgency === 'overdue') {
    const text = `${formatCount(-deadlineState.remainingDayCount, 'day')} overdue`;
    warnings.push({ text, color: 'danger' });
  }
  if (deadlineState?.urgency === 'dueSoon') {
    const text = `Due ${formatRemainingDays(deadlineState.remainingDayCount)}`;
    warnings.push({ text, color: 'warning' });
  }
  if (receiptCount === 0) {
    warnings.push({ text: 'No receipt', color: 'warning' });
  }

  return warnings;
}

function getHint(
  receiptCount: number,
  deadlineState: DeadlineState | null,
  today: CalendarDate,
): string {
  return deadlineState !== null && deadlineState.remainingDayCount <= DEADLINE_HINT_DAY_COUNT
    ? `Submit by ${formatDate(deadlineState.deadline, today)}`
    : formatCount(receiptCount, 'receipt');
}

/** The text under a claim row's title. */
export function getClaimDetails(
  { date, status, eventName, receiptCount }: ClaimListItem,
  variant: ClaimRowVariant,
  today: CalendarDate,
): ClaimDetails {
  const deadlineState = status === 'draft' ? getDeadlineState(date, today) : null;
  const warnings = listWarnings(receiptCount, deadlineState);
  const summaryParts = [formatRelativeDate(date, today)];

  if (variant === 'all' && eventName !== null) {
    summaryParts.push(truncateEventName(eventName));
  }
  if (variant === 'event' && warnings.length === 0) {
    summaryParts.push(getHint(receiptCount, deadlineState, today));
  }

  return { summary: summaryParts.join(' · '), warnings };
}
