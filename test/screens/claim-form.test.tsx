import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildClaim, buildEvent } from '@dev/seed/factories';

import { listClaimRows, saveClaim } from '../claim-form';
import { fillField, pickOption, pressButton } from '../controls';
import { openApp } from '../render-app';

const event = buildEvent({ id: 'event', claimLimitPence: 10000 });

it('defaults to today, subsistence and the event in progress', async () => {
  const services = await openApp('/claims/new', { events: [event] });

  await fillField('Amount', '12,50');
  await saveClaim();

  expect(await listClaimRows(services)).toMatchObject([
    { eventId: 'event', date: '2027-01-08', category: 'subsistence', amountPence: 1250 },
  ]);
});

it.each([
  ['Range week', 'range-week'],
  ['No event', null],
])('saves the picked event "%s" as eventId=%p', async (optionName, eventId) => {
  const rangeWeek = buildEvent({ id: 'range-week', name: 'Range week', endDate: '2027-01-06' });
  const services = await openApp('/claims/new', { events: [event, rangeWeek] });
  await fillField('Amount', '12');

  await pickOption('Event', optionName);
  await saveClaim();

  expect(await listClaimRows(services)).toMatchObject([{ eventId }]);
});

it('saves the picked category', async () => {
  const services = await openApp('/claims/new');
  await fillField('Amount', '12');

  await pickOption('Category', 'Travel');
  await saveClaim();

  expect(await listClaimRows(services)).toMatchObject([{ category: 'travel' }]);
});

it('saves nothing when the amount is 0', async () => {
  const services = await openApp('/claims/new');

  await fillField('Amount', '0');
  await pressButton('Save claim');

  expect(await screen.findByText('Enter an amount above £0.00')).toBeOnTheScreen();
  expect(await listClaimRows(services)).toEqual([]);
});

it('shows what will be left for the day and the event', async () => {
  await openApp('/claims/new', { events: [event] });

  await fillField('Amount', '20');

  expect(await screen.findByLabelText('Left today: £34.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Left for this event: £520.00')).toBeOnTheScreen();
});

it('labels both balances of an estimated rate', async () => {
  await openApp('/claims/new', { events: [event] });

  await screen.findByLabelText('Left today: £54.00');

  expect(screen.getAllByText('Estimate')).toHaveLength(2);
});

it('shows the event’s balance under the amount when it is less than the day’s', async () => {
  const claims = [buildClaim({ eventId: 'event', date: '2027-01-05', amountPence: 53000 })];

  await openApp('/claims/new', { events: [event], claims });

  expect(await screen.findByText('£10.00 left for this event')).toBeOnTheScreen();
});

it('warns before a save that passes the limit', async () => {
  await openApp('/claims/new', { events: [event] });

  await fillField('Amount', '120');

  expect(await screen.findByText('This event will be £20.00 over its limit')).toBeOnTheScreen();
});

it('warns after a save that passes the limit', async () => {
  await openApp('/claims/new', { events: [event] });

  await fillField('Amount', '120');
  await saveClaim();

  expect(screen.getByText('This event is now £20.00 over its claim limit.')).toBeOnTheScreen();
});

it.each([
  ['the Close button', () => pressButton('Close')],
  ['a system back action', () => act(() => router.back())],
])('keeps typed text after %s and Keep editing', async (_trigger, closeForm) => {
  await openApp('/claims/new');
  await fillField('Description', 'Dinner');

  await closeForm();
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Dinner')).toBeOnTheScreen();
});
