import { screen } from 'expo-router/testing-library';

import { fillField, pressButton } from '../controls';
import { renderMileage } from '../render-mileage';

const BREAKDOWN_PATH = '/mileage/breakdown';

it('shows the result of each vehicle kind', async () => {
  await renderMileage(BREAKDOWN_PATH, [
    { distanceTenthsOfMile: 1000 },
    { vehicleId: 'motorcycle', distanceTenthsOfMile: 1000, mmaPencePer100Miles: 2600 },
  ]);

  expect(await screen.findByLabelText('Car or van')).toHaveTextContent(/Relief£30\.00$/);
  expect(screen.getByLabelText('Motorcycle')).toHaveTextContent(/Taxable excess£2\.00$/);
});

it('shows what the relief is worth at both tax rates', async () => {
  await renderMileage(BREAKDOWN_PATH, [{ distanceTenthsOfMile: 1000 }]);

  expect(await screen.findByLabelText('Worth at 20% tax: £6.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Worth at 40% tax: £12.00')).toBeOnTheScreen();
});

it('shows the last date to claim', async () => {
  await renderMileage(BREAKDOWN_PATH);

  expect(await screen.findByText('Claim by 5 Apr 2031')).toBeOnTheScreen();
});

it('warns about Self Assessment for £3,000 of relief', async () => {
  await renderMileage(BREAKDOWN_PATH, [{ distanceTenthsOfMile: 100_000 }]);

  expect(await screen.findByText('You may need Self Assessment')).toBeOnTheScreen();
});

it('subtracts other travel payments from car relief', async () => {
  await renderMileage(BREAKDOWN_PATH, [{ distanceTenthsOfMile: 1000 }]);

  await pressButton(/^Other travel payments/);
  await fillField('Total for 2026-27', '12,50');
  await pressButton('Save payments');

  await screen.findByText('−£12.50');
  expect(screen.getByLabelText('Car or van')).toHaveTextContent(/Relief£17\.50$/);
});
