import type { Locator } from '@playwright/test';

const MOVE_COUNT = 10;
const SWIPE_DISTANCE_PX = 160;

/** Drags one finger from near the element's right edge. Returns the function that releases it. */
export async function startTouchDrag(element: Locator, { deltaX = 0, deltaY = 0 }) {
  const page = element.page();
  const session = await page.context().newCDPSession(page);

  await element.scrollIntoViewIfNeeded();
  const box = await element.evaluate((node) => node.getBoundingClientRect().toJSON());
  const start = { x: box.right - 30, y: box.top + box.height / 2 };

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    const progress = moveIndex / MOVE_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: start.x + deltaX * progress, y: start.y + deltaY * progress }],
    });
  }

  return async function releaseTouch() {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  };
}

/** Swipes a row to the left with real touch events. */
export async function swipeRow(row: Locator) {
  const releaseTouch = await startTouchDrag(row, { deltaX: -SWIPE_DISTANCE_PX });
  await releaseTouch();
}
