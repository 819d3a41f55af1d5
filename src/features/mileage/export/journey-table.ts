import { formatDateWithYear } from '@/lib/date-format';
import type { Html } from '@/lib/export/html';
import { renderWarning, renderWithDetail } from '@/lib/export/print-document';
import { type PrintColumn, renderTable } from '@/lib/export/print-table';
import { formatPence } from '@/lib/money';
import { sumBy } from '@/lib/sum-by';

import { getVehicleIdentifier } from './vehicle-identifier';
import { formatMiles } from '../distance';
import { calculateMmaPence, formatMmaRate } from '../mma';
import type { JourneyWithVehicle } from '../queries';

function renderLocation(location: string, postcode: string | null): Html {
  return renderWithDetail(location, postcode ?? renderWarning('No postcode'));
}

const COLUMNS: PrintColumn<JourneyWithVehicle>[] = [
  {
    header: 'Date',
    widthPercent: 12,
    renderCell: (journey) => formatDateWithYear(journey.date),
    renderTotal: () => 'Total',
  },
  {
    header: 'From',
    widthPercent: 17,
    renderCell: (journey) => renderLocation(journey.fromLocation, journey.startPostcode),
  },
  {
    header: 'To',
    widthPercent: 17,
    renderCell: (journey) => renderLocation(journey.toLocation, journey.endPostcode),
  },
  { header: 'Purpose', renderCell: (journey) => journey.purpose },
  { header: 'Vehicle', widthPercent: 11, renderCell: getVehicleIdentifier },
  {
    header: 'Miles',
    widthPercent: 9,
    isNumeric: true,
    renderCell: (journey) => formatMiles(journey.distanceTenthsOfMile),
    renderTotal: (journeys) =>
      formatMiles(sumBy(journeys, (journey) => journey.distanceTenthsOfMile)),
  },
  {
    header: 'MMA',
    widthPercent: 12,
    isNumeric: true,
    renderCell: (journey) =>
      renderWithDetail(
        formatPence(calculateMmaPence(journey)),
        `at ${formatMmaRate(journey.mmaPencePer100Miles)}`,
      ),
    renderTotal: (journeys) => formatPence(sumBy(journeys, calculateMmaPence)),
  },
];

export function renderJourneyTable(journeys: readonly JourneyWithVehicle[]): Html {
  return renderTable(COLUMNS, journeys);
}
