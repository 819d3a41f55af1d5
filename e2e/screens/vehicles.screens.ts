import { MAXIMUM_SEED, MIXED_SEED } from './mileage-seeds';
import { openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { pickOption, pressButton } from '../support/controls';

const STATES = {
  list: { seed: MIXED_SEED },
  maximum: { seed: MAXIMUM_SEED },
  empty: {},
  loading: { query: { stall: 'from "vehicles" order by' } },
  error: { query: { fail: 'from "vehicles" order by' } },
};

for (const [stateName, options] of Object.entries(STATES)) {
  test(stateName, async ({ page }) => {
    await openApp(page, '/vehicles', options);

    await captureScreen(page, `vehicles-${stateName}`);
  });
}

test('form validation', async ({ page }) => {
  await openApp(page, '/vehicles/new');

  await pressButton(page, 'Save vehicle');

  await captureScreen(page, 'vehicle-form-validation');
});

test('changed kind', async ({ page }) => {
  await openApp(page, '/vehicles/car', { seed: MIXED_SEED });

  await pickOption(page, 'Kind', 'Bicycle');

  await captureScreen(page, 'vehicle-form-changed-kind');
});

test('blocked deletion', async ({ page }) => {
  await openApp(page, '/vehicles/car', { seed: MIXED_SEED });

  await pressButton(page, 'Delete vehicle');

  await captureScreen(page, 'vehicle-form-delete-blocked');
});

test('delete dialog', async ({ page }) => {
  await openApp(page, '/vehicles/unused', { seed: MIXED_SEED });

  await pressButton(page, 'Delete vehicle');

  await captureScreen(page, 'vehicle-form-delete');
});
