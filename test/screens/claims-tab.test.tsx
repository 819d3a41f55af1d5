import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { useClaimListStore } from '@/features/claims/list-store';
import { buildClaim, buildEvent } from '@dev/seed/factories';

import { advanceRow, fillField, pressButton, waitUntilAbsent } from '../controls';
import { openApp } from '../render-app';

const SEED = {
  events: [buildEvent({ id: 'course', name: 'Signals course' })],
  claims: [
    buildClaim({ description: 'Airport train', amountPence: 3860 }),
    buildClaim({ description: 'Station parking', amountPence: 650, date: '2026-10-16' }),
    buildClaim({
      description: 'Hotel',
      amountPence: 41600,
      status: 'submitted',
      eventId: 'course',
    }),
    buildClaim({ description: 'Dinner', amountPence: 2895, status: 'paid' }),
  ],
};

async function openClaimsTab(seed: object = SEED) {
  const services = await openApp('/claims', seed);
  await screen.findByLabelText(/^To submit: £/);

  return services;
}

function selectFilter(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

beforeEach(() => useClaimListStore.setState(useClaimListStore.getInitialState()));

it('shows the totals to submit, waiting and paid', async () => {
  await openClaimsTab();

  expect(screen.getByLabelText('To submit: £45.10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waiting: £416.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid: £28.95')).toBeOnTheScreen();
});

it('groups claims by month', async () => {
  await openClaimsTab({ claims: [buildClaim(), buildClaim(), buildClaim({ date: '2026-01-31' })] });

  const headings = await screen.findAllByRole('heading', { name: /^January/ });

  expect(headings.map((heading) => heading.props.children)).toEqual([
    'January 2027',
    'January 2026',
  ]);
});

it.each([
  ['All', 'No claims yet'],
  ['Draft', 'Nothing to submit'],
  ['Submitted', 'Nothing waiting'],
  ['Paid', 'Nothing paid yet'],
])('gives the empty %s filter the title %p', async (filter, expectedTitle) => {
  await openApp('/claims');

  selectFilter(filter);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('finds claims by their event’s name', async () => {
  await openClaimsTab();

  await pressButton('Search claims');
  await fillField('Search description or event', 'signals');

  await waitUntilAbsent('Airport train');
  expect(await screen.findByText('Hotel')).toBeOnTheScreen();
});

it('extends a search without a match in one filter to all claims', async () => {
  await openClaimsTab();
  selectFilter('Paid');
  await pressButton('Search claims');
  await fillField('Search description or event', 'airport');

  await pressButton('Search all claims');

  expect(await screen.findByText('Airport train')).toBeOnTheScreen();
});

it('leads from the notice to only the drafts that are due', async () => {
  await openClaimsTab();

  await pressButton(/^1 draft is due in 6 days/);

  await waitUntilAbsent('Airport train');
  expect(await screen.findByText('Station parking')).toBeOnTheScreen();
});

it('advances a claim with the accessibility action', async () => {
  await openClaimsTab({ claims: [buildClaim()] });

  await advanceRow(/^Lunch/);

  expect(await screen.findByLabelText('Waiting: £12.00')).toBeOnTheScreen();
});

it('plays a haptic when a claim advances', async () => {
  const services = await openClaimsTab({ claims: [buildClaim()] });

  await advanceRow(/^Lunch/);

  await waitFor(() => expect(services.playHaptic).toHaveBeenCalledWith('success'));
});

it('restores the previous status with Undo', async () => {
  await openClaimsTab({ claims: [buildClaim({ status: 'submitted' })] });
  await advanceRow(/^Lunch/);
  await screen.findByLabelText('Paid: £12.00');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Waiting: £12.00')).toBeOnTheScreen();
});

it('reports a failed status change', async () => {
  const services = await openClaimsTab({ claims: [buildClaim()] });
  services.database.failStatements('update "claims"');

  await advanceRow(/^Lunch/);

  expect(await screen.findByText('Couldn’t change the status')).toBeOnTheScreen();
});

describe('with 1,000 claims', () => {
  const seed = { claims: Array.from({ length: 1000 }, () => buildClaim()) };

  it('includes claims beyond the first page in a total', async () => {
    await openClaimsTab(seed);

    expect(screen.getByLabelText('To submit: £12,000.00')).toBeOnTheScreen();
  });

  it('queries one page of rows', async () => {
    const { database } = await openClaimsTab(seed);
    await screen.findAllByText('Lunch');

    const statements = database.beforeStatement.mock.calls.map(([sql]) => sql);

    expect(statements.filter((sql) => sql.startsWith('select "claims"."id"'))).toEqual([
      expect.stringMatching(/limit \?$/),
    ]);
  });
});
