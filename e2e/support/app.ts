import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Seed } from '@dev/seed/seed';
import { NOW } from '@test/fixed-clock';

/** Fails a test whose page logs a warning or an error, or throws. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) {
        errorMessages.push(message.text());
      }
    });

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});

export type OpenAppOptions = {
  /** `null` starts a fresh install, which shows onboarding. */
  seed?: Seed | null;
  /** Preview options, such as `{ reader: 'gbp' }`. */
  query?: Record<string, string>;
  now?: string;
};

export async function openApp(
  page: Page,
  path: string,
  { seed = {}, query = {}, now = NOW }: OpenAppOptions = {},
) {
  const parameters = new URLSearchParams(query);
  if (seed !== null) {
    parameters.set('seed', '/seed.json');
    await page.route('/seed.json', (route) => route.fulfill({ json: seed }));
  }

  await page.clock.install({ time: new Date(now) });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${parameters}`);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}
