import { openApp, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { pressButton } from '../support/controls';

test('onboarding, welcome', async ({ page }) => {
  await openApp(page, '/', { seed: null });

  await captureScreen(page, 'onboarding-welcome');
});

test('onboarding, AI reading off', async ({ page }) => {
  await openApp(page, '/', { seed: null });
  await pressButton(page, 'Continue');

  await captureScreen(page, 'onboarding-ai-off');
});

test('onboarding, AI reading on', async ({ page }) => {
  await openApp(page, '/', { seed: null });
  await pressButton(page, 'Continue');
  await page.getByRole('switch').click();

  await captureScreen(page, 'onboarding-ai-on');
});
