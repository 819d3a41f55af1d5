import { expect } from '@playwright/test';

import { buildEvent } from '@dev/seed/factories';

import { openApp, test } from './support/app';
import { getVisibleText } from './support/controls';

test('a year-long event mounts only the days near the screen', async ({ page }) => {
  const event = buildEvent({ startDate: '2027-01-01', endDate: '2027-12-31' });
  await openApp(page, `/events/${event.id}/days`, { seed: { events: [event] } });
  await page.getByRole('switch').first().hover();

  await page.mouse.wheel(0, 30_000);
  await page.getByRole('switch', { name: /31 Dec 2027/ }).waitFor();

  expect(await page.getByRole('switch').count()).toBeLessThan(60);
});

test('a long event’s days open at today', async ({ page }) => {
  const event = buildEvent({ startDate: '2026-07-01', endDate: '2027-06-30' });

  await openApp(page, `/events/${event.id}/days`, { seed: { events: [event] } });

  await expect(getVisibleText(page, 'Today')).toBeInViewport();
});
