import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '../controls';
import { openEvent } from '../render-event';

const DAYS_URL = '/events/exercise/days';

it('shows how far a day is above the rate', async () => {
  await openEvent(DAYS_URL, {}, [{ amountPence: 1490 }]);

  expect(await screen.findByText('£14.90 · £4.90 above the rate')).toBeOnTheScreen();
});

it('removes a day’s allowance when meals are provided', async () => {
  await openEvent(DAYS_URL);

  fireEvent.press(await screen.findByRole('switch', { name: 'Meals provided on Sat 9 Jan 2027' }));

  expect(await screen.findByLabelText('Entitlement: £40.00')).toBeOnTheScreen();
});

it.each([
  ['Set all days', '5 days'],
  ['Clear all', '0 days'],
])('%s gives %s with meals provided', async (buttonName, expectedText) => {
  await openEvent(DAYS_URL, { excludedDates: ['2027-01-07'] });

  await pressButton(buttonName);

  expect(await screen.findByLabelText(`Meals provided: ${expectedText}`)).toBeOnTheScreen();
});

it('undoes a change to all days', async () => {
  await openEvent(DAYS_URL, { excludedDates: ['2027-01-07'] });
  await pressButton('Set all days');
  await screen.findByLabelText('Meals provided: 5 days');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Meals provided: 1 day')).toBeOnTheScreen();
});
