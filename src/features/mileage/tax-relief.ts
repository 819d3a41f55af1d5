import {
  CAR_THRESHOLD_TENTHS_OF_MILE,
  HMRC_RATES,
  type HmrcRates,
  LAST_CONFIRMED_TAX_YEAR,
  SELF_ASSESSMENT_THRESHOLD_PENCE,
} from '@/config/hmrc-mileage';
import { VEHICLE_KINDS, type VehicleKind } from '@/lib/database/schema/vehicles';
import { sumBy } from '@/lib/sum-by';

import { calculateMmaPence, type MmaJourney } from './mma';
import type { TaxYear } from './tax-year';

type TaxReliefJourney = MmaJourney & {
  vehicleKind: VehicleKind;
  /** The number of journeys with these values, for rows that SQL has grouped. Defaults to 1. */
  journeyCount?: number;
};

type TaxReliefInput = {
  taxYear: TaxYear;
  journeys: readonly TaxReliefJourney[];
  otherPaymentsPence: number;
};

/** The distance to which one HMRC rate applies. */
type RateBand = { distanceTenthsOfMile: number; ratePence: number };

type ReliefTotals = {
  journeyCount: number;
  distanceTenthsOfMile: number;
  approvedPence: number;
  mmaPence: number;
  otherPaymentsPence: number;
  /** mmaPence + otherPaymentsPence. */
  receivedPence: number;
  reliefPence: number;
  taxableExcessPence: number;
};

export type VehicleKindRelief = ReliefTotals & { vehicleKind: VehicleKind; bands: RateBand[] };

export type TaxRelief = ReliefTotals & {
  taxYear: TaxYear;
  rates: HmrcRates;
  /** True when `rates` is carried forward from LAST_CONFIRMED_TAX_YEAR. */
  hasUnconfirmedRates: boolean;
  isSelfAssessmentLikely: boolean;
  /** Only the vehicle kinds that have a journey or a payment. */
  kinds: VehicleKindRelief[];
};

function getHmrcRates(taxYear: TaxYear): HmrcRates {
  const rates = HMRC_RATES.find(({ firstTaxYear }) => firstTaxYear <= taxYear);
  if (rates === undefined) {
    throw new Error(`HMRC_RATES has no row for taxYear=${taxYear}`);
  }

  return rates;
}

function splitIntoBands(
  vehicleKind: VehicleKind,
  distanceTenthsOfMile: number,
  rates: HmrcRates,
): RateBand[] {
  if (vehicleKind === 'motorcycle') {
    return [{ distanceTenthsOfMile, ratePence: rates.motorcyclePence }];
  }
  if (vehicleKind === 'bicycle') {
    return [{ distanceTenthsOfMile, ratePence: rates.bicyclePence }];
  }

  const firstBandTenthsOfMile = Math.min(distanceTenthsOfMile, CAR_THRESHOLD_TENTHS_OF_MILE);
  return [
    { distanceTenthsOfMile: firstBandTenthsOfMile, ratePence: rates.carOrVanPence },
    {
      distanceTenthsOfMile: distanceTenthsOfMile - firstBandTenthsOfMile,
      ratePence: rates.carOrVanAboveThresholdPence,
    },
  ];
}

function calculateKindRelief(
  vehicleKind: VehicleKind,
  input: TaxReliefInput,
  rates: HmrcRates,
): VehicleKindRelief {
  const journeys = input.journeys.filter((journey) => journey.vehicleKind === vehicleKind);

  function sumJourneys(getValue: (journey: TaxReliefJourney) => number): number {
    return sumBy(journeys, (journey) => getValue(journey) * (journey.journeyCount ?? 1));
  }

  const distanceTenthsOfMile = sumJourneys((journey) => journey.distanceTenthsOfMile);
  const bands = splitIntoBands(vehicleKind, distanceTenthsOfMile, rates);
  const approvedTenthsOfPenny = sumBy(bands, (band) => band.distanceTenthsOfMile * band.ratePence);
  const approvedPence = Math.round(approvedTenthsOfPenny / 10);

  // EIM31360: lump sums count as payments for car and van journeys.
  const otherPaymentsPence = vehicleKind === 'carOrVan' ? input.otherPaymentsPence : 0;
  const mmaPence = sumJourneys(calculateMmaPence);
  const receivedPence = mmaPence + otherPaymentsPence;

  return {
    vehicleKind,
    bands: bands.filter((band) => band.distanceTenthsOfMile > 0),
    journeyCount: sumJourneys(() => 1),
    distanceTenthsOfMile,
    approvedPence,
    mmaPence,
    otherPaymentsPence,
    receivedPence,
    reliefPence: Math.max(approvedPence - receivedPence, 0),
    taxableExcessPence: Math.max(receivedPence - approvedPence, 0),
  };
}

/**
 * Mileage Allowance Relief for one tax year. EIM31375: each vehicle kind is compared with its own
 * payments, so reliefPence and taxableExcessPence can both be above zero.
 */
export function calculateTaxRelief(input: TaxReliefInput): TaxRelief {
  const { taxYear, otherPaymentsPence } = input;
  const rates = getHmrcRates(taxYear);
  const kinds = VEHICLE_KINDS.map((vehicleKind) => calculateKindRelief(vehicleKind, input, rates));
  const reliefPence = sumBy(kinds, (kind) => kind.reliefPence);

  return {
    taxYear,
    rates,
    hasUnconfirmedRates: taxYear > LAST_CONFIRMED_TAX_YEAR,
    isSelfAssessmentLikely: reliefPence >= SELF_ASSESSMENT_THRESHOLD_PENCE,
    kinds: kinds.filter((kind) => kind.journeyCount > 0 || kind.receivedPence > 0),
    journeyCount: sumBy(kinds, (kind) => kind.journeyCount),
    distanceTenthsOfMile: sumBy(kinds, (kind) => kind.distanceTenthsOfMile),
    approvedPence: sumBy(kinds, (kind) => kind.approvedPence),
    mmaPence: sumBy(kinds, (kind) => kind.mmaPence),
    otherPaymentsPence,
    receivedPence: sumBy(kinds, (kind) => kind.receivedPence),
    reliefPence,
    taxableExcessPence: sumBy(kinds, (kind) => kind.taxableExcessPence),
  };
}

/** Relief lowers taxable income, so it is worth only the tax on that amount. */
export function calculateTaxSavingPence(reliefPence: number, taxRatePercent: number): number {
  return Math.round((reliefPence * taxRatePercent) / 100);
}
