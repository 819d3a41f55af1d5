import type { ListSection } from '@/components/ui/section-list';
import { formatMonth } from '@/lib/date-format';

import { formatDistance } from './distance';
import type { JourneyWithVehicle, MonthDistance } from './queries';

/** Each header has its whole month's distance, also when only some of its journeys are loaded. */
export function buildMonthSections(
  months: readonly MonthDistance[],
  loadedJourneys: readonly JourneyWithVehicle[],
): ListSection<JourneyWithVehicle>[] {
  return months.map(({ month, distanceTenthsOfMile }) => ({
    key: month,
    header: { title: formatMonth(`${month}-01`), detail: formatDistance(distanceTenthsOfMile) },
    rows: loadedJourneys.filter((journey) => journey.date.startsWith(month)),
  }));
}
