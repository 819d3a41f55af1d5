import { buildClaim } from '@dev/seed/factories';
import { TODAY } from '@test/fixed-clock';

import { getClaimDetails } from './claim-details';

function buildListItem(overrides) {
  return { ...buildClaim(), eventName: 'Ex Pine Marten', receiptCount: 1, ...overrides };
}

it.each([
  ['all', {}, 'Today · Ex Pine Marten'],
  ['all', { eventName: null }, 'Today'],
  ['all', { eventName: 'Exercise Joint Viking phase 2' }, 'Today · Exercise Joint Viking ph…'],
  ['event', {}, 'Today · 1 receipt'],
  ['event', { receiptCount: 0 }, 'Today'],
  ['event', { date: '2026-12-04' }, '4 Dec 2026 · Submit by 4 Mar'],
  ['event', { date: '2026-12-04', status: 'paid', receiptCount: 2 }, '4 Dec 2026 · 2 receipts'],
] as const)('summarises variant=%s with %j as %p', (variant, overrides, expected) => {
  expect(getClaimDetails(buildListItem(overrides), variant, TODAY).summary).toBe(expected);
});

it.each([
  [{ date: '2026-10-16' }, ['Due in 6 days']],
  [{ date: '2026-10-11' }, ['Due tomorrow']],
  [{ date: '2026-10-10' }, ['Due today']],
  [{ date: '2026-10-09', receiptCount: 0 }, ['1 day overdue', 'No receipt']],
  [{ date: '2026-10-09', status: 'submitted' }, []],
])('gives a claim with %j the warnings %j', (overrides, expected) => {
  const { warnings } = getClaimDetails(buildListItem(overrides), 'all', TODAY);

  expect(warnings.map((warning) => warning.text)).toEqual(expected);
});
