import { act, screen } from 'expo-router/testing-library';

import { selectTaxYear } from '@/features/mileage/selected-tax-year';

import { pressButton } from '../controls';
import { renderMileage } from '../render-mileage';

it.each([
  ['today in the current tax year', '2026-27', 'Date: Today'],
  ['the latest journey of a past tax year', '2025-26', 'Date: Mon 1 Sep 2025'],
  ['the first day of a past tax year without journeys', '2024-25', 'Date: Sat 6 Apr 2024'],
])('starts a new journey at %s', async (_description, taxYear, expectedName) => {
  await renderMileage('/mileage', [
    { date: '2025-06-01' },
    { date: '2025-09-01' },
    { date: '2026-06-01' },
  ]);
  act(() => selectTaxYear(taxYear));

  await pressButton('Add journey');

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('starts a new journey in the tax year of an empty export', async () => {
  await renderMileage('/mileage/export?taxYear=2024-25');

  await pressButton('Add journey');

  expect(await screen.findByRole('button', { name: 'Date: Sat 6 Apr 2024' })).toBeOnTheScreen();
});

it('starts a new journey today when the date parameter is invalid', async () => {
  await renderMileage('/journeys/new?date=2025-02-30');

  expect(await screen.findByRole('button', { name: 'Date: Today' })).toBeOnTheScreen();
});
