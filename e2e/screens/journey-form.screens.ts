import { MAXIMUM_SEED, MIXED_SEED, TYPICAL_SEED } from './mileage-seeds';
import { openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { fillField, getButton, openPicker, pressButton } from '../support/controls';

const STATES = {
  'first-use': { path: '/journeys/new' },
  suggestions: { path: '/journeys/new', seed: TYPICAL_SEED },
  'long-suggestions': { path: '/journeys/new', seed: MAXIMUM_SEED },
  edit: { path: '/journeys/paid', seed: MIXED_SEED },
  missing: { path: '/journeys/deleted' },
  loading: { path: '/journeys/new', query: { stall: 'from "vehicles" order by' } },
  error: { path: '/journeys/new', query: { fail: 'from "vehicles" order by' } },
};

for (const [stateName, { path, ...options }] of Object.entries(STATES)) {
  test(stateName, async ({ page }) => {
    await openApp(page, path, options);

    await captureScreen(page, `journey-form-${stateName}`);
  });
}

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
