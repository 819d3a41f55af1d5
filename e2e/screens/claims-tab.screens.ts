import type { Page } from '@playwright/test';

import { buildClaim, buildEvent } from '@dev/seed/factories';
import { buildSampleSeed } from '@dev/seed/sample-seed';
import { TODAY } from '@test/fixed-clock';

import { openApp, test } from '../support/app';
import {
  captureRoutes,
  captureScreen,
  captureScrolledScreen,
  captureToast,
} from '../support/capture';
import { getButton, getVisibleText, pressButton, selectTab } from '../support/controls';
import { startTouchDrag, swipeRow } from '../support/swipe';

async function openSample(page: Page) {
  await openApp(page, '/claims', { seed: buildSampleSeed(TODAY) });
  await getButton(page, /^Airport train/).waitFor();
}

test('list', async ({ page }) => {
  await openSample(page);

  await captureScreen(page, 'claims-list');
});

test('during a swipe', async ({ page }) => {
  await openSample(page);

  await startTouchDrag(getButton(page, /^Lunch and dinner/), { deltaX: -120 });

  await captureScreen(page, 'claims-swipe');
});

test('undo', async ({ page }) => {
  await openSample(page);

  await captureToast(page, 'claims-undo', () => swipeRow(getButton(page, /^Lunch Today/)));
});

test('event sections', async ({ page }) => {
  await openApp(page, '/events/exercise', { seed: buildSampleSeed(TODAY) });

  await captureScrolledScreen(page, 'claims-event-sections', getButton(page, 'Mark all submitted'));
});

test('due drafts', async ({ page }) => {
  const claims = [
    buildClaim({ date: '2026-10-07', description: 'Taxi', category: 'travel' }),
    buildClaim({ date: '2026-10-10' }),
    buildClaim({ date: '2026-10-16', description: 'Station parking', category: 'other' }),
    buildClaim(),
  ];
  await openApp(page, '/claims', { seed: { claims } });

  await pressButton(page, /^1 draft is overdue/);

  await captureScreen(page, 'claims-due');
});

test('longest names and largest amounts', async ({ page }) => {
  const event = buildEvent({
    name: 'Exercise Joint Viking, cold weather survival and ski phase 2',
  });
  const claims = (['paid', 'submitted', 'draft'] as const).map((status) =>
    buildClaim({
      eventId: event.id,
      date: '2026-09-28',
      category: 'accommodation',
      description: 'Hotel for the advance party, '.repeat(5).slice(0, 120),
      amountPence: 10_000_000,
      status,
    }),
  );
  await openApp(page, '/claims', { seed: { events: [event], claims } });
  await getVisibleText(page, 'September 2026').waitFor();

  await captureScreen(page, 'claims-longest');
});

for (const [searchText, name] of [
  ['hotel', 'claims-search'],
  ['ferry', 'claims-no-match'],
]) {
  test(`search for ${searchText}`, async ({ page }) => {
    await openSample(page);

    await pressButton(page, 'Search claims');
    await page.getByRole('searchbox').fill(searchText);
    await getButton(page, /^Airport train/).waitFor({ state: 'hidden' });

    await captureScreen(page, name);
  });
}

for (const filter of ['All', 'Draft', 'Submitted', 'Paid']) {
  test(`empty ${filter} filter`, async ({ page }) => {
    await openApp(page, '/claims');

    await selectTab(page, filter);

    await captureScreen(page, `claims-empty-${filter.toLowerCase()}`);
  });
}

captureRoutes([
  ['claims-loading', '/claims', { query: { stall: 'from "claims"' } }, 'To submit'],
  ['claims-error', '/claims', { query: { fail: 'from "claims"' } }, 'Retry'],
]);
