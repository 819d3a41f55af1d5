import { type CalendarDate, getLocalDate } from '@/lib/calendar-date';
import type { AllowanceRateRecord } from '@/lib/database/schema/rates';
import { formatDateWithYear } from '@/lib/date-format';

import { findCustomRate, findTableRate, type RateCatalog } from './rate-lookup';

function describeTableRate({
  rateLabel,
  effectiveFrom,
  referenceCity,
}: AllowanceRateRecord): string {
  const startDate = formatDateWithYear(effectiveFrom);

  switch (rateLabel) {
    case 'jsp752':
      return `The Day Subsistence limit in JSP 752, since ${startDate}.`;
    case 'estimate':
      return `Worked out from HMRC’s travel rate for ${referenceCity ?? 'this country'}, in use since ${startDate}. It is not your MOD limit, which may be higher or lower. Ask Unit HR for that rate.`;
    case 'imported':
      return `From the rate file that you imported, since ${startDate}.`;
  }
}

/** Says where a country's rate on `date` comes from and since when it applies. */
export function describeRateSource(
  catalog: RateCatalog,
  countryCode: string,
  date: CalendarDate,
): string {
  const customRate = findCustomRate(catalog, countryCode);
  if (customRate) {
    return `You set this rate on ${formatDateWithYear(getLocalDate(customRate.updatedAt))}. New events here start from it.`;
  }

  const tableRate = findTableRate(catalog, countryCode, date);
  if (tableRate) {
    return describeTableRate(tableRate);
  }

  return 'The rate table has no current rate for this country. Ask Unit HR for it, then add it.';
}
