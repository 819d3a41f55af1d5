import { MAXIMUM_SEED, MIXED_SEED, TYPICAL_SEED } from './mileage-seeds';
import { openApp, test } from '../support/app';
import { captureRoutes, captureScreen } from '../support/capture';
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
]);

test('event journeys', async ({ page }) => {
  await openApp(page, '/events/event', { seed: MAXIMUM_SEED });

  await getButton(page, /^Defence School/).scrollIntoViewIfNeeded();

  await captureScreen(page, 'mileage-event-journeys');
});

test('tab: tax year sheet', async ({ page }) => {
  await openApp(page, '/mileage', { seed: TYPICAL_SEED });

  await openPicker(page, 'Tax year');

  await captureScreen(page, 'mileage-tax-year-sheet');
});

test('tab: undo after a swipe', async ({ page }) => {
  await openApp(page, '/mileage', { seed: TYPICAL_SEED });

  await swipeRow(getButton(page, /^Tidworth to Brize Norton/));
  await getButton(page, 'Undo').waitFor();

  await captureScreen(page, 'mileage-undo');
});

test('breakdown: guidance', async ({ page }) => {
  await openApp(page, '/mileage/breakdown', { seed: MIXED_SEED });

  await getVisibleText(page, /guidance only/).scrollIntoViewIfNeeded();

  await captureScreen(page, 'mileage-breakdown-guidance');
});

test('other payments: validation', async ({ page }) => {
  await openApp(page, '/mileage/other-payments');

  await fillField(page, 'Total for 2026-27', '1,234');
  await pressButton(page, 'Save payments');

  await captureScreen(page, 'mileage-other-payments-validation');
});
