import type { Page } from '@playwright/test';

const IDLE_CRITERIA = { periodMs: 500, timerMs: 10, maxTimerDelayMs: 40 };

/** Resolves when no long task has delayed a short timer for `periodMs`. */
export async function waitForIdle(page: Page) {
  await page.evaluate(async ({ periodMs, timerMs, maxTimerDelayMs }) => {
    let lastBusyTimeMs = performance.now();

    while (performance.now() - lastBusyTimeMs < periodMs) {
      const startTimeMs = performance.now();
      await new Promise((resolve) => setTimeout(resolve, timerMs));

      if (performance.now() - startTimeMs > maxTimerDelayMs) {
        lastBusyTimeMs = performance.now();
      }
    }
  }, IDLE_CRITERIA);
}
