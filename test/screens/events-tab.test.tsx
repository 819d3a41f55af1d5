import { screen } from 'expo-router/testing-library';

import { buildEvent } from '@dev/seed/factories';

import { openApp } from '../render-app';
import { openEvent } from '../render-event';

it('groups events by their dates', async () => {
  const events = [
    buildEvent({ startDate: '2026-12-01', endDate: '2026-12-02' }),
    buildEvent({ startDate: '2027-02-01', endDate: '2027-02-02' }),
    buildEvent(),
  ];

  await openApp('/', { events });
  const headings = await screen.findAllByRole('heading', {
    name: /In progress|Upcoming|Finished/,
  });

  expect(headings.map((heading) => heading.props.children)).toEqual([
    'In progress',
    'Upcoming',
    'Finished',
  ]);
});

it('shows all claims against a limit', async () => {
  await openEvent('/', { claimLimitPence: 10000 }, [
    { amountPence: 400 },
    { amountPence: 2000, category: 'travel' },
  ]);

  expect(await screen.findByText('£24.00 of £100.00 limit')).toBeOnTheScreen();
});

it('shows subsistence against the entitlement without a limit', async () => {
  await openEvent('/', { rateLabel: 'estimate' }, [
    { amountPence: 400 },
    { amountPence: 2000, category: 'travel' },
  ]);

  expect(await screen.findByText('£4.00 of £50.00 estimated allowance')).toBeOnTheScreen();
});

it('says when less is left for the event than for today', async () => {
  await openEvent('/', {}, [{ amountPence: 4700, date: '2027-01-06' }]);

  expect(await screen.findByText('Only £3.00 is left for the whole event')).toBeOnTheScreen();
});
