import { MAXIMUM_SEED, MIXED_SEED, TYPICAL_SEED } from './mileage-seeds';
import { openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { fillField, getButton, getVisibleText, openPicker, pressButton } from '../support/controls';
import { swipeRow } from '../support/swipe';

const JOURNEYS_SQL = 'from "journeys" inner join';

const STATES = {
  typical: { seed: TYPICAL_SEED },
  empty: {},
  mixed: { seed: MIXED_SEED },
  maximum: { seed: MAXIMUM_SEED },
  'later-year': { now: '2027-06-01T12:00:00Z' },
  loading: { query: { stall: JOURNEYS_SQL } },
  error: { query: { fail: JOURNEYS_SQL } },
};

for (const [stateName, options] of Object.entries(STATES)) {
  test(`tab: ${stateName}`, async ({ page }) => {
    await openApp(page, '/mileage', options);

    await captureScreen(page, `mileage-${stateName}`);
  });

  test(`breakdown: ${stateName}`, async ({ page }) => {
    await openApp(page, '/mileage/breakdown', options);

    await captureScreen(page, `mileage-breakdown-${stateName}`);
  });
}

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
