import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { openEvent } from '../render-event';

const DETAIL_URL = '/events/exercise';

it.each([
  ['Near the claim limit', { claimLimitPence: 1000 }, { amountPence: 800 }],
  ['At the claim limit', { claimLimitPence: 1000 }, { amountPence: 1000 }],
  ['£2.00 over the claim limit', { claimLimitPence: 1000 }, { amountPence: 1200 }],
  ['£12.00 over the allowance', {}, { amountPence: 6200 }],
  ['£12.00 over the estimated allowance', { rateLabel: 'estimate' }, { amountPence: 6200 }],
  [
    '£5.00 over the daily rate',
    { startDate: '2027-01-08', endDate: '2027-01-09' },
    { amountPence: 1500 },
  ],
  ['Some subsistence is dated outside this event', {}, { date: '2027-01-05' }],
])('warns "%s"', async (expectedTitle, eventOverrides, claimOverrides) => {
  await openEvent(DETAIL_URL, eventOverrides, [claimOverrides]);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('explains a link to a deleted event', async () => {
  await openEvent('/events/deleted');

  expect(await screen.findByText('This event is no longer here')).toBeOnTheScreen();
});

describe('left today', () => {
  function returnToForeground() {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  }

  it.each([
    ['while the app stays open', () => jest.advanceTimersByTime(60_000)],
    ['when the app returns to the foreground', returnToForeground],
  ])('moves to the new day %s', async (_situation, notifyApp) => {
    AppState.addEventListener.mockClear();
    const { clock } = await openEvent(DETAIL_URL, {}, [{ amountPence: 400 }]);
    await screen.findByLabelText('Left today: £6.00');

    clock.getNow.mockReturnValue(new Date(2027, 0, 9, 0, 0));
    act(notifyApp);

    expect(await screen.findByLabelText('Left today: £10.00')).toBeOnTheScreen();
  });
});
