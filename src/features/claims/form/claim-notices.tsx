import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { isDateInEvent } from '@/features/events/event-dates';
import { formatDateRange } from '@/lib/date-format';
import { formatPence } from '@/lib/money';
import { useToday } from '@/lib/today';

import { useProjection } from './projection-context';

export function LimitNotice(): ReactElement | null {
  const overLimitPence = useProjection()?.overLimitPence ?? 0;
  if (overLimitPence === 0) {
    return null;
  }

  return (
    <Notice
      tone="danger"
      title={`This event will be ${formatPence(overLimitPence)} over its limit`}
      message="You can still save. Ask for approval before you submit."
    />
  );
}

/** Explains a date that carries no allowance. */
export function DateNotice(): ReactElement | null {
  const today = useToday();
  const projection = useProjection();
  if (projection === null) {
    return null;
  }

  const { event, expense } = projection;
  if (!isDateInEvent(expense.date, event)) {
    return (
      <Notice
        tone="warning"
        title="This date is outside the event"
        message={`Its dates are ${formatDateRange(event.startDate, event.endDate, today)}. You can still save.`}
      />
    );
  }

  if (expense.category === 'subsistence' && event.excludedDates.includes(expense.date)) {
    return (
      <Notice
        tone="warning"
        title="Meals are provided on this day"
        message="It carries no allowance. You can still save."
      />
    );
  }

  return null;
}
