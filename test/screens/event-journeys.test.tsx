import { screen } from 'expo-router/testing-library';

import { pressButton } from '../controls';
import { renderMileage } from '../render-mileage';

function openEventWithJourneys(journeyCount: number) {
  return renderMileage('/events/event', Array(journeyCount).fill({ eventId: 'event' }));
}

function findJourneyRows() {
  return screen.findAllByRole('button', { name: /^Tidworth to Brize Norton/ });
}

it('lists the first ten of twelve journeys', async () => {
  await openEventWithJourneys(12);

  expect(await findJourneyRows()).toHaveLength(10);
});

it('lists every journey after "Show all"', async () => {
  await openEventWithJourneys(12);

  await pressButton('Show all 12');

  expect(await findJourneyRows()).toHaveLength(12);
});

it('removes "Show all" once it is pressed', async () => {
  await openEventWithJourneys(11);

  await pressButton('Show all 11');

  expect(screen.queryByText(/^Show all/)).toBeNull();
});

it('does not offer "Show all" for ten journeys', async () => {
  await openEventWithJourneys(10);

  await findJourneyRows();

  expect(screen.queryByText(/^Show all/)).toBeNull();
});
