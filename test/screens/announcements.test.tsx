import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import { buildClaim, buildEvent, buildReaderSettings, buildReceipt } from '@dev/seed/factories';

import { fillField, pressButton } from '../controls';
import { openApp } from '../render-app';

const announcementMock = jest.mocked(
  Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    android: AccessibilityInfo.announceForAccessibility,
  }),
);

const event = buildEvent({ claimLimitPence: 10000 });
const claim = buildClaim({ eventId: event.id, date: event.startDate, amountPence: 1000 });

/** Lets every debounced announcement run first. */
async function listAnnouncements() {
  await act(() => jest.advanceTimersByTimeAsync(1000));

  return announcementMock.mock.calls.map(([text]) => text);
}

function openClaim(seed = {}) {
  return openApp(`/claims/${claim.id}`, { events: [event], claims: [claim], ...seed });
}

beforeEach(() => announcementMock.mockClear());

it('announces a toast', async () => {
  await openClaim();

  await pressButton('Save claim');

  expect(await listAnnouncements()).toContain('Claim saved');
});

it('announces a field error after the toast that reports it', async () => {
  await openClaim();
  await fillField('Amount', '');

  await pressButton('Save claim');

  expect(await listAnnouncements()).toEqual(['Check the marked fields', 'Enter an amount']);
});

it('announces the limit notice once for an amount that is typed digit by digit', async () => {
  await openClaim();
  await fillField('Amount', '120');
  await screen.findByText('This event will be £20.00 over its limit');

  await fillField('Amount', '120.5');

  expect(await listAnnouncements()).toEqual([
    'This event will be £20.50 over its limit. You can still save. Ask for approval before you submit.',
  ]);
});

it('does not announce a notice on a covered screen', async () => {
  await openClaim({ receipts: [buildReceipt({ claimId: claim.id })] });
  await fillField('Amount', '120');

  await pressButton('View receipt 1');

  expect(await listAnnouncements()).toEqual([]);
});

it('does not announce a notice that only informs', async () => {
  await openApp('/backup');

  expect(await listAnnouncements()).toEqual([]);
});

it('announces the total that AI reads', async () => {
  await openClaim({
    receipts: [buildReceipt({ claimId: claim.id })],
    readerSettings: [buildReaderSettings()],
    apiKey: 'test-key',
  });
  await pressButton('View receipt 1');

  await pressButton('Read total');

  expect(await listAnnouncements()).toEqual(['£18.40. Total read by AI']);
});

it('announces why a backup cannot be opened', async () => {
  const services = await openApp('/backup/restore');
  services.documentPicker.pickDocument.mockRejectedValue(new Error('Injected failure'));

  await pressButton('Choose backup file');
  await screen.findByText('Couldn’t restore the backup');

  expect(await listAnnouncements()).toEqual(['Check your phone’s free space, then try again.']);
});
