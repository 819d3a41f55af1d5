import { addCalendarDays, type CalendarDate } from '@/lib/calendar-date';
import type { ClaimStatus } from '@/lib/claim-status';
import type { ClaimCategory } from '@/lib/database/schema/claims';
import type { EventRecord } from '@/lib/database/schema/events';

import { buildClaim, buildEvent, buildJourney, buildReceipt, buildVehicle } from './factories';
import type { Seed } from './seed';

const POSTCODES = {
  Tidworth: 'SP9 7AB',
  'Brize Norton': 'OX18 3LX',
  Colchester: null,
  Blandford: 'DT11 8RH',
  Bovington: 'BH20 6JA',
  Catterick: 'DL9 3PS',
};

type SampleClaim = [
  eventId: string | null,
  dayOffset: number,
  category: ClaimCategory,
  description: string,
  amountPence: number,
  status: ClaimStatus,
];

type SampleJourney = [
  dayOffset: number,
  fromLocation: keyof typeof POSTCODES,
  toLocation: keyof typeof POSTCODES,
  purpose: string,
  distanceTenthsOfMile: number,
  status: ClaimStatus,
];

const CLAIMS: SampleClaim[] = [
  ['exercise', 0, 'subsistence', 'Lunch', 2240, 'draft'],
  ['exercise', -1, 'accommodation', 'Hotel, 3 nights', 31200, 'submitted'],
  ['exercise', -1, 'subsistence', 'Lunch and dinner', 4730, 'submitted'],
  ['exercise', -2, 'subsistence', 'Meals', 5890, 'submitted'],
  ['exercise', -3, 'subsistence', 'Dinner', 4120, 'submitted'],
  ['exercise', -3, 'travel', 'Airport train', 3860, 'draft'],
  ['course', -35, 'accommodation', 'Hotel, 4 nights', 30500, 'draft'],
  ['course', -36, 'subsistence', 'Meals', 3420, 'paid'],
  ['course', -37, 'subsistence', 'Meals', 3185, 'paid'],
  ['course', -38, 'subsistence', 'Meals', 3590, 'paid'],
  ['course', -39, 'subsistence', 'Dinner', 2950, 'paid'],
  [null, -84, 'other', 'Station parking', 1420, 'draft'],
];

const JOURNEYS: SampleJourney[] = [
  [-3, 'Tidworth', 'Brize Norton', 'Duty flight', 440, 'draft'],
  [-4, 'Colchester', 'Tidworth', 'Briefing', 1240, 'submitted'],
  [-35, 'Blandford', 'Tidworth', 'Signals course', 380, 'paid'],
  [-37, 'Blandford', 'Bovington', 'Range day', 160, 'paid'],
  [-39, 'Tidworth', 'Blandford', 'Signals course', 380, 'paid'],
  [-60, 'Catterick', 'Tidworth', 'Instructor duty', 2685, 'paid'],
  [-64, 'Tidworth', 'Catterick', 'Instructor duty', 2685, 'paid'],
];

function buildSampleEvents(today: CalendarDate): EventRecord[] {
  function getDates(dayOffset: number, dayCount: number): Partial<EventRecord> {
    const startDate = addCalendarDays(today, dayOffset);
    return { startDate, endDate: addCalendarDays(startDate, dayCount - 1) };
  }

  return [
    buildEvent({ id: 'exercise', claimLimitPence: 90000, ...getDates(-3, 10) }),
    buildEvent({
      id: 'training',
      name: 'Cold weather training',
      countryCode: 'NO',
      dailyRatePence: 6000,
      rateLabel: 'manual',
      claimLimitPence: 150000,
      ...getDates(24, 19),
    }),
    buildEvent({
      id: 'course',
      name: 'Signals course',
      countryCode: 'GB',
      dailyRatePence: 3000,
      rateLabel: 'jsp752',
      claimLimitPence: 40000,
      ...getDates(-39, 5),
    }),
  ];
}

/** Fictional records, dated relative to `today`. */
export function buildSampleSeed(today: CalendarDate): Seed {
  const vehicle = buildVehicle();

  const claims = CLAIMS.map(([eventId, dayOffset, category, description, amountPence, status]) =>
    buildClaim({
      eventId,
      date: addCalendarDays(today, dayOffset),
      category,
      description,
      amountPence,
      status,
    }),
  );

  const journeys = JOURNEYS.map(
    ([dayOffset, fromLocation, toLocation, purpose, distanceTenthsOfMile, status]) =>
      buildJourney({
        vehicleId: vehicle.id,
        date: addCalendarDays(today, dayOffset),
        fromLocation,
        startPostcode: POSTCODES[fromLocation],
        toLocation,
        endPostcode: POSTCODES[toLocation],
        purpose,
        distanceTenthsOfMile,
        status,
      }),
  );

  return {
    events: buildSampleEvents(today),
    claims,
    receipts: claims
      .filter((claim) => claim.category !== 'travel')
      .map((claim) => buildReceipt({ claimId: claim.id })),
    vehicles: [vehicle],
    journeys,
    customRates: [{ countryCode: 'NO', dailyRatePence: 6000, updatedAt: `${today}T00:00:00.000Z` }],
  };
}
