import fc from 'fast-check';

import { getEventSummary } from '@/features/events/queries';
import { NO_RECEIPT_EDITS } from '@/features/receipts/receipt-edits';
import { buildClaim, buildEvent } from '@dev/seed/factories';
import { TODAY } from '@test/fixed-clock';
import { PROPERTY_OPTIONS } from '@test/property';
import { createTestServices } from '@test/services';

import { listBalances, projectSummary } from './projection';
import { upsertClaim } from './queries';

const event = buildEvent({ claimLimitPence: 3000 });
const savedClaim = buildClaim({ eventId: event.id, amountPence: 1200 });
const summary = { event, totalPence: 1200, subsistencePenceByDate: { [TODAY]: 1200 } };

function listBalancesAfter(changes) {
  const expense = { ...savedClaim, ...changes };
  return listBalances(projectSummary(summary, expense, savedClaim), expense, TODAY);
}

it('does not count the old amount of an edited claim', () => {
  expect(listBalancesAfter({ amountPence: 3000 })).toEqual([
    { scope: 'today', balancePence: 2400, level: 'within' },
    { scope: 'for this event', balancePence: 51000, level: 'within' },
    { scope: 'of the limit', balancePence: 0, level: 'near' },
  ]);
});

it.each([
  [{ date: '2027-01-06' }, ['on 6 Jan', 'for this event', 'of the limit']],
  [{ date: '2027-02-01' }, ['for this event', 'of the limit']],
  [{ category: 'travel' }, ['of the limit']],
])('counts a claim with %j against %j', (changes, expectedScopes) => {
  expect(listBalancesAfter(changes).map((balance) => balance.scope)).toEqual(expectedScopes);
});

it('previews the balances that the database gives after the save', async () => {
  const otherEvent = buildEvent();
  const { database } = await createTestServices({
    events: [event, otherEvent],
    claims: [savedClaim],
  });
  const claimArbitrary = fc
    .record({
      eventId: fc.constantFrom(event.id, otherEvent.id, null),
      date: fc.constantFrom('2027-01-04', '2027-01-07', TODAY),
      category: fc.constantFrom('subsistence', 'travel'),
      amountPence: fc.integer({ min: 1, max: 10_000_000 }),
    })
    .map((columns) => buildClaim({ ...columns, id: 'edited' }));

  const property = fc.asyncProperty(claimArbitrary, claimArbitrary, async (oldClaim, newClaim) => {
    await upsertClaim(database, oldClaim, NO_RECEIPT_EDITS);
    const preview = projectSummary(await getEventSummary(database, event.id), newClaim, oldClaim);

    await upsertClaim(database, newClaim, NO_RECEIPT_EDITS);

    const actual = await getEventSummary(database, event.id);
    expect(listBalances(preview, newClaim, TODAY)).toEqual(listBalances(actual, newClaim, TODAY));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
