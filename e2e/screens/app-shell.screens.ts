import { openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('start-up error', async ({ page }) => {
  await openApp(page, '/', { query: { fail: 'user_version' } });

  await captureScreen(page, 'startup-error');
});

test('unknown link', async ({ page }) => {
  await openApp(page, '/no-such-screen');

  await captureScreen(page, 'not-found');
});
