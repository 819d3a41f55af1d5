import { buildSampleSeed } from '@dev/seed/sample-seed';
import type { Seed } from '@dev/seed/seed';
import { TODAY } from '@test/fixed-clock';

import { openApp, test } from '../support/app';
import { captureRoutes, captureScrolledScreen } from '../support/capture';

const seed: Seed = {
  ...buildSampleSeed(TODAY),
  flags: [['backupExportedAt', '2026-11-28T09:00:00.000Z']],
};

captureRoutes([
  ['settings-first-use', '/settings', {}, 'None added yet'],
  ['settings-reminder', '/settings', { seed }, 'Time for a backup'],
  ['events-reminder', '/', { seed }, 'Time for a backup'],
  ['settings-appearance', '/appearance', {}, 'System'],
  ['settings-about', '/about', {}, 'Your data'],
]);

test('settings, last rows', async ({ page }) => {
  await openApp(page, '/settings');

  await captureScrolledScreen(page, 'settings-last-rows', page.getByText('Daysack is independent'));
});

test('about, data sources', async ({ page }) => {
  await openApp(page, '/about');

  await captureScrolledScreen(
    page,
    'settings-about-sources',
    page.getByText('The typeface is Inter'),
  );
});
