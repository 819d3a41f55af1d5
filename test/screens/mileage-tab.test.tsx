import { screen } from 'expo-router/testing-library';

import { advanceRow, pickOption, pressButton } from '../controls';
import { renderMileage } from '../render-mileage';

it('shows the empty state for a year without journeys', async () => {
  await renderMileage('/mileage', [{ date: '2026-04-05' }]);

  expect(await screen.findByText('No journeys logged')).toBeOnTheScreen();
});

it('summarises the current tax year', async () => {
  await renderMileage('/mileage', [{ distanceTenthsOfMile: 32_140 }]);

  expect(await screen.findByText('£964.20')).toBeOnTheScreen();
  expect(screen.getByLabelText('Business miles: 3,214.0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Approved: £1,767.70')).toBeOnTheScreen();
  expect(screen.getByLabelText('MMA received: £803.50')).toBeOnTheScreen();
});

it('shows a taxable excess when MMA is above the approved amount', async () => {
  await renderMileage('/mileage', [{ distanceTenthsOfMile: 1000, mmaPencePer100Miles: 6000 }]);

  expect(await screen.findByText('Taxable excess')).toBeOnTheScreen();
  expect(screen.getByText('£5.00')).toBeOnTheScreen();
});

it('counts draft and submitted MMA as owed', async () => {
  await renderMileage('/mileage', [
    { status: 'draft' },
    { status: 'submitted' },
    { status: 'paid' },
  ]);

  expect(await screen.findByText('MOD owes you £22.00 in MMA')).toBeOnTheScreen();
});

it('flags a journey that lacks a postcode', async () => {
  await renderMileage('/mileage', [{ endPostcode: null }]);

  expect(await screen.findByText('Postcode missing')).toBeOnTheScreen();
});

it('totals a whole month when it has more journeys than one page', async () => {
  await renderMileage('/mileage', Array(40).fill({ distanceTenthsOfMile: 100 }));

  expect(await screen.findByText('400.0 mi')).toBeOnTheScreen();
});

it('says that a later year uses the last confirmed rates', async () => {
  await renderMileage('/mileage', [{ date: '2027-04-06' }]);

  await pickOption('Tax year', '2027-28');

  expect(await screen.findByText('Using HMRC’s 2026-27 rates')).toBeOnTheScreen();
});

it('opens the export for the selected tax year', async () => {
  await renderMileage('/mileage');
  await pickOption('Tax year', '2024-25');

  await pressButton('Export log');

  expect(screen).toHavePathnameWithParams('/mileage/export?taxYear=2024-25');
});

it('opens the breakdown of an expired year that has journeys', async () => {
  await renderMileage('/mileage', [{ date: '2015-06-01' }]);
  await pickOption('Tax year', '2015-16');

  await pressButton('Breakdown');

  expect(await screen.findByText('Claims closed on 5 Apr 2020')).toBeOnTheScreen();
});

it('advances a journey with the accessibility action', async () => {
  await renderMileage('/mileage', [{ status: 'draft' }]);

  await advanceRow(/^Tidworth to Brize Norton/);

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

it('restores the status on Undo', async () => {
  await renderMileage('/mileage', [{ status: 'submitted' }]);
  await advanceRow(/^Tidworth to Brize Norton/);
  await screen.findByText('Paid');

  await pressButton('Undo');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});
