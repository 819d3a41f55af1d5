import fc from 'fast-check';

import { addCalendarDays } from '@/lib/calendar-date';
import { CLAIM_STATUSES } from '@/lib/claim-status';
import { CLAIM_CATEGORIES } from '@/lib/database/schema/claims';
import { RATE_LABELS, TABLE_RATE_LABELS } from '@/lib/database/schema/rates';
import { AI_FAILURE_REASONS } from '@/lib/database/schema/receipts';
import { FUEL_TYPES, VEHICLE_KINDS } from '@/lib/database/schema/vehicles';

const id = fc.uuid();
const pence = fc.integer({ min: 1, max: 10_000_000 });
const countryCode = fc.constantFrom('GB', 'DE', 'NO', 'KE', 'FK');
const status = fc.constantFrom(...CLAIM_STATUSES);
const timestamp = fc.nat(2_000_000_000).map((seconds) => new Date(seconds * 1000).toISOString());
const date = fc.nat(547).map((dayOffset) => addCalendarDays('2026-01-01', dayOffset));

function buildTextArbitrary(minLength: number, maxLength: number) {
  const jsonLikeText = fc.constantFrom('null', '007', '1e3', '["a"]', '"\\', "'; --", 'a\0b');

  return fc.oneof(
    fc.string({ unit: 'grapheme-composite', minLength, maxLength }),
    jsonLikeText,
    fc.constant('🎒'.repeat(maxLength)),
  );
}

/** The first field is the primary key. */
function buildRowsArbitrary(fields) {
  const [keyName] = Object.keys(fields);

  return fc.uniqueArray(fc.record(fields), {
    selector: (row) => row[keyName],
    minLength: 1,
    maxLength: 4,
  });
}

function buildReferenceArbitrary(parents) {
  return fc.constantFrom(...parents.map((parent) => parent.id));
}

const parentTables = fc.record({
  allowanceRates: buildRowsArbitrary({
    countryCode,
    effectiveFrom: date,
    countryName: buildTextArbitrary(1, 60),
    dailyRatePence: pence,
    rateLabel: fc.constantFrom(...TABLE_RATE_LABELS),
    referenceCity: fc.option(buildTextArbitrary(1, 60)),
  }),
  rateTableInfo: buildTextArbitrary(1, 20).map((version) => [{ id: 1, version, isBuiltIn: false }]),
  customRates: buildRowsArbitrary({ countryCode, dailyRatePence: pence, updatedAt: timestamp }),
  taxYearPayments: buildRowsArbitrary({
    taxYear: fc.constantFrom('2023-24', '2024-25', '2025-26', '2026-27'),
    otherPaymentsPence: fc.nat(10_000_000),
  }),
  events: buildRowsArbitrary({
    id,
    name: buildTextArbitrary(1, 60),
    countryCode,
    startDate: date.map((endDate) => addCalendarDays(endDate, -547)),
    endDate: date,
    dailyRatePence: pence,
    rateLabel: fc.constantFrom(...RATE_LABELS),
    claimLimitPence: fc.option(pence),
    excludedDates: fc.uniqueArray(date),
    createdAt: timestamp,
  }),
  vehicles: buildRowsArbitrary({
    id,
    label: buildTextArbitrary(1, 60),
    kind: fc.constantFrom(...VEHICLE_KINDS),
    registration: fc.option(buildTextArbitrary(1, 15)),
    fuelType: fc.option(fc.constantFrom(...FUEL_TYPES)),
    createdAt: timestamp,
  }),
});

function addClaims(tables) {
  return buildRowsArbitrary({
    id,
    eventId: fc.option(buildReferenceArbitrary(tables.events)),
    date,
    category: fc.constantFrom(...CLAIM_CATEGORIES),
    description: buildTextArbitrary(0, 120),
    amountPence: pence,
    status,
    submittedAt: fc.option(timestamp),
    paidAt: fc.option(timestamp),
    createdAt: timestamp,
  }).map((claims) => ({ ...tables, claims }));
}

function addReceipts(tables) {
  return buildRowsArbitrary({
    id,
    claimId: buildReferenceArbitrary(tables.claims),
    width: fc.integer({ min: 1, max: 8000 }),
    height: fc.integer({ min: 1, max: 8000 }),
    aiState: fc.constantFrom('none', 'done', 'failed'),
    aiTotalHundredths: fc.option(fc.maxSafeNat()),
    aiCurrency: fc.option(fc.constantFrom('GBP', 'EUR', 'IDR')),
    aiFailureReason: fc.option(fc.constantFrom(...AI_FAILURE_REASONS)),
    createdAt: timestamp,
    imageBytes: fc.uint8Array({ maxLength: 500, size: 'max' }),
  }).map((rows) => ({
    ...tables,
    receipts: rows.map((row) => ({ ...row, fileName: `${row.id}.jpg` })),
  }));
}

function addJourneys(tables) {
  return buildRowsArbitrary({
    id,
    date,
    fromLocation: buildTextArbitrary(1, 80),
    startPostcode: fc.option(buildTextArbitrary(1, 8)),
    toLocation: buildTextArbitrary(1, 80),
    endPostcode: fc.option(buildTextArbitrary(1, 8)),
    purpose: buildTextArbitrary(1, 120),
    distanceTenthsOfMile: fc.integer({ min: 1, max: 200_000 }),
    vehicleId: buildReferenceArbitrary(tables.vehicles),
    mmaPencePer100Miles: fc.nat(50_000),
    eventId: fc.option(buildReferenceArbitrary(tables.events)),
    status,
    createdAt: timestamp,
  }).map((journeys) => ({ ...tables, journeys }));
}

/** Valid rows for every table of a backup. Each receipt also has its `imageBytes`. */
export const tablesArbitrary = parentTables.chain(addClaims).chain(addReceipts).chain(addJourneys);
