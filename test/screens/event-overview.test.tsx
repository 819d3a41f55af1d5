import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildClaim, buildEvent } from '@dev/seed/factories';

import { pressButton } from '../controls';
import { openApp } from '../render-app';

const DETAIL_URL = '/events/exercise';
const DAYS_URL = '/events/exercise/days';

/** Five days at £10, with today as day 3. */
async function openEvent(url: string, eventOverrides = {}, claimOverrides: object[] = []) {
  const event = buildEvent({
    id: 'exercise',
    startDate: '2027-01-06',
    endDate: '2027-01-10',
    dailyRatePence: 1000,
    rateLabel: 'manual',
    ...eventOverrides,
  });
  const claims = claimOverrides.map((overrides) => buildClaim({ eventId: event.id, ...overrides }));
  return openApp(url, { events: [event], claims });
}

describe('the Events tab', () => {
  it('groups events by their dates', async () => {
    const events = [
      buildEvent({ startDate: '2026-12-01', endDate: '2026-12-02' }),
      buildEvent({ startDate: '2027-02-01', endDate: '2027-02-02' }),
      buildEvent(),
    ];

    await openApp('/', { events });
    const headings = await screen.findAllByRole('heading', {
      name: /In progress|Upcoming|Finished/,
    });

    expect(headings.map((heading) => heading.props.children)).toEqual([
      'In progress',
      'Upcoming',
      'Finished',
    ]);
  });

  it('shows all claims against a limit', async () => {
    await openEvent('/', { claimLimitPence: 10000 }, [
      { amountPence: 400 },
      { amountPence: 2000, category: 'travel' },
    ]);

    expect(await screen.findByText('£24.00 of £100.00 limit')).toBeOnTheScreen();
  });

  it('shows subsistence against the entitlement without a limit', async () => {
    await openEvent('/', { rateLabel: 'estimate' }, [
      { amountPence: 400 },
      { amountPence: 2000, category: 'travel' },
    ]);

    expect(await screen.findByText('£4.00 of £50.00 estimated allowance')).toBeOnTheScreen();
  });

  it('says when less is left for the event than for today', async () => {
    await openEvent('/', {}, [{ amountPence: 4700, date: '2027-01-06' }]);

    expect(await screen.findByText('Only £3.00 is left for the whole event')).toBeOnTheScreen();
  });
});

describe('event detail', () => {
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

describe('day by day', () => {
  it('shows how far a day is above the rate', async () => {
    await openEvent(DAYS_URL, {}, [{ amountPence: 1490 }]);

    expect(await screen.findByText('£14.90 · £4.90 above the rate')).toBeOnTheScreen();
  });

  it('removes a day’s allowance when meals are provided', async () => {
    await openEvent(DAYS_URL);

    fireEvent.press(
      await screen.findByRole('switch', { name: 'Meals provided on Sat 9 Jan 2027' }),
    );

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
});
