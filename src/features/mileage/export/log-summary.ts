import { LAST_CONFIRMED_TAX_YEAR } from '@/config/hmrc-mileage';
import { VEHICLE_KIND_LABELS } from '@/features/vehicles/vehicle-kinds';
import { formatCount } from '@/lib/count-format';
import { formatInteger } from '@/lib/decimal';
import {
  formatDocumentPeriod,
  type LabelledValue,
  type ValueSection,
} from '@/lib/export/print-document';
import { formatPence } from '@/lib/money';

import type { MileageLog } from './queries';
import { formatMileCount, formatMiles } from '../distance';
import { hasMissingPostcode } from '../postcode';
import type { JourneyWithVehicle } from '../queries';
import type { TaxRelief, VehicleKindRelief } from '../tax-relief';
import { getTaxYearRange } from '../tax-year';

/** The content that the text summary and the first page of the PDF have in common. */
type LogSummary = {
  subtitle: string;
  totals: LabelledValue[];
  sections: ValueSection[];
  notes: string[];
};

function listAmounts(relief: TaxRelief | VehicleKindRelief): LabelledValue[] {
  const { approvedPence, mmaPence, otherPaymentsPence, reliefPence, taxableExcessPence } = relief;

  return [
    { label: 'Approved amount', value: formatPence(approvedPence) },
    { label: 'MMA received', value: formatPence(mmaPence) },
    otherPaymentsPence > 0 && { label: 'Other payments', value: formatPence(otherPaymentsPence) },
    { label: 'Relief to claim', value: formatPence(reliefPence) },
    taxableExcessPence > 0 && { label: 'Taxable excess', value: formatPence(taxableExcessPence) },
  ].filter((amount) => amount !== false);
}

function buildKindSection(
  kind: VehicleKindRelief,
  journeys: readonly JourneyWithVehicle[],
): ValueSection {
  const registrations = journeys
    .filter(({ vehicle }) => vehicle.kind === kind.vehicleKind)
    .flatMap(({ vehicle }) => vehicle.registration ?? []);
  const bands = kind.bands.map(
    (band) => `${formatMileCount(band.distanceTenthsOfMile)} at ${band.ratePence}p`,
  );

  return {
    title: VEHICLE_KIND_LABELS[kind.vehicleKind],
    values: [
      registrations.length > 0 && {
        label: 'Registration',
        value: [...new Set(registrations)].join(', '),
      },
      { label: 'Journeys', value: formatInteger(kind.journeyCount) },
      bands.length > 0 && { label: 'Miles at HMRC’s rates', value: bands.join(' + ') },
      ...listAmounts(kind),
    ].filter((value) => value !== false),
  };
}

function listNotes({ summary, journeys }: MileageLog): string[] {
  const incompleteCount = journeys.filter(hasMissingPostcode).length;

  return [
    'MMA is the Motor Mileage Allowance that the Ministry of Defence pays on each journey, to the nearest whole mile.',
    summary.unpaidMmaPence > 0 &&
      `MMA received includes ${formatPence(summary.unpaidMmaPence)} that has not been paid yet.`,
    summary.kinds.length > 1 && 'Each kind of vehicle is compared with its own payments.',
    summary.hasUnconfirmedRates &&
      `The approved amount uses HMRC’s ${LAST_CONFIRMED_TAX_YEAR} rates. Check the rates for ${summary.taxYear} on GOV.UK.`,
    incompleteCount > 0 &&
      `${formatCount(incompleteCount, 'journey lacks', 'journeys lack')} a start or end postcode.`,
  ].filter((note) => note !== false);
}

export function buildLogSummary(log: MileageLog): LogSummary {
  const { summary, journeys } = log;
  const period = formatDocumentPeriod(getTaxYearRange(summary.taxYear));

  return {
    subtitle: `${period} · ${formatCount(summary.journeyCount, 'journey')}`,
    totals: [
      { label: 'Business miles', value: formatMiles(summary.distanceTenthsOfMile) },
      ...listAmounts(summary),
    ],
    sections: summary.kinds.map((kind) => buildKindSection(kind, journeys)),
    notes: listNotes(log),
  };
}
