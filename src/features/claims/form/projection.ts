import { calculateAllowance } from '@/features/events/allowance';
import { getLimitLevel, type LimitLevel } from '@/features/events/claim-limit';
import type { EventSummary } from '@/features/events/queries';
import type { CalendarDate } from '@/lib/calendar-date';
import type { ClaimRecord } from '@/lib/database/schema/claims';
import { formatDate } from '@/lib/date-format';

const LIMIT_SCOPE = 'of the limit';

export type Expense = Pick<ClaimRecord, 'eventId' | 'date' | 'category' | 'amountPence'>;

export type Balance = {
  /** Completes "Left …", as in "today" or "for this event". */
  scope: string;
  /** Negative when overspent. */
  balancePence: number;
  level: LimitLevel;
};

function addExpense(summary: EventSummary, expense: Expense): EventSummary {
  const { eventId, date, category, amountPence } = expense;
  if (eventId !== summary.event.id) {
    return summary;
  }

  const subsistencePenceByDate = { ...summary.subsistencePenceByDate };
  if (category === 'subsistence') {
    subsistencePenceByDate[date] = (subsistencePenceByDate[date] ?? 0) + amountPence;
  }

  return { ...summary, totalPence: summary.totalPence + amountPence, subsistencePenceByDate };
}

/** The event's totals once `expense` has replaced `savedExpense`, which they may already include. */
export function projectSummary(
  summary: EventSummary,
  expense: Expense,
  savedExpense: Expense | null,
): EventSummary {
  const otherClaimsSummary = savedExpense
    ? addExpense(summary, { ...savedExpense, amountPence: -savedExpense.amountPence })
    : summary;

  return addExpense(otherClaimsSummary, expense);
}

export function getOverLimitPence({ event, totalPence }: EventSummary): number {
  return event.claimLimitPence === null ? 0 : Math.max(totalPence - event.claimLimitPence, 0);
}

function toAllowanceBalance(scope: string, balancePence: number): Balance {
  return { scope, balancePence, level: balancePence < 0 ? 'over' : 'within' };
}

/** The balances that `expense` counts against, the most immediate first. */
export function listBalances(
  { event, totalPence, subsistencePenceByDate }: EventSummary,
  { date, category }: Expense,
  today: CalendarDate,
): Balance[] {
  const balances: Balance[] = [];

  if (category === 'subsistence') {
    const allowance = calculateAllowance({ event, subsistencePenceByDate, today: date });
    if (allowance.todayRemainingPence !== null) {
      const scope = date === today ? 'today' : `on ${formatDate(date, today)}`;
      balances.push(toAllowanceBalance(scope, allowance.todayRemainingPence));
    }
    balances.push(toAllowanceBalance('for this event', allowance.remainingPence));
  }

  if (event.claimLimitPence !== null) {
    balances.push({
      scope: LIMIT_SCOPE,
      balancePence: event.claimLimitPence - totalPence,
      level: getLimitLevel(totalPence, event.claimLimitPence),
    });
  }

  return balances;
}

/** The day's balance, or the event's when that is lower. Undefined unless the claim is subsistence. */
export function findLowestAllowance(balances: Balance[]): Balance | undefined {
  const allowances = balances.filter((balance) => balance.scope !== LIMIT_SCOPE);

  return allowances.sort((first, second) => first.balancePence - second.balancePence)[0];
}

/** "Left today", "Over for this event" or "Over the limit". */
export function getBalanceLabel({ scope, balancePence }: Balance): string {
  if (balancePence >= 0) {
    return `Left ${scope}`;
  }

  return scope === LIMIT_SCOPE ? 'Over the limit' : `Over ${scope}`;
}
