import { screen } from 'expo-router/testing-library';

import { fillField } from '../controls';
import { openEvent } from '../render-event';

it.each(['Today: £52.00 over', 'Allowance: £12.00 over'])(
  'labels an overspend "%s" on event detail',
  async (expectedLabel) => {
    await openEvent('/events/exercise', {}, [{ amountPence: 6200 }]);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it.each(['Over today: £52.00', 'Over for this event: £12.00', 'Over the limit: £2.00'])(
  'labels an overspend "%s" on the claim form',
  async (expectedLabel) => {
    await openEvent('/claims/new', { claimLimitPence: 6000 });

    await fillField('Amount', '62');

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);
