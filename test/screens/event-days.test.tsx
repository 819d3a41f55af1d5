import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '../controls';
import { openEvent } from '../render-event';

const DAYS_URL = '/events/exercise/days';

it('shows how far a day is above the rate', async () => {
  await openEvent(DAYS_URL, {}, [{ amountPence: 1490 }]);

  expect(await screen.findByText('£14.90 · £4.90 over')).toBeOnTheScreen();
});

it('removes a day’s allowance when meals are provided', async () => {
  await openEvent(DAYS_URL);

  fireEvent.press(await screen.findByRole('switch', { name: 'Meals provided on Sat 9 Jan 2027' }));

  expect(await screen.findByLabelText('Entitlement: £40.00')).toBeOnTheScreen();
});

it.each([
  ['Set all days', 5],
  ['Clear all', 0],
])('%s gives %i days with meals provided', async (buttonName, expectedDayCount) => {
  await openEvent(DAYS_URL, { excludedDates: ['2027-01-07'] });

  await pressButton(buttonName);

  expect(await screen.findByLabelText(`Days fed: ${expectedDayCount}`)).toBeOnTheScreen();
});

it('undoes a change to all days', async () => {
  await openEvent(DAYS_URL, { excludedDates: ['2027-01-07'] });
  await pressButton('Set all days');
  await screen.findByLabelText('Days fed: 5');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Days fed: 1')).toBeOnTheScreen();
});
