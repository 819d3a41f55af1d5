import { buildClaim, buildEvent, buildReceipt } from '@dev/seed/factories';
import { NOW, TODAY } from '@test/fixed-clock';
import { createTestServices } from '@test/services';

import {
  getDueDrafts,
  getStatusTotals,
  listClaims,
  listEventClaims,
  updateClaimStatus,
} from './queries';

const FIRST_PAGE = { limit: 30, offset: 0 };
const ALL_CLAIMS = { filter: 'all', searchText: '', today: TODAY } as const;

let database;

function getIds(rows) {
  return rows.map((row) => row.id);
}

function getStoredStatus(id: string) {
  const statement = 'select status, submitted_at, paid_at from claims where id = ?';
  return database.connection.prepare(statement).raw().get(id);
}

beforeEach(async () => {
  ({ database } = await createTestServices({
    events: [buildEvent({ id: 'event' })],
    claims: [
      buildClaim({ id: 'paid', eventId: 'event', status: 'paid', amountPence: 100 }),
      buildClaim({
        id: 'submitted',
        eventId: 'event',
        date: '2027-01-07',
        status: 'submitted',
        amountPence: 200,
      }),
      buildClaim({ id: 'draft', eventId: 'event', date: '2026-10-24', amountPence: 440 }),
      buildClaim({ id: 'due-soon', date: '2026-10-23', amountPence: 1180 }),
      buildClaim({ id: 'overdue', date: '2026-10-09', amountPence: 1380 }),
    ],
    receipts: [buildReceipt({ claimId: 'paid' }), buildReceipt({ claimId: 'paid' })],
  }));
});

it.each([
  ['all', ['paid', 'submitted', 'draft', 'due-soon', 'overdue']],
  ['draft', ['draft', 'due-soon', 'overdue']],
  ['submitted', ['submitted']],
  ['paid', ['paid']],
  ['due', ['overdue', 'due-soon']],
] as const)('lists filter=%s as %j', async (filter, expectedIds) => {
  const rows = await listClaims(database, { ...ALL_CLAIMS, filter }, FIRST_PAGE);

  expect(getIds(rows)).toEqual(expectedIds);
});

it('lists each claim with its event name and receipt count', async () => {
  const rows = await listClaims(database, ALL_CLAIMS, FIRST_PAGE);

  expect(rows.at(0)).toMatchObject({ eventName: 'Ex Pine Marten', receiptCount: 2 });
  expect(rows.at(-1)).toMatchObject({ eventName: null, receiptCount: 0 });
});

it('lists an event’s claims in status order', async () => {
  const rows = await listEventClaims(database, 'event', FIRST_PAGE);

  expect(getIds(rows)).toEqual(['draft', 'submitted', 'paid']);
});

it.each([
  [undefined, { draft: 3000, submitted: 200, paid: 100 }],
  ['event', { draft: 440, submitted: 200, paid: 100 }],
  ['other-event', { draft: 0, submitted: 0, paid: 0 }],
])('sums each status for eventId=%p', async (eventId, expected) => {
  expect(await getStatusTotals(database, eventId)).toEqual(expected);
});

it.each([
  ['2026-12-01', null],
  ['2027-01-07', { overdueCount: 0, dueSoonCount: 1, earliestDate: '2026-10-09' }],
  ['2027-01-08', { overdueCount: 1, dueSoonCount: 1, earliestDate: '2026-10-09' }],
  ['2028-01-01', { overdueCount: 3, dueSoonCount: 0, earliestDate: '2026-10-09' }],
])('counts the drafts that are due on %s', async (today, expected) => {
  expect(await getDueDrafts(database, today)).toEqual(expected);
});

it.each([
  ['draft', 'submitted', [NOW, null]],
  ['submitted', 'paid', ['2027-01-07T10:00:00.000Z', NOW]],
  ['paid', 'submitted', ['2027-01-08T10:00:00.000Z', null]],
  ['submitted', 'draft', [null, null]],
] as const)('stamps a move from %s to %s', async (fromStatus, toStatus, expectedStamps) => {
  const id = fromStatus;

  await updateClaimStatus(database, { selection: { ids: [id] }, fromStatus, toStatus }, NOW);

  expect(getStoredStatus(id)).toEqual([toStatus, ...expectedStamps]);
});

it.each([{ ids: ['draft', 'paid'] }, { eventId: 'event' }])(
  'changes only the claims in %j that still have fromStatus',
  async (selection) => {
    const change = { selection, fromStatus: 'draft', toStatus: 'submitted' } as const;

    expect(await updateClaimStatus(database, change, NOW)).toEqual(['draft']);
  },
);
