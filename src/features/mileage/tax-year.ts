import { RELIEF_CLAIM_PERIOD_YEARS } from '@/config/hmrc-mileage';
import { MIN_JOURNEY_DATE } from '@/config/limits';
import type { CalendarDate } from '@/lib/calendar-date';

/** 6 April to 5 April, written as "2024-25". String comparison gives year order. */
export type TaxYear = string;

const FIRST_MONTH_AND_DAY = '04-06';
const LAST_MONTH_AND_DAY = '04-05';

function formatTaxYear(startYear: number): TaxYear {
  return `${startYear}-${String(startYear + 1).slice(-2)}`;
}

function getStartYear(taxYear: TaxYear): number {
  return Number(taxYear.slice(0, 4));
}

export function getTaxYear(date: CalendarDate): TaxYear {
  const year = Number(date.slice(0, 4));

  return formatTaxYear(date.slice(5) >= FIRST_MONTH_AND_DAY ? year : year - 1);
}

/** Both dates are inclusive. */
export function getTaxYearRange(taxYear: TaxYear): {
  startDate: CalendarDate;
  endDate: CalendarDate;
} {
  const startYear = getStartYear(taxYear);

  return {
    startDate: `${startYear}-${FIRST_MONTH_AND_DAY}`,
    endDate: `${startYear + 1}-${LAST_MONTH_AND_DAY}`,
  };
}

/** For a route parameter. Returns null unless `text` is a tax year that has HMRC rates. */
export function parseTaxYear(text: string = ''): TaxYear | null {
  const isWellFormed = /^\d{4}-\d{2}$/.test(text) && formatTaxYear(getStartYear(text)) === text;

  return isWellFormed && text >= getTaxYear(MIN_JOURNEY_DATE) ? text : null;
}

/** The last date on which HMRC accepts a claim for `taxYear`. */
export function getReliefDeadline(taxYear: TaxYear): CalendarDate {
  return getTaxYearRange(formatTaxYear(getStartYear(taxYear) + RELIEF_CLAIM_PERIOD_YEARS)).endDate;
}

/** The current tax year, those that can still be claimed, and `additionalTaxYears`, newest first. */
export function listSelectableTaxYears(
  today: CalendarDate,
  additionalTaxYears: readonly TaxYear[],
): TaxYear[] {
  const currentStartYear = getStartYear(getTaxYear(today));
  const claimableTaxYears = Array.from({ length: RELIEF_CLAIM_PERIOD_YEARS + 1 }, (_, index) =>
    formatTaxYear(currentStartYear - index),
  );

  return [...new Set([...claimableTaxYears, ...additionalTaxYears])].sort().reverse();
}
