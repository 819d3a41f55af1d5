import { act, screen } from 'expo-router/testing-library';

import { buildClaim, buildEvent } from '@dev/seed/factories';

import { pressButton } from '../controls';
import { openApp } from '../render-app';

/** Each draft is £12.00, and the one submitted claim is £5.00. */
async function openEvent(draftCount: number) {
  const drafts = Array.from({ length: draftCount }, () => buildClaim({ eventId: 'event' }));
  const submittedClaim = buildClaim({ eventId: 'event', status: 'submitted', amountPence: 500 });
  const seed = { events: [buildEvent({ id: 'event' })], claims: [...drafts, submittedClaim] };

  await openApp('/events/event', seed);
}

it('includes claims beyond the first page in a subtotal', async () => {
  await openEvent(100);

  expect(await screen.findByText('Draft · £1,200.00')).toBeOnTheScreen();
});

it('marks drafts beyond the first page submitted', async () => {
  await openEvent(100);

  await pressButton('Mark all submitted');

  expect(await screen.findByText('100 claims marked submitted')).toBeOnTheScreen();
  expect(await screen.findByText('Submitted · £1,205.00')).toBeOnTheScreen();
});

it('marks only the submitted claims paid', async () => {
  await openEvent(2);

  await pressButton('Mark all paid');

  expect(await screen.findByText('Paid · £5.00')).toBeOnTheScreen();
});

it('undoes only the claims that "Mark all submitted" changed', async () => {
  await openEvent(2);
  await pressButton('Mark all submitted');
  await screen.findByText('Submitted · £29.00');

  await pressButton('Undo');

  expect(await screen.findByText('Draft · £24.00')).toBeOnTheScreen();
});

it.each([
  [0, 'Submitted · £29.00'],
  [1000, 'Paid · £29.00'],
])(
  'after "Mark all submitted" and a second tap %i ms later, shows "%s"',
  async (delayMs, expectedTitle) => {
    await openEvent(2);
    await pressButton('Mark all submitted');
    await screen.findByText('Submitted · £29.00');
    await act(() => jest.advanceTimersByTimeAsync(delayMs));

    await pressButton('Mark all paid');
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);
