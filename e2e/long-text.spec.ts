import { expect, type Locator } from '@playwright/test';

import { MAXIMUM_SEED } from './screens/mileage-seeds';
import { openApp, test } from './support/app';
import { getVisibleText } from './support/controls';

function measureOverflow(element: Locator) {
  return element.evaluate((node) => ({
    width: node.scrollWidth - node.clientWidth,
    height: node.scrollHeight - node.clientHeight,
  }));
}

test('shows the whole of a long value in a form row', async ({ page }) => {
  await openApp(page, '/journeys/longest', { seed: MAXIMUM_SEED });

  const overflow = await measureOverflow(page.getByRole('textbox', { name: 'Purpose' }));

  expect(overflow).toEqual({ width: 0, height: 0 });
});

test('shows the destination of a journey with a long origin', async ({ page }) => {
  await openApp(page, '/mileage', { seed: MAXIMUM_SEED });

  await expect(getVisibleText(page, /^→ Joint Headquarters/)).toBeInViewport();
});
