import type { ClaimRecord } from '@/lib/database/schema/claims';
import type { EventRecord } from '@/lib/database/schema/events';
import type { JourneyRecord } from '@/lib/database/schema/journeys';
import type { ReaderSettingsRecord } from '@/lib/database/schema/reader-settings';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import type { VehicleRecord } from '@/lib/database/schema/vehicles';

const FIRST_CREATED_AT_MS = Date.parse('2026-01-01T00:00:00Z');

let sequenceNumber = 0;

/** Each call gives a unique id and a createdAt one second after the previous one. */
function createIdentity(prefix: string): { id: string; createdAt: string } {
  sequenceNumber += 1;

  return {
    id: `${prefix}-${sequenceNumber}`,
    createdAt: new Date(FIRST_CREATED_AT_MS + sequenceNumber * 1000).toISOString(),
  };
}

export function buildEvent(overrides: Partial<EventRecord> = {}): EventRecord {
  return {
    ...createIdentity('event'),
    name: 'Ex Pine Marten',
    countryCode: 'DE',
    startDate: '2027-01-05',
    endDate: '2027-01-14',
    dailyRatePence: 5400,
    rateLabel: 'estimate',
    claimLimitPence: null,
    excludedDates: [],
    ...overrides,
  };
}

/** The stamps follow `status` unless they are overridden. */
export function buildClaim(overrides: Partial<ClaimRecord> = {}): ClaimRecord {
  const { status = 'draft', date = '2027-01-08' } = overrides;

  return {
    ...createIdentity('claim'),
    eventId: null,
    date,
    category: 'subsistence',
    description: 'Lunch',
    amountPence: 1200,
    status,
    submittedAt: status === 'draft' ? null : `${date}T10:00:00.000Z`,
    paidAt: status === 'paid' ? `${date}T11:00:00.000Z` : null,
    ...overrides,
  };
}

export function buildReceipt(
  overrides: Partial<ReceiptRecord> & { claimId: string },
): ReceiptRecord {
  const identity = createIdentity('receipt');

  return {
    ...identity,
    fileName: `${identity.id}.jpg`,
    width: 600,
    height: 800,
    aiState: 'none',
    aiTotalHundredths: null,
    aiCurrency: null,
    aiFailureReason: null,
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<VehicleRecord> = {}): VehicleRecord {
  return {
    ...createIdentity('vehicle'),
    label: 'Golf',
    kind: 'carOrVan',
    registration: 'AB12 CDE',
    fuelType: 'petrol',
    ...overrides,
  };
}

export function buildJourney(
  overrides: Partial<JourneyRecord> & { vehicleId: string },
): JourneyRecord {
  return {
    ...createIdentity('journey'),
    date: '2027-01-05',
    fromLocation: 'Tidworth',
    startPostcode: 'SP9 7AB',
    toLocation: 'Brize Norton',
    endPostcode: 'OX18 3LX',
    purpose: 'Duty flight',
    distanceTenthsOfMile: 440,
    mmaPencePer100Miles: 2500,
    eventId: null,
    status: 'draft',
    ...overrides,
  };
}

/** AI reading is on. A seed also needs `apiKey` before a reading can run. */
export function buildReaderSettings(
  overrides: Partial<ReaderSettingsRecord> = {},
): ReaderSettingsRecord {
  return {
    id: 1,
    aiEnabled: true,
    aiConsentAt: '2027-01-02T09:30:00.000Z',
    endpoint: 'https://reader.example/v1',
    model: 'vision-model',
    ...overrides,
  };
}
