import type { CalendarDate } from '@/lib/calendar-date';
import type { AllowanceRateRecord, CustomRateRecord, RateLabel } from '@/lib/database/schema/rates';

export type DailyRate = { dailyRatePence: number; rateLabel: RateLabel };

/** `tableRates` is ordered by effectiveFrom, latest first. */
export type RateCatalog = { tableRates: AllowanceRateRecord[]; customRates: CustomRateRecord[] };

/** JSP 752 para 01.0108: the rate in force is the latest one that started on or before the date. */
export function findTableRate(
  catalog: RateCatalog,
  countryCode: string,
  date: CalendarDate,
): AllowanceRateRecord | undefined {
  return catalog.tableRates.find(
    (rate) => rate.countryCode === countryCode && rate.effectiveFrom <= date,
  );
}

export function findNextTableRate(
  catalog: RateCatalog,
  countryCode: string,
  date: CalendarDate,
): AllowanceRateRecord | undefined {
  return catalog.tableRates.findLast(
    (rate) => rate.countryCode === countryCode && rate.effectiveFrom > date,
  );
}

export function findCustomRate(
  catalog: RateCatalog,
  countryCode: string,
): CustomRateRecord | undefined {
  return catalog.customRates.find((rate) => rate.countryCode === countryCode);
}

/** The user's own rate takes precedence over the table. */
export function findDailyRate(
  catalog: RateCatalog,
  countryCode: string,
  date: CalendarDate,
): DailyRate | undefined {
  const customRate = findCustomRate(catalog, countryCode);
  if (customRate) {
    return { dailyRatePence: customRate.dailyRatePence, rateLabel: 'manual' };
  }

  return findTableRate(catalog, countryCode, date);
}
