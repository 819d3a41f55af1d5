import { addCalendarDays } from '@/lib/calendar-date';
import {
  buildClaim,
  buildEvent,
  buildJourney,
  buildReceipt,
  buildVehicle,
} from '@dev/seed/factories';
import type { Seed } from '@dev/seed/seed';

const ROUTES = [
  {
    toLocation: 'Brize Norton',
    endPostcode: 'OX18 3LX',
    purpose: 'Duty flight',
    distanceTenthsOfMile: 440,
  },
  {
    toLocation: 'Blandford Camp',
    endPostcode: 'DT11 8RH',
    purpose: 'Signals course',
    distanceTenthsOfMile: 385,
  },
  {
    toLocation: 'Merville Barracks, Colchester',
    endPostcode: 'CO2 7UT',
    purpose: 'Planning conference for the spring exercise',
    distanceTenthsOfMile: 1242,
  },
  {
    toLocation: 'Larkhill',
    endPostcode: 'SP4 8QT',
    purpose: 'Range day',
    distanceTenthsOfMile: 94,
    vehicleId: 'motorcycle',
    mmaPencePer100Miles: 2400,
  },
];

const EXPENSES = [
  { description: 'Airport train', category: 'travel', amountPence: 3860, status: 'paid' },
  { description: 'Lunch', category: 'subsistence', amountPence: 2240, status: 'submitted' },
  {
    description: 'Hotel, 1 night',
    category: 'accommodation',
    amountPence: 10_400,
    status: 'submitted',
  },
  { description: 'Dinner', category: 'subsistence', amountPence: 2895, status: 'draft' },
] as const;

/** One journey a day from the start of 2026-27. Those at `incompleteIndexes` have no end postcode. */
export function buildLogSeed(journeyCount: number, incompleteIndexes: number[] = []): Seed {
  return {
    vehicles: [
      buildVehicle({ id: 'car' }),
      buildVehicle({ id: 'motorcycle', kind: 'motorcycle', registration: 'MC21 XYZ' }),
    ],
    journeys: Array.from({ length: journeyCount }, (_, index) =>
      buildJourney({
        vehicleId: 'car',
        date: addCalendarDays('2026-04-06', index),
        ...ROUTES[index % ROUTES.length],
        ...(incompleteIndexes.includes(index) && { endPostcode: null }),
      }),
    ),
  };
}

/** An event with id="event", whose first `receiptCount` claims have one receipt each. */
export function buildPackSeed(claimCount: number, receiptCount: number = claimCount) {
  const claims = Array.from({ length: claimCount }, (_, index) =>
    buildClaim({
      eventId: 'event',
      date: addCalendarDays('2027-01-01', Math.floor(index / EXPENSES.length)),
      ...EXPENSES[index % EXPENSES.length],
    }),
  );

  return {
    events: [buildEvent({ id: 'event', startDate: '2027-01-01' })],
    claims,
    receipts: claims.slice(0, receiptCount).map((claim) => buildReceipt({ claimId: claim.id })),
  };
}
