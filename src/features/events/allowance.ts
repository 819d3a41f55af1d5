import type { CalendarDate } from '@/lib/calendar-date';
import { sumBy } from '@/lib/sum-by';

import { countEventDays, type EventDates, isDateInEvent } from './event-dates';

/** JSP 752 para 05.0110: days are pooled from two nights away, which is three calendar days. */
const MIN_POOLED_DAY_COUNT = 3;

export type AllowanceTerms = EventDates & {
  dailyRatePence: number;
  excludedDates: readonly CalendarDate[];
};

export type PenceByDate = Record<CalendarDate, number>;

type AllowanceInput = {
  event: AllowanceTerms;
  subsistencePenceByDate: PenceByDate;
  today: CalendarDate;
};

export type Entitlement = {
  dayCount: number;
  /** The days marked "Meals provided". */
  excludedDayCount: number;
  allowanceDayCount: number;
  entitlementPence: number;
};

export type Allowance = Entitlement & {
  isPooled: boolean;
  subsistencePence: number;
  /** Negative when subsistence exceeds the entitlement. */
  remainingPence: number;
  /** Null when today is outside the event. */
  todayRemainingPence: number | null;
  /** The subsistence that will not normally be repaid. */
  excessPence: number;
};

/** JSP 752 para 05.0116: a day with meals provided has no allowance. Nor has a day outside the event. */
export function getRateOnDate(event: AllowanceTerms, date: CalendarDate): number {
  const hasAllowance = isDateInEvent(date, event) && !event.excludedDates.includes(date);

  return hasAllowance ? event.dailyRatePence : 0;
}

function sumDailyOverspend(event: AllowanceTerms, subsistencePenceByDate: PenceByDate): number {
  return sumBy(Object.entries(subsistencePenceByDate), ([date, spentPence]) =>
    Math.max(spentPence - getRateOnDate(event, date), 0),
  );
}

export function calculateEntitlement(event: AllowanceTerms): Entitlement {
  const dayCount = countEventDays(event);
  const excludedDayCount = new Set(event.excludedDates.filter((date) => isDateInEvent(date, event)))
    .size;
  const allowanceDayCount = dayCount - excludedDayCount;

  return {
    dayCount,
    excludedDayCount,
    allowanceDayCount,
    entitlementPence: event.dailyRatePence * allowanceDayCount,
  };
}

export function calculateAllowance({
  event,
  subsistencePenceByDate,
  today,
}: AllowanceInput): Allowance {
  const entitlement = calculateEntitlement(event);
  const isPooled = entitlement.dayCount >= MIN_POOLED_DAY_COUNT;
  const subsistencePence = sumBy(
    Object.values(subsistencePenceByDate),
    (amountPence) => amountPence,
  );
  const remainingPence = entitlement.entitlementPence - subsistencePence;
  const todayBalancePence = getRateOnDate(event, today) - (subsistencePenceByDate[today] ?? 0);

  return {
    ...entitlement,
    isPooled,
    subsistencePence,
    remainingPence,
    todayRemainingPence: isDateInEvent(today, event) ? todayBalancePence : null,
    excessPence: isPooled
      ? Math.max(-remainingPence, 0)
      : sumDailyOverspend(event, subsistencePenceByDate),
  };
}
