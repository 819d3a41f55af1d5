import { between, count, eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { QueryRunner } from '@/lib/database/database';
import { type JourneyRecord, journeys, taxYearPayments } from '@/lib/database/schema/journeys';
import { type VehicleRecord, vehicles } from '@/lib/database/schema/vehicles';

import { calculateTaxRelief, type TaxRelief } from './tax-relief';
import { getTaxYearRange, type TaxYear } from './tax-year';

export type JourneyWithVehicle = JourneyRecord & {
  vehicle: Pick<VehicleRecord, 'label' | 'kind' | 'registration'>;
};

const JOURNEY_WITH_VEHICLE_COLUMNS = {
  ...getTableColumns(journeys),
  vehicle: { label: vehicles.label, kind: vehicles.kind, registration: vehicles.registration },
};

const VEHICLE_JOIN_CONDITION = eq(vehicles.id, journeys.vehicleId);

const DATE_ORDER_COLUMNS = [journeys.date, journeys.createdAt, journeys.id];

function isInTaxYear(taxYear: TaxYear): SQL {
  const { startDate, endDate } = getTaxYearRange(taxYear);

  return between(journeys.date, startDate, endDate);
}

function listJourneysInDateOrder(
  runner: QueryRunner,
  condition: SQL,
): Promise<JourneyWithVehicle[]> {
  return runner
    .select(JOURNEY_WITH_VEHICLE_COLUMNS)
    .from(journeys)
    .innerJoin(vehicles, VEHICLE_JOIN_CONDITION)
    .where(condition)
    .orderBy(...DATE_ORDER_COLUMNS);
}

/** Oldest first. */
export function listJourneysInTaxYear(
  runner: QueryRunner,
  taxYear: TaxYear,
): Promise<JourneyWithVehicle[]> {
  return listJourneysInDateOrder(runner, isInTaxYear(taxYear));
}

/** Oldest first. */
export function listEventJourneys(
  runner: QueryRunner,
  eventId: string,
): Promise<JourneyWithVehicle[]> {
  return listJourneysInDateOrder(runner, eq(journeys.eventId, eventId));
}

/**
 * The figures of the Mileage tab, the breakdown and every export. Journeys in every status count,
 * so that an unpaid claim does not overstate relief. SQL counts identical journeys instead of
 * summing MMA, which keeps the rounding rules in calculateTaxRelief alone.
 */
export async function getTaxYearSummary(runner: QueryRunner, taxYear: TaxYear): Promise<TaxRelief> {
  const groupColumns = {
    vehicleKind: vehicles.kind,
    distanceTenthsOfMile: journeys.distanceTenthsOfMile,
    mmaPencePer100Miles: journeys.mmaPencePer100Miles,
  };

  const journeyGroups = await runner
    .select({ ...groupColumns, journeyCount: count() })
    .from(journeys)
    .innerJoin(vehicles, VEHICLE_JOIN_CONDITION)
    .where(isInTaxYear(taxYear))
    .groupBy(...Object.values(groupColumns));
  const payments = await runner
    .select()
    .from(taxYearPayments)
    .where(eq(taxYearPayments.taxYear, taxYear))
    .get();

  return calculateTaxRelief({
    taxYear,
    journeys: journeyGroups,
    otherPaymentsPence: payments?.otherPaymentsPence ?? 0,
  });
}
