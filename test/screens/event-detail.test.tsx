import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { fillField, pressButton } from '../controls';
import { openEvent } from '../render-event';

const DETAIL_URL = '/events/exercise';

it.each([
  ['Near the claim limit', { claimLimitPence: 1000 }, { amountPence: 800 }],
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

it('treats £4.40, £11.80 and £13.80 as at a £30 limit, not over it', async () => {
  await openEvent(DETAIL_URL, { claimLimitPence: 3000 }, [
    { amountPence: 440 },
    { amountPence: 1180 },
    { amountPence: 1380 },
  ]);

  expect(await screen.findByText('£30.00 of £30.00')).toBeOnTheScreen();
  expect(screen.getByText('At the claim limit')).toBeOnTheScreen();
});

it('shows an edit after the event form is saved', async () => {
  await openEvent(DETAIL_URL);

  await pressButton('Edit event');
  await fillField('Daily rate', '20');
  await pressButton('Save event');

  expect(await screen.findByLabelText('Allowance remaining: £100.00')).toBeOnTheScreen();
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
