import { between, count, desc, eq, getTableColumns, type SQL, sql, sum } from 'drizzle-orm';

import type { CalendarDate } from '@/lib/calendar-date';
import type { QueryRunner } from '@/lib/database/database';
import { type JourneyRecord, journeys, taxYearPayments } from '@/lib/database/schema/journeys';
import { type VehicleRecord, vehicles } from '@/lib/database/schema/vehicles';
import type { PageRange } from '@/lib/paged-query';

import { calculateMmaTotals, type MmaTotals } from './mma';
import { calculateTaxRelief, type TaxRelief } from './tax-relief';
import { getTaxYear, getTaxYearRange, type TaxYear } from './tax-year';

export type JourneyWithVehicle = JourneyRecord & {
  vehicle: Pick<VehicleRecord, 'label' | 'kind' | 'registration'>;
};

export type TaxYearSummary = TaxRelief & MmaTotals;

/** Tenths of a mile, keyed by `YYYY-MM`. */
export type DistanceByMonth = Record<string, number>;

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

/** Newest first. */
export function listJourneyPage(
  runner: QueryRunner,
  taxYear: TaxYear,
  { limit, offset }: PageRange,
): Promise<JourneyWithVehicle[]> {
  return runner
    .select(JOURNEY_WITH_VEHICLE_COLUMNS)
    .from(journeys)
    .innerJoin(vehicles, VEHICLE_JOIN_CONDITION)
    .where(isInTaxYear(taxYear))
    .orderBy(...DATE_ORDER_COLUMNS.map(desc))
    .limit(limit)
    .offset(offset);
}

export async function getDistanceByMonth(
  runner: QueryRunner,
  taxYear: TaxYear,
): Promise<DistanceByMonth> {
  const month = sql<string>`substr(${journeys.date}, 1, 7)`;

  const rows = await runner
    .select({ month, distanceTenthsOfMile: sum(journeys.distanceTenthsOfMile).mapWith(Number) })
    .from(journeys)
    .where(isInTaxYear(taxYear))
    .groupBy(month);

  return Object.fromEntries(rows.map((row) => [row.month, row.distanceTenthsOfMile]));
}

/** A calendar year overlaps two tax years, so its first and last journeys identify both. */
export async function listTaxYearsWithJourneys(runner: QueryRunner): Promise<TaxYear[]> {
  const calendarYears = await runner
    .select({
      firstDate: sql<CalendarDate>`min(${journeys.date})`,
      lastDate: sql<CalendarDate>`max(${journeys.date})`,
    })
    .from(journeys)
    .groupBy(sql`substr(${journeys.date}, 1, 4)`);
  const dates = calendarYears.flatMap(({ firstDate, lastDate }) => [firstDate, lastDate]);

  return [...new Set(dates.map(getTaxYear))];
}

/**
 * The figures of the Mileage tab, the breakdown and every export. Journeys in every status count,
 * so that an unpaid claim does not overstate relief. SQL counts identical journeys instead of
 * summing MMA, which keeps the rounding rules in calculateTaxRelief alone.
 */
export async function getTaxYearSummary(
  runner: QueryRunner,
  taxYear: TaxYear,
): Promise<TaxYearSummary> {
  const groupColumns = {
    vehicleKind: vehicles.kind,
    status: journeys.status,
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

  const relief = calculateTaxRelief({
    taxYear,
    journeys: journeyGroups,
    otherPaymentsPence: payments?.otherPaymentsPence ?? 0,
  });

  return { ...relief, ...calculateMmaTotals(journeyGroups) };
}
