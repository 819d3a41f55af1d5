import { screen } from 'expo-router/testing-library';

import { buildClaim } from '@dev/seed/factories';

import { pressButton } from '../controls';
import { buildMileageSeed } from '../mileage';
import { openApp, renderApp } from '../render-app';
import { createTestServices } from '../services';

const SEED = {
  ...buildMileageSeed([{ eventId: 'event' }, { date: '2015-06-01' }]),
  claims: [buildClaim({ eventId: 'event' })],
};

async function openWithFailure(url: string, sqlFragment: string) {
  const services = await createTestServices(SEED);
  services.database.failStatements(sqlFragment);
  await renderApp(url, services);

  return services;
}

it.each([
  ['/', 'Couldn’t load your events', 'from "events"', 'Ex Pine Marten'],
  ['/claims', 'Couldn’t load your claims', 'from "claims"', 'Lunch'],
  ['/mileage', 'Couldn’t load your journeys', 'from "journeys"', 'January 2027'],
  ['/mileage/export', 'Couldn’t load this log', 'from "journeys"', 'From 1 journey'],
  ['/vehicles', 'Couldn’t load your vehicles', 'from "vehicles"', 'Golf'],
  ['/rates', 'Couldn’t load the rates', 'from "custom_rates"', 'Your countries'],
  ['/events/event', 'Couldn’t load the claims', 'left join "events"', 'Lunch'],
])('on %s, recovers from "%s" with Retry', async (url, errorTitle, sqlFragment, expectedText) => {
  const { database } = await openWithFailure(url, sqlFragment);
  await screen.findByText(errorTitle);
  database.clearFailures();

  await pressButton('Retry');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps an event’s figures when its journeys fail to load', async () => {
  await openWithFailure('/events/event', 'from "journeys"');

  await screen.findByText('Couldn’t load this event’s journeys');

  expect(screen.getByLabelText('Allowance remaining: £528.00')).toBeOnTheScreen();
});

it('loads an event’s journeys when their error notice is pressed', async () => {
  const { database } = await openWithFailure('/events/event', 'from "journeys"');
  await screen.findByText('Couldn’t load this event’s journeys');
  database.clearFailures();

  await pressButton(/^Couldn’t load this event’s journeys/);

  expect(
    await screen.findByRole('button', { name: /^Tidworth to Brize Norton/ }),
  ).toBeOnTheScreen();
});

it('offers the recent tax years when the check for other years fails', async () => {
  const { database } = await openApp('/mileage', SEED);
  await screen.findByText('January 2027');
  database.failStatements('from "journeys"');

  await pressButton(/^Tax year:/);

  await screen.findByText('Couldn’t check for other years');
  expect(screen.getByRole('radio', { name: /^2022-23/ })).toBeOnTheScreen();
});

it('lists an older tax year when the error notice is pressed', async () => {
  const { database } = await openWithFailure('/mileage', 'from "journeys"');
  await pressButton(/^Tax year:/);
  await screen.findByText('Couldn’t check for other years');
  database.clearFailures();

  await pressButton(/^Couldn’t check for other years/);

  expect(await screen.findByRole('radio', { name: /^2015-16/ })).toBeOnTheScreen();
});

it('exports a backup when its records cannot be counted', async () => {
  await openWithFailure('/backup', 'count(*) from "events"');
  await screen.findByText(/^Couldn’t count your records/);

  await pressButton('Export backup');

  expect(await screen.findByText('Did you save the backup?')).toBeOnTheScreen();
});

it('counts the backup’s records when the error notice is pressed', async () => {
  const { database } = await openWithFailure('/backup', 'count(*) from "events"');
  await screen.findByText(/^Couldn’t count your records/);
  database.clearFailures();

  await pressButton(/^Couldn’t count your records/);

  expect(await screen.findByLabelText('Claims: 1')).toBeOnTheScreen();
});

it('shows an error instead of the AI reading switch when the setting fails to load', async () => {
  await openWithFailure('/settings', 'from "reader_settings"');

  expect(await screen.findByText('Couldn’t load this setting.')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('loads the event picker’s events with Retry', async () => {
  const { database } = await openApp('/claims/new', SEED);
  await screen.findByLabelText('Event: Ex Pine Marten');
  database.failStatements('from "events"');
  await pressButton(/^Event:/);
  await screen.findByText('Couldn’t load your events');
  database.clearFailures();

  await pressButton('Retry');

  expect(await screen.findByRole('radio', { name: /^Ex Pine Marten/ })).toBeOnTheScreen();
});

it('loads the claim form’s balances when their error notice is pressed', async () => {
  const { database } = await openWithFailure(`/claims/${SEED.claims[0].id}`, 'json_group_object');
  await screen.findByText('Couldn’t load what is left for this event');
  database.clearFailures();

  await pressButton(/^Couldn’t load what is left/);

  expect(await screen.findByLabelText('Left for this event: £528.00')).toBeOnTheScreen();
});

it('reports a failed check for overlapping events', async () => {
  await openWithFailure('/events/event', '"events"."start_date" <=');

  expect(await screen.findByText('Couldn’t check for overlapping events')).toBeOnTheScreen();
});

it('warns before deleting an event whose claims cannot be counted', async () => {
  await openWithFailure('/events/event/edit', 'from "claims"');

  await pressButton('Delete event');

  expect(screen.getByText(/^Its claims and receipts couldn’t be counted/)).toBeOnTheScreen();
});
