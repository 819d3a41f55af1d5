import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { openApp, type OpenAppOptions, test } from './app';
import { getButton, getVisibleText } from './controls';
import { waitForIdle } from './idle';

const OUTPUT_DIRECTORY = 'output/screenshots';

/** The default viewport is last, so that a test continues at that size. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** The shortest duration of a toast. */
const MIN_TOAST_DURATION_MS = 2500;

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

async function findAccessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();

  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Retakes the screenshot until two in a row match, which means that animations have finished. */
async function saveStableScreenshot(page: Page, path: string) {
  let previousImage = await page.screenshot();

  await expect(async () => {
    const image = await page.screenshot({ path, animations: 'disabled' });
    const isStable = image.equals(previousImage);
    previousImage = image;

    expect(isStable).toBe(true);
  }).toPass({ intervals: [100], timeout: 15_000 });
}

/** Saves the current screen in both themes at both sizes, and checks its names and contrast. */
export async function captureScreen(page: Page, name: string, onResize?: () => Promise<unknown>) {
  await waitForIdle(page);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await onResize?.();
      await saveStableScreenshot(
        page,
        `${OUTPUT_DIRECTORY}/${name}.${viewport.width}.${colorScheme}.png`,
      );
    }

    expect.soft(await findAccessibilityFaults(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}

/** For a state whose `element` is outside at least one viewport until it is scrolled to. */
export async function captureScrolledScreen(page: Page, name: string, element: Locator) {
  await captureScreen(page, name, async () => {
    await waitForIdle(page);
    await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  });
}

/** A sheet that is open during a resize can stop at the wrong height, so each size reopens it. */
export async function captureSheet(page: Page, name: string, openSheet: () => Promise<unknown>) {
  const closeButton = getButton(page, 'Close sheet');
  await openSheet();

  await captureScreen(page, name, async () => {
    await closeButton.click();
    await closeButton.waitFor({ state: 'detached' });
    await openSheet();
    await waitForIdle(page);
  });
}

/** Captures the toast that `action` shows. Its timer is dropped, so it is in every screenshot. */
export async function captureToast(page: Page, name: string, action: () => Promise<unknown>) {
  await page.evaluate((minDelayMs) => {
    const startTimer = window.setTimeout;

    window.setTimeout = (callback, delayMs, ...parameters) =>
      delayMs >= minDelayMs ? 0 : startTimer(callback, delayMs, ...parameters);
  }, MIN_TOAST_DURATION_MS);
  await action();

  await captureScreen(page, name, () => page.getByRole('status').waitFor());
}

type RouteState = [
  name: string,
  path: string,
  options: OpenAppOptions,
  loadedText: string | RegExp,
];

/** Declares one capture for each state that needs no interaction. */
export function captureRoutes(states: RouteState[]) {
  for (const [name, path, options, loadedText] of states) {
    test(name, async ({ page }) => {
      await openApp(page, path, options);
      await getVisibleText(page, loadedText).first().waitFor();

      await captureScreen(page, name);
    });
  }
}
