import fc from 'fast-check';

import { CLAIM_STATUSES } from '@/lib/claim-status';
import { CLAIM_CATEGORIES } from '@/lib/database/schema/claims';
import { buildClaim, buildEvent } from '@dev/seed/factories';
import { TODAY } from '@test/fixed-clock';
import { PROPERTY_OPTIONS } from '@test/property';
import { createTestServices } from '@test/services';

import {
  getEventSummary,
  listFinishedEvents,
  listOverlappingEvents,
  listUnfinishedEvents,
} from './queries';

const claimArbitrary = fc
  .record({
    eventId: fc.constantFrom('first', 'second', null),
    date: fc.constantFrom('2027-01-04', '2027-01-05', '2027-01-06'),
    category: fc.constantFrom(...CLAIM_CATEGORIES),
    status: fc.constantFrom(...CLAIM_STATUSES),
    amountPence: fc.integer({ min: 1, max: 10_000_000 }),
  })
  .map(buildClaim);

function sumClaims(claims) {
  const totals = { totalPence: 0, subsistencePenceByDate: {} };

  for (const { category, date, amountPence } of claims) {
    totals.totalPence += amountPence;
    if (category === 'subsistence') {
      totals.subsistencePenceByDate[date] =
        (totals.subsistencePenceByDate[date] ?? 0) + amountPence;
    }
  }

  return totals;
}

it('totals an event’s claims in SQL as plain arithmetic does', async () => {
  const events = [buildEvent({ id: 'first' }), buildEvent({ id: 'second' })];

  await fc.assert(
    fc.asyncProperty(fc.array(claimArbitrary, { size: 'medium' }), async (claims) => {
      const { database } = await createTestServices({ events, claims });
      const expectedTotals = sumClaims(claims.filter((claim) => claim.eventId === 'first'));

      expect(await getEventSummary(database, 'first')).toEqual({
        event: events[0],
        ...expectedTotals,
      });
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});

describe('an event that ends today', () => {
  const seed = { events: [buildEvent({ endDate: TODAY })] };

  it('is unfinished', async () => {
    const { database } = await createTestServices(seed);

    expect(await listUnfinishedEvents(database, TODAY)).toHaveLength(1);
  });

  it('is finished tomorrow', async () => {
    const { database } = await createTestServices(seed);

    expect(await listFinishedEvents(database, '2027-01-09', { limit: 10, offset: 0 })).toHaveLength(
      1,
    );
  });
});

it.each([
  ['2027-01-14', 1],
  ['2027-01-15', 0],
])(
  'from %s, finds %i overlaps with an event that ends on 14 January',
  async (startDate, expectedCount) => {
    const { database } = await createTestServices({
      events: [buildEvent({ endDate: '2027-01-14' })],
    });

    expect(
      await listOverlappingEvents(database, { startDate, endDate: '2027-01-20' }, null),
    ).toHaveLength(expectedCount);
  },
);

it('does not report an event as overlapping itself', async () => {
  const event = buildEvent();
  const { database } = await createTestServices({ events: [event] });

  expect(await listOverlappingEvents(database, event, event.id)).toEqual([]);
});
