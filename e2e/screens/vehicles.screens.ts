import { MAXIMUM_SEED, MIXED_SEED } from './mileage-seeds';
import { openApp, test } from '../support/app';
import { captureRoutes, captureScreen, captureToast } from '../support/capture';
import { pickOption, pressButton } from '../support/controls';

const VEHICLES_SQL = 'from "vehicles" order by';

captureRoutes([
  ['vehicles-list', '/vehicles', { seed: MIXED_SEED }, 'Add vehicle'],
  ['vehicles-maximum', '/vehicles', { seed: MAXIMUM_SEED }, 'Add vehicle'],
  ['vehicles-empty', '/vehicles', {}, 'Add vehicle'],
  ['vehicles-loading', '/vehicles', { query: { stall: VEHICLES_SQL } }, 'Vehicles'],
  ['vehicles-error', '/vehicles', { query: { fail: VEHICLES_SQL } }, 'Retry'],
  ['vehicle-form-new', '/vehicles/new', {}, 'Save vehicle'],
  ['vehicle-form-maximum', '/vehicles/car', { seed: MAXIMUM_SEED }, 'Save vehicle'],
]);

test('form validation', async ({ page }) => {
  await openApp(page, '/vehicles/new');

  await captureToast(page, 'vehicle-form-validation', () => pressButton(page, 'Save vehicle'));
});

test('changed kind', async ({ page }) => {
  await openApp(page, '/vehicles/car', { seed: MIXED_SEED });

  await pickOption(page, 'Kind', 'Bicycle');

  await captureScreen(page, 'vehicle-form-changed-kind');
});

test('blocked deletion', async ({ page }) => {
  await openApp(page, '/vehicles/car', { seed: MIXED_SEED });

  await captureToast(page, 'vehicle-form-delete-blocked', () =>
    pressButton(page, 'Delete vehicle'),
  );
});

test('delete dialog', async ({ page }) => {
  await openApp(page, '/vehicles/unused', { seed: MIXED_SEED });

  await pressButton(page, 'Delete vehicle');

  await captureScreen(page, 'vehicle-form-delete');
});
