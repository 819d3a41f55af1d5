import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { openApp, type OpenAppOptions, test } from './app';
import { getVisibleText } from './controls';
import { waitForIdle } from './idle';

const OUTPUT_DIRECTORY = 'output/screenshots';

/** The default viewport is last, so that a test continues at that size. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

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
export async function captureScreen(page: Page, name: string) {
  await waitForIdle(page);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveStableScreenshot(
        page,
        `${OUTPUT_DIRECTORY}/${name}.${viewport.width}.${colorScheme}.png`,
      );
    }

    expect.soft(await findAccessibilityFaults(page), `${name}, ${colorScheme}`).toEqual([]);
  }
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
