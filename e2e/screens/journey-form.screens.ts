import { MAXIMUM_SEED, MIXED_SEED, TYPICAL_SEED } from './mileage-seeds';
import { openApp, test } from '../support/app';
import {
  captureRoutes,
  captureScreen,
  captureScrolledScreen,
  captureSheet,
  captureToast,
} from '../support/capture';
import { fillField, getButton, getVisibleText, openPicker, pressButton } from '../support/controls';

const NEW_JOURNEY_PATH = '/journeys/new';
const VEHICLES_SQL = 'from "vehicles" order by';

captureRoutes([
  ['journey-form-first-use', NEW_JOURNEY_PATH, {}, 'Route'],
  ['journey-form-suggestions', NEW_JOURNEY_PATH, { seed: TYPICAL_SEED }, 'Route'],
  ['journey-form-long-suggestions', NEW_JOURNEY_PATH, { seed: MAXIMUM_SEED }, 'Route'],
  ['journey-form-edit', '/journeys/paid', { seed: MIXED_SEED }, 'Route'],
  ['journey-form-long-text', '/journeys/longest', { seed: MAXIMUM_SEED }, 'Route'],
  ['journey-form-return', '/journeys/new?returnOf=paid', { seed: MIXED_SEED }, 'Route'],
  ['journey-form-missing', '/journeys/deleted', {}, 'Go back'],
  ['journey-form-loading', NEW_JOURNEY_PATH, { query: { stall: VEHICLES_SQL } }, 'New journey'],
  ['journey-form-error', NEW_JOURNEY_PATH, { query: { fail: VEHICLES_SQL } }, 'Retry'],
]);

test('known route with a return', async ({ page }) => {
  await openApp(page, '/journeys/new', { seed: TYPICAL_SEED });

  await fillField(page, 'Purpose', 'Instructor duty');
  await page.getByRole('switch', { name: 'Add return journey' }).click();
  await pressButton(page, /^From Tidworth/);
  await pressButton(page, /^To Catterick/);

  await captureScrolledScreen(
    page,
    'journey-form-known-route',
    getVisibleText(page, 'As last time'),
  );
});

test('maximum', async ({ page }) => {
  await openApp(page, '/journeys/longest', { seed: MAXIMUM_SEED });

  await captureScrolledScreen(page, 'journey-form-maximum', getButton(page, /^Status:/));
});

test('validation', async ({ page }) => {
  await openApp(page, '/journeys/new');

  await fillField(page, 'Start postcode', 'SP9');

  await captureToast(page, 'journey-form-validation', () => pressButton(page, 'Save journey'));
});

test('failed save', async ({ page }) => {
  await openApp(page, '/journeys/paid', { seed: MIXED_SEED, query: { fail: 'update "journeys"' } });

  await pressButton(page, 'Save journey');

  await captureScreen(page, 'journey-form-save-error');
});

test('delete dialog', async ({ page }) => {
  await openApp(page, '/journeys/longest', { seed: MAXIMUM_SEED });

  await pressButton(page, 'Delete journey');

  await captureScreen(page, 'journey-form-delete');
});

for (const label of ['Vehicle', 'Status']) {
  test(`${label} picker`, async ({ page }) => {
    await openApp(page, '/journeys/paid', { seed: MIXED_SEED });

    await captureSheet(page, `journey-form-${label.toLowerCase()}-picker`, () =>
      openPicker(page, label),
    );
  });
}
