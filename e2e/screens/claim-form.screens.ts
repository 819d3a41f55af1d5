import { expect } from '@playwright/test';

import { buildClaim, buildEvent, buildReceipt } from '@dev/seed/factories';

import { openApp, test } from '../support/app';
import {
  captureRoutes,
  captureScreen,
  captureScrolledScreen,
  captureSheet,
  captureToast,
} from '../support/capture';
import { fillField, getButton, getVisibleText, openPicker, pressButton } from '../support/controls';

const event = buildEvent({ claimLimitPence: 90000 });

test('largest amount and longest text, over the limit', async ({ page }) => {
  const name = 'Exercise Northern Endurance multinational cold weather phase';
  await openApp(page, '/claims/new', { seed: { events: [{ ...event, name }] } });

  await fillField(page, 'Description', 'Dinner for the advance party '.repeat(4));
  await fillField(page, 'Amount', '100,000.00');

  await captureScreen(page, 'claim-form-over-limit');
  await captureScrolledScreen(page, 'claim-form-long-description', page.getByLabel('Description'));
  await captureToast(page, 'claim-saved-over-limit', () => pressButton(page, 'Save claim'));
});

test('validation errors', async ({ page }) => {
  await openApp(page, '/claims/new');

  await fillField(page, 'Amount', '1,234');
  await fillField(page, 'Description', 'x'.repeat(121));

  await captureToast(page, 'claim-form-validation', () => pressButton(page, 'Save claim'));
});

test('overdue draft outside its event', async ({ page }) => {
  const claim = buildClaim({ eventId: event.id, date: '2026-10-01', category: 'travel' });

  await openApp(page, `/claims/${claim.id}`, { seed: { events: [event], claims: [claim] } });

  await captureScrolledScreen(
    page,
    'claim-form-outside-event',
    getVisibleText(page, 'This date is outside the event'),
  );
});

test('day with meals provided', async ({ page }) => {
  await openApp(page, '/claims/new', {
    seed: { events: [{ ...event, excludedDates: ['2027-01-08'] }] },
  });

  await captureScrolledScreen(
    page,
    'claim-form-meals-provided',
    getVisibleText(page, 'Meals are provided on this day'),
  );
});

test.describe('paid claim', () => {
  const claim = buildClaim({ eventId: event.id, date: '2027-01-06', status: 'paid' });
  const seed = {
    events: [event],
    claims: [claim],
    receipts: [buildReceipt({ claimId: claim.id })],
  };

  test.beforeEach(async ({ page }) => {
    await openApp(page, `/claims/${claim.id}`, { seed });
    await getButton(page, 'Revert to draft').waitFor();
  });

  test('stamps', ({ page }) => captureScreen(page, 'claim-form-paid'));

  test('delete dialog', async ({ page }) => {
    await pressButton(page, 'Delete claim');

    await captureScreen(page, 'claim-form-delete');
  });

  test('discard dialog', async ({ page }) => {
    await pressButton(page, 'Revert to draft');
    await pressButton(page, 'Close');

    await captureScreen(page, 'claim-form-discard');
  });
});

for (const label of ['Category', 'Status']) {
  test(`${label} picker`, async ({ page }) => {
    await openApp(page, '/claims/new');

    await captureSheet(page, `claim-form-${label.toLowerCase()}-picker`, () =>
      openPicker(page, label),
    );
  });
}

test('failed save', async ({ page }) => {
  await openApp(page, '/claims/new', { query: { fail: 'insert into "claims"' } });

  await fillField(page, 'Amount', '888.88');
  await pressButton(page, 'Save claim');
  await expect(getVisibleText(page, 'Couldn’t save')).toBeVisible();

  await captureScreen(page, 'claim-form-save-error');
});

captureRoutes([
  [
    'claim-form-balance-error',
    '/claims/new',
    { seed: { events: [event] }, query: { eventId: event.id, fail: 'json_group_object' } },
    'Tap to try again.',
  ],
  ['claim-form-new', '/claims/new', { seed: { events: [event] } }, 'Left today'],
  ['claim-form-loading', '/claims/1', { query: { stall: 'from "claims"' } }, 'Edit claim'],
  ['claim-form-error', '/claims/1', { query: { fail: 'from "claims"' } }, 'Retry'],
  ['claim-form-missing', '/claims/1', {}, 'Go back'],
]);
