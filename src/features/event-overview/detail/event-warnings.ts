import type { NoticeProps } from '@/components/ui/notice';
import type { Allowance } from '@/features/events/allowance';
import { getLimitLevel } from '@/features/events/claim-limit';
import { isDateInEvent } from '@/features/events/event-dates';
import type { EventSummary } from '@/features/events/queries';
import { formatPence } from '@/lib/money';

function getLimitWarning({ event, totalPence }: EventSummary): NoticeProps | null {
  const { claimLimitPence } = event;
  if (claimLimitPence === null) {
    return null;
  }

  switch (getLimitLevel(totalPence, claimLimitPence)) {
    case 'within':
      return null;
    case 'near':
      return {
        tone: 'warning',
        title: totalPence === claimLimitPence ? 'At the claim limit' : 'Near the claim limit',
        message: `${formatPence(claimLimitPence - totalPence)} of ${formatPence(claimLimitPence)} is left.`,
      };
    case 'over':
      return {
        tone: 'danger',
        title: `${formatPence(totalPence - claimLimitPence)} over the claim limit`,
        message: 'You can still save claims. Ask for approval before you submit.',
      };
  }
}

function getExcessWarning(
  { event }: EventSummary,
  { excessPence, isPooled }: Allowance,
): NoticeProps | null {
  if (excessPence === 0) {
    return null;
  }

  const titlePrefix = `${formatPence(excessPence)} over the ${event.rateLabel === 'estimate' ? 'estimated ' : ''}`;
  if (isPooled) {
    return {
      tone: 'danger',
      title: `${titlePrefix}allowance`,
      message: 'Subsistence above your entitlement is not normally repaid.',
    };
  }

  return {
    tone: 'warning',
    title: `${titlePrefix}daily rate`,
    message:
      'With fewer than two nights away, one day can’t cover another, so this is not normally repaid.',
  };
}

function getOutsideDatesWarning({
  event,
  subsistencePenceByDate,
}: EventSummary): NoticeProps | null {
  if (Object.keys(subsistencePenceByDate).every((date) => isDateInEvent(date, event))) {
    return null;
  }

  return {
    tone: 'info',
    title: 'Some subsistence is dated outside this event',
    message: 'It still counts against the allowance. Check those claims’ dates.',
  };
}

export function getEventWarnings(summary: EventSummary, allowance: Allowance): NoticeProps[] {
  const warnings = [
    getLimitWarning(summary),
    getExcessWarning(summary, allowance),
    getOutsideDatesWarning(summary),
  ];

  return warnings.filter((warning) => warning !== null);
}
