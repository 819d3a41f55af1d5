import { screen } from 'expo-router/testing-library';

import { fillField, pressButton } from '../controls';
import { NOW } from '../fixed-clock';
import { openApp } from '../render-app';

const CUSTOM_RATE_SEED = {
  customRates: [{ countryCode: 'DE', dailyRatePence: 6000, updatedAt: NOW }],
};

it('shows a searched country with its rate, label and local figure', async () => {
  await openApp('/rates');

  await fillField('Search countries', 'germny');

  expect(await screen.findByRole('button', { name: 'Germany' })).toHaveTextContent(
    'GermanyAbout €64£54.00Estimate',
  );
});

it('says when no country matches', async () => {
  await openApp('/rates');

  await fillField('Search countries', 'zzqxw');

  expect(await screen.findByText('No country found')).toBeOnTheScreen();
});

it('says where the UK rate comes from and since when', async () => {
  await openApp('/rates/GB');

  expect(
    await screen.findByText('The Day Subsistence limit in JSP 752, since 1 Apr 2025.'),
  ).toBeOnTheScreen();
});

it('sets a custom rate', async () => {
  await openApp('/rates/TR');

  await pressButton('Set your own rate');
  await fillField('Daily rate', '41,50');
  await pressButton('Save rate');

  expect(await screen.findByText('£41.50')).toBeOnTheScreen();
});

it('returns to the table rate when the custom rate is removed', async () => {
  await openApp('/rates/DE', CUSTOM_RATE_SEED);

  await pressButton('Remove your rate');
  await pressButton('Remove rate');

  expect(await screen.findByText('£54.00')).toBeOnTheScreen();
});

it('starts an event from a country’s page with its rate', async () => {
  await openApp('/rates/DE', CUSTOM_RATE_SEED);

  await pressButton('Create event here');

  expect(await screen.findByLabelText('Daily rate')).toHaveDisplayValue('£60.00');
});

it('goes back to the Events tab from a page that was opened directly', async () => {
  await openApp('/rates/guide');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
});
