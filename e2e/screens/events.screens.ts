import { expect } from '@playwright/test';

import { buildClaim, buildEvent } from '@dev/seed/factories';
import { buildSampleSeed } from '@dev/seed/sample-seed';
import { TODAY } from '@test/fixed-clock';

import { openApp, test } from '../support/app';
import { captureRoutes, captureScreen, captureSheet, captureToast } from '../support/capture';
import { fillField, getVisibleText, openPicker, pickDate, pressButton } from '../support/controls';

const sample = { seed: buildSampleSeed(TODAY) };

function buildOptions(eventOverrides: object, claimOverrides: object[]) {
  const claims = claimOverrides.map((overrides) => buildClaim({ eventId: 'event', ...overrides }));
  return { seed: { events: [buildEvent({ id: 'event', ...eventOverrides })], claims } };
}

const largest = buildOptions(
  {
    name: 'Exercise Joint Warrior Combined Arms Live Firing Phase Three',
    countryCode: 'GS',
    startDate: '2026-01-01',
    endDate: '2028-12-30',
    dailyRatePence: 10_000_000,
    claimLimitPence: 10_000_000,
  },
  [{ amountPence: 10_000_000 }, { amountPence: 10_000_000 }],
);
const shortTrip = buildOptions(
  {
    name: 'First aid course',
    countryCode: 'GB',
    startDate: '2027-01-07',
    endDate: TODAY,
    dailyRatePence: 3000,
    rateLabel: 'jsp752',
    claimLimitPence: 6000,
  },
  [{ amountPence: 5000, date: '2027-01-07' }],
);
const overAllowance = buildOptions({ excludedDates: [TODAY, '2027-01-09'] }, [
  { amountPence: 44000, date: '2027-01-06' },
  { amountPence: 450 },
]);

captureRoutes([
  ['events-empty', '/', {}, 'No events yet'],
  ['events-list', '/', sample, 'In progress'],
  ['events-largest', '/', largest, 'In progress'],
  ['events-short-trip', '/', shortTrip, 'In progress'],
  ['events-meals-provided', '/', overAllowance, 'In progress'],
  ['events-loading', '/', { query: { stall: 'from "events"' } }, 'Rates'],
  ['events-error', '/', { query: { fail: 'from "events"' } }, 'Retry'],
  ['event-detail', '/events/exercise', sample, 'Lunch'],
  ['event-detail-no-claims', '/events/training', sample, 'No claims yet'],
  ['event-detail-over-limit', '/events/course', sample, 'Hotel, 4 nights'],
  ['event-detail-short-trip', '/events/event', shortTrip, 'Days'],
  ['event-detail-over-allowance', '/events/event', overAllowance, 'Days'],
  ['event-detail-largest', '/events/event', largest, 'Days'],
  ['event-detail-deleted', '/events/deleted', {}, 'Go back'],
  ['event-detail-loading', '/events/event', { query: { stall: 'from "events"' } }, 'Event'],
  ['event-detail-error', '/events/event', { query: { fail: 'from "events"' } }, 'Retry'],
  [
    'event-detail-overlap-error',
    '/events/event',
    { ...shortTrip, query: { fail: '"events"."start_date" <=' } },
    'Tap to try again.',
  ],
  ['event-days', '/events/exercise/days', sample, 'Today'],
  ['event-days-meals-provided', '/events/event/days', overAllowance, 'Today'],
  ['event-form-new', '/events/new', {}, 'Save event'],
  ['event-form-edit', '/events/exercise/edit', sample, 'Save event'],
  ['event-form-no-rate', '/events/new?countryCode=TR', sample, /^Overlaps/],
  ['event-form-largest', '/events/event/edit', largest, 'Save event'],
]);

test('day list of the longest event', async ({ page }) => {
  await openApp(page, '/events/event', largest);
  await pressButton(page, 'Day by day');

  // The list scrolls to today only when it opens, and a resize changes its row offsets.
  await captureScreen(page, 'event-days-largest', async () => {
    await pressButton(page, 'Back');
    await pressButton(page, 'Day by day');
    await expect(getVisibleText(page, 'Today').last()).toBeInViewport();
  });
});

test('undo after setting all days', async ({ page }) => {
  await openApp(page, '/events/exercise/days', sample);

  await captureToast(page, 'event-days-undo', () => pressButton(page, 'Set all days'));
});

test('event form validation', async ({ page }) => {
  await openApp(page, '/events/new');
  await pickDate(page, 'End date', '2027-01-02');

  await captureToast(page, 'event-form-invalid', () => pressButton(page, 'Save event'));
});

test('event form save failure', async ({ page }) => {
  await openApp(page, '/events/new?countryCode=DE', { query: { fail: 'insert into "events"' } });
  await fillField(page, 'Name', 'Ex Sample');
  await fillField(page, 'Daily rate', '61');
  await pressButton(page, 'Save event');

  await captureScreen(page, 'event-form-save-failed');
});

test('country picker', async ({ page }) => {
  await openApp(page, '/events/new', sample);
  await openPicker(page, 'Country');

  await captureScreen(page, 'event-form-country-picker');
});

test('date picker', async ({ page }) => {
  await openApp(page, '/events/new');

  await captureSheet(page, 'event-form-date-picker', () => openPicker(page, 'Start date'));
});

test('discard dialog', async ({ page }) => {
  await openApp(page, '/events/new');
  await fillField(page, 'Name', 'Ex Sample');
  await pressButton(page, 'Close');

  await captureScreen(page, 'event-form-discard');
});

test('event deletion dialog', async ({ page }) => {
  await openApp(page, '/events/exercise/edit', sample);
  await pressButton(page, 'Delete event');
  await page.getByRole('dialog').waitFor();

  await captureScreen(page, 'event-form-delete');
});

for (const [name, options] of Object.entries({
  'event-picker': sample,
  'event-picker-empty': {},
  'event-picker-largest': largest,
})) {
  test(name, async ({ page }) => {
    await openApp(page, '/claims/new', options);
    await openPicker(page, 'Event');

    await captureScreen(page, name);
  });
}
