import { MAXIMUM_SEED, MIXED_SEED, TYPICAL_SEED } from './mileage-seeds';
import { openApp, test } from '../support/app';
import {
  captureRoutes,
  captureScrolledScreen,
  captureSheet,
  captureToast,
} from '../support/capture';
import { fillField, getButton, getVisibleText, openPicker, pressButton } from '../support/controls';
import { swipeRow } from '../support/swipe';

const JOURNEYS_SQL = 'from "journeys" inner join';

const BREAKDOWN_PATH = '/mileage/breakdown';

captureRoutes([
  ['mileage-typical', '/mileage', { seed: TYPICAL_SEED }, 'January 2027'],
  ['mileage-empty', '/mileage', {}, 'No journeys logged'],
  ['mileage-mixed', '/mileage', { seed: MIXED_SEED }, 'January 2027'],
  ['mileage-maximum', '/mileage', { seed: MAXIMUM_SEED }, 'January 2027'],
  ['mileage-later-year', '/mileage', { now: '2027-06-01T12:00:00Z' }, /^Using HMRC’s/],
  ['mileage-loading', '/mileage', { query: { stall: JOURNEYS_SQL } }, '2026-27'],
  ['mileage-error', '/mileage', { query: { fail: JOURNEYS_SQL } }, 'Retry'],
  ['mileage-breakdown-typical', BREAKDOWN_PATH, { seed: TYPICAL_SEED }, 'Approved amount'],
  ['mileage-breakdown-empty', BREAKDOWN_PATH, {}, 'Claiming from HMRC'],
  ['mileage-breakdown-mixed', BREAKDOWN_PATH, { seed: MIXED_SEED }, 'Approved amount'],
  ['mileage-breakdown-maximum', BREAKDOWN_PATH, { seed: MAXIMUM_SEED }, 'Approved amount'],
  ['mileage-breakdown-loading', BREAKDOWN_PATH, { query: { stall: JOURNEYS_SQL } }, /breakdown/],
  ['mileage-breakdown-error', BREAKDOWN_PATH, { query: { fail: JOURNEYS_SQL } }, 'Retry'],
  ['mileage-other-payments', '/mileage/other-payments', { seed: MIXED_SEED }, 'Save payments'],
]);

test('event journeys', async ({ page }) => {
  await openApp(page, '/events/event', { seed: MAXIMUM_SEED });

  await captureScrolledScreen(page, 'mileage-event-journeys', getButton(page, /^Defence School/));
});

test('tab: journey rows', async ({ page }) => {
  await openApp(page, '/mileage', { seed: TYPICAL_SEED });

  await captureScrolledScreen(page, 'mileage-journeys', getButton(page, /^Colchester/));
});

test('tab: tax year sheet', async ({ page }) => {
  await openApp(page, '/mileage', { seed: TYPICAL_SEED });

  await captureSheet(page, 'mileage-tax-year-sheet', () => openPicker(page, 'Tax year'));
});

test('tab: undo after a swipe', async ({ page }) => {
  await openApp(page, '/mileage', { seed: TYPICAL_SEED });

  await captureToast(page, 'mileage-undo', () =>
    swipeRow(getButton(page, /^Tidworth to Brize Norton/)),
  );
});

test('breakdown: guidance', async ({ page }) => {
  await openApp(page, '/mileage/breakdown', { seed: MIXED_SEED });

  await captureScrolledScreen(
    page,
    'mileage-breakdown-guidance',
    getVisibleText(page, /guidance only/),
  );
});

test('other payments: validation', async ({ page }) => {
  await openApp(page, '/mileage/other-payments');

  await fillField(page, 'Total for 2026-27', '1,234');

  await captureToast(page, 'mileage-other-payments-validation', () =>
    pressButton(page, 'Save payments'),
  );
});
