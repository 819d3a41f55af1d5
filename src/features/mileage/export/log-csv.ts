import { buildCsv, type CsvColumn } from '@/lib/export/csv';
import { formatPenceAsDecimal } from '@/lib/money';

import { getVehicleIdentifier } from './vehicle-identifier';
import { formatMilesAsDecimal } from '../distance';
import { calculateMmaPence } from '../mma';
import type { JourneyWithVehicle } from '../queries';

const COLUMNS: CsvColumn<JourneyWithVehicle>[] = [
  { header: 'Date', getCell: (journey) => journey.date },
  { header: 'From', getCell: (journey) => journey.fromLocation },
  { header: 'Start postcode', getCell: (journey) => journey.startPostcode },
  { header: 'To', getCell: (journey) => journey.toLocation },
  { header: 'End postcode', getCell: (journey) => journey.endPostcode },
  { header: 'Purpose', getCell: (journey) => journey.purpose },
  { header: 'Miles', getCell: (journey) => formatMilesAsDecimal(journey.distanceTenthsOfMile) },
  { header: 'Registration', getCell: getVehicleIdentifier },
  { header: 'MMA rate (pence per mile)', getCell: (journey) => journey.mmaPencePer100Miles / 100 },
  {
    header: 'MMA amount (£)',
    getCell: (journey) => formatPenceAsDecimal(calculateMmaPence(journey)),
  },
];

export function buildLogCsv(journeys: readonly JourneyWithVehicle[]): string {
  return buildCsv(COLUMNS, journeys);
}
