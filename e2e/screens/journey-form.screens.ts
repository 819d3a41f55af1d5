import { MAXIMUM_SEED, MIXED_SEED, TYPICAL_SEED } from './mileage-seeds';
import { openApp, test } from '../support/app';
import { captureRoutes, captureScreen } from '../support/capture';
import { fillField, getButton, openPicker, pressButton } from '../support/controls';

const NEW_JOURNEY_PATH = '/journeys/new';
const VEHICLES_SQL = 'from "vehicles" order by';

captureRoutes([
  ['journey-form-first-use', NEW_JOURNEY_PATH, {}, 'Route'],
  ['journey-form-suggestions', NEW_JOURNEY_PATH, { seed: TYPICAL_SEED }, 'Route'],
  ['journey-form-long-suggestions', NEW_JOURNEY_PATH, { seed: MAXIMUM_SEED }, 'Route'],
  ['journey-form-edit', '/journeys/paid', { seed: MIXED_SEED }, 'Route'],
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

  await captureScreen(page, 'journey-form-known-route');
});

test('maximum', async ({ page }) => {
  await openApp(page, '/journeys/longest', { seed: MAXIMUM_SEED });

  await getButton(page, /^Status:/).scrollIntoViewIfNeeded();

  await captureScreen(page, 'journey-form-maximum');
});

test('validation', async ({ page }) => {
  await openApp(page, '/journeys/new');

  await fillField(page, 'Start postcode', 'SP9');
  await pressButton(page, 'Save journey');

  await captureScreen(page, 'journey-form-validation');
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

    await openPicker(page, label);

    await captureScreen(page, `journey-form-${label.toLowerCase()}-picker`);
  });
}
