import { screen } from 'expo-router/testing-library';

import { renderMileage } from '../render-mileage';

it.each([
  [['draft'], '£11.00 to submit'],
  [['submitted'], '£11.00 waiting'],
  [['draft', 'submitted'], '£11.00 to submit · £11.00 waiting'],
])('describes the unpaid MMA of %j journeys as "%s"', async (statuses, expectedText) => {
  await renderMileage(
    '/mileage',
    statuses.map((status) => ({ status })),
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
