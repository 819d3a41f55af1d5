import { expect } from '@playwright/test';

import { addCalendarDays } from '@/lib/calendar-date';
import { buildClaim, buildEvent } from '@dev/seed/factories';
import { TODAY } from '@test/fixed-clock';

import { openApp, test } from './support/app';
import { getButton, getVisibleText, pressButton, selectTab } from './support/controls';
import { startTouchDrag, swipeRow } from './support/swipe';

/** One claim a day, newest first. Every tenth is a draft. */
function buildClaimHistory(claimCount: number) {
  return Array.from({ length: claimCount }, (_, index) =>
    buildClaim({
      date: addCalendarDays(TODAY, -index),
      description: `Claim ${index}`,
      status: index % 10 === 0 ? 'draft' : 'paid',
    }),
  );
}

test('acceptance check 8: two swipes make a draft paid, with both stamps', async ({ page }) => {
  const claims = [buildClaim({ date: '2027-01-05' }), buildClaim({ description: 'Dinner' })];
  await openApp(page, '/claims', { seed: { claims } });

  await swipeRow(getButton(page, /^Lunch.*Draft$/));
  await swipeRow(getButton(page, /^Lunch.*Submitted$/));
  await selectTab(page, 'Paid');
  await expect(getButton(page, /^Dinner/)).toBeHidden();
  await pressButton(page, /^Lunch.*Paid$/);
  // The form shows a missing stamp as "today", so the stamps are read on the next day.
  await page.clock.fastForward('24:00:00');

  await expect(getVisibleText(page, 'Submitted 8 Jan · Paid 8 Jan')).toBeVisible();
});

test('restores a swiped claim with Undo after it has left the filter', async ({ page }) => {
  await openApp(page, '/claims', { seed: { claims: [buildClaim()] } });
  await selectTab(page, 'Draft');
  await swipeRow(getButton(page, /^Lunch/));
  await getVisibleText(page, 'Nothing to submit').waitFor();

  await pressButton(page, 'Undo');

  await expect(getButton(page, /^Lunch.*Draft$/)).toBeVisible();
});

test('swipes each draft on event detail as the rows move between sections', async ({ page }) => {
  const claims = ['Lunch', 'Dinner'].map((description) =>
    buildClaim({ eventId: 'event', description }),
  );
  await openApp(page, '/events/event', { seed: { events: [buildEvent({ id: 'event' })], claims } });

  await swipeRow(getButton(page, /^Dinner/));
  await getVisibleText(page, 'Submitted · £12.00').waitFor();
  await swipeRow(getButton(page, /^Lunch/));

  await expect(getVisibleText(page, 'Submitted · £24.00')).toBeVisible();
});

test('keeps the status after a short drag', async ({ page }) => {
  await openApp(page, '/claims', { seed: { claims: [buildClaim()] } });
  const releaseTouch = await startTouchDrag(getButton(page, /^Lunch/), { deltaX: -50 });
  await getVisibleText(page, 'Mark submitted').waitFor();

  await releaseTouch();
  await getVisibleText(page, 'Mark submitted').waitFor({ state: 'detached' });

  await expect(getButton(page, /^Lunch.*Draft$/)).toBeVisible();
});

test('does not open the form after a mouse drag', async ({ page }) => {
  await openApp(page, '/claims', { seed: { claims: [buildClaim()] } });
  const row = getButton(page, /^Lunch/);

  await row.dragTo(row, {
    sourcePosition: { x: 300, y: 30 },
    targetPosition: { x: 140, y: 30 },
    steps: 10,
  });

  await getButton(page, /^Lunch.*Submitted$/).waitFor();
  await expect(page).toHaveURL((url) => url.pathname === '/claims');
});

test('scrolls the list on a vertical drag that starts on a row', async ({ page }) => {
  await openApp(page, '/claims', { seed: { claims: buildClaimHistory(40) } });

  await startTouchDrag(getButton(page, /^Claim 5 /), { deltaX: -20, deltaY: -400 });

  await expect(getButton(page, /^Claim 0 /)).not.toBeInViewport();
});

test('mounts fewer than 40 rows while scrolling a filter of 20,000 claims', async ({ page }) => {
  await openApp(page, '/claims', { seed: { claims: buildClaimHistory(20_000) } });

  await selectTab(page, 'Draft');
  await getButton(page, /^Claim 20 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, /^Claim 400 /)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

  expect(await getButton(page, /^Claim \d/).count()).toBeLessThan(40);
});
