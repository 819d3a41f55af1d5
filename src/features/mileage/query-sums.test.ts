import fc from 'fast-check';

import { CLAIM_STATUSES } from '@/lib/claim-status';
import { VEHICLE_KINDS } from '@/lib/database/schema/vehicles';
import { buildJourney, buildVehicle } from '@dev/seed/factories';
import { PROPERTY_OPTIONS } from '@test/property';
import { createTestServices } from '@test/services';

import { getDistanceByMonth, getTaxYearSummary } from './queries';
import { calculateTaxRelief } from './tax-relief';

const TAX_YEAR = '2026-27';
const DATES_INSIDE_YEAR = ['2026-04-06', '2026-04-30', '2026-12-31', '2027-04-05'];
const DATES_OUTSIDE_YEAR = ['2026-04-05', '2027-04-06'];

const VEHICLES = VEHICLE_KINDS.map((kind) => buildVehicle({ id: kind, kind }));

/** The constant values produce identical journeys, which the summary query groups. */
const journeyArbitrary = fc.record({
  date: fc.constantFrom(...DATES_INSIDE_YEAR, ...DATES_OUTSIDE_YEAR),
  vehicleId: fc.constantFrom(...VEHICLE_KINDS),
  status: fc.constantFrom(...CLAIM_STATUSES),
  distanceTenthsOfMile: fc.oneof(fc.constant(125), fc.integer({ min: 1, max: 200_000 })),
  mmaPencePer100Miles: fc.oneof(fc.constant(1875), fc.nat(50_000)),
});

function assertForAllLogs(assertLog) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(journeyArbitrary, { maxLength: 60, size: 'max' }),
      async (journeys) => {
        const { database } = await createTestServices({
          vehicles: VEHICLES,
          journeys: journeys.map(buildJourney),
        });

        await assertLog(
          database,
          journeys.filter(({ date }) => DATES_INSIDE_YEAR.includes(date)),
        );
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
}

it('gives the same relief from SQL as from the individual journeys', async () => {
  await assertForAllLogs(async (database, journeysInYear) => {
    const journeys = journeysInYear.map((journey) => ({
      ...journey,
      vehicleKind: journey.vehicleId,
    }));

    const summary = await getTaxYearSummary(database, TAX_YEAR);

    expect(summary).toMatchObject(
      calculateTaxRelief({ taxYear: TAX_YEAR, journeys, otherPaymentsPence: 0 }),
    );
  });
});

it('sums the MMA of each status as plain arithmetic does', async () => {
  await assertForAllLogs(async (database, journeysInYear) => {
    const expected = { draft: 0, submitted: 0, paid: 0 };
    for (const { status, distanceTenthsOfMile, mmaPencePer100Miles } of journeysInYear) {
      const wholeMiles = Math.floor((distanceTenthsOfMile + 5) / 10);
      expected[status] += Math.floor((wholeMiles * mmaPencePer100Miles + 50) / 100);
    }

    const summary = await getTaxYearSummary(database, TAX_YEAR);

    expect(summary.mmaPenceByStatus).toEqual(expected);
  });
});

it('sums the distance of each month as plain arithmetic does', async () => {
  await assertForAllLogs(async (database, journeysInYear) => {
    const expected = {};
    for (const { date, distanceTenthsOfMile } of journeysInYear) {
      const month = date.slice(0, 7);
      expected[month] = (expected[month] ?? 0) + distanceTenthsOfMile;
    }

    expect(await getDistanceByMonth(database, TAX_YEAR)).toEqual(expected);
  });
});
