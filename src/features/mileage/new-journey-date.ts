import type { CalendarDate } from '@/lib/calendar-date';

import { getTaxYear, getTaxYearRange, type TaxYear } from './tax-year';

/** A date within `taxYear`. Outside the current year, the log continues from its latest journey. */
export function getNewJourneyDate(
  taxYear: TaxYear,
  today: CalendarDate,
  latestJourneyDate?: CalendarDate,
): CalendarDate {
  if (taxYear === getTaxYear(today)) {
    return today;
  }

  return latestJourneyDate ?? getTaxYearRange(taxYear).startDate;
}
