import { expect, type Page } from '@playwright/test';

import { buildMileageSeed } from '@test/mileage';

import { openApp, test } from './support/app';
import {
  fillField,
  getButton,
  getVisibleText,
  pickDate,
  pickOption,
  pressButton,
} from './support/controls';
import { swipeRow } from './support/swipe';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

function getJourneyRows(page: Page) {
  return getButton(page, /^Tidworth to /);
}

async function saveJourney(page: Page) {
  await pressButton(page, 'Save journey');
  await getButton(page, 'Add journey').waitFor();
}

async function addJourney(page: Page, { date = '2027-01-08', miles = '44', mmaRate = '25' }) {
  await pressButton(page, 'Add journey');
  await fillField(page, 'Purpose', 'Duty');
  await pickDate(page, 'Date', date);
  await fillField(page, 'From', 'Tidworth');
  await fillField(page, 'To', 'Catterick');
  await fillField(page, 'Miles', miles);
  await fillField(page, 'MMA per mile', mmaRate);
  await saveJourney(page);
}

test('acceptance check 9: 12,000 miles in 2024-25 are approved at £5,000.00', async ({ page }) => {
  const seed = buildMileageSeed([
    { date: '2024-06-01', distanceTenthsOfMile: 70_000, mmaPencePer100Miles: 0 },
  ]);
  await openApp(page, '/mileage', { seed, now: '2025-04-20T12:00:00Z' });

  await addJourney(page, { date: '2025-03-01', miles: '5000', mmaRate: '0' });

  await expect(getButton(page, 'Tax year: 2024-25')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Approved: £5,000.00' })).toBeVisible();
});

test('acceptance check 10: 5 and 6 April 2025 are in different tax years', async ({ page }) => {
  const seed = buildMileageSeed([{ date: '2025-04-05' }, { date: '2025-04-06' }]);
  await openApp(page, '/mileage', { seed });

  await pickOption(page, 'Tax year', '2024-25');
  await expect(getJourneyRows(page)).toHaveText([/5 Apr 2025/]);

  await pickOption(page, 'Tax year', '2025-26');
  await expect(getJourneyRows(page)).toHaveText([/6 Apr 2025/]);
});

test.describe('after a change of time zone', () => {
  // Chromium allows one time zone override, so the test sets it instead of the configuration.
  test.use({ timezoneId: '' });

  test('a journey dated 6 April in London keeps its date and tax year in Edmonton', async ({
    page,
  }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
    await openApp(page, '/mileage', { seed: buildMileageSeed(), now: '2026-04-20T12:00:00Z' });
    await addJourney(page, { date: '2026-04-06' });

    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Edmonton' });
    await page.reload();

    expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(360);
    await expect(getButton(page, 'Tax year: 2026-27')).toBeVisible();
    await getJourneyRows(page).click();
    await expect(getButton(page, 'Date: Mon 6 Apr 2026')).toBeVisible();
  });
});

test('a form opened at 00:30 on 6 April in London defaults to 6 April', async ({ page }) => {
  const seed = buildMileageSeed([{ date: '2026-04-01' }]);
  await openApp(page, '/mileage', { seed, now: '2026-04-06T00:30:00+01:00' });

  await pressButton(page, 'Add journey');
  await fillField(page, 'Purpose', 'Duty');
  await pressButton(page, /^From Tidworth/);
  await pressButton(page, /^To Brize Norton/);
  await saveJourney(page);
  // The row reads "Today" or "Yesterday" until two days have passed.
  await page.clock.fastForward(TWO_DAYS_MS);

  await expect(getButton(page, 'Tax year: 2026-27')).toBeVisible();
  await expect(getJourneyRows(page)).toHaveText([/6 Apr/]);
});

test('12,5 miles at 18.75p are unchanged by reopening and saving', async ({ page }) => {
  await openApp(page, '/mileage', { seed: buildMileageSeed() });
  await addJourney(page, { miles: '12,5', mmaRate: '18.75' });

  await getJourneyRows(page).click();
  await saveJourney(page);
  await getJourneyRows(page).click();

  await expect(page.getByRole('textbox', { name: 'Miles' })).toHaveValue('12.5');
  await expect(page.getByRole('textbox', { name: 'MMA per mile' })).toHaveValue('18.75p');
});

test('a swipe marks a journey submitted', async ({ page }) => {
  await openApp(page, '/mileage', { seed: buildMileageSeed([{ status: 'draft' }]) });

  await swipeRow(getJourneyRows(page));

  await expect(getJourneyRows(page)).toContainText('Submitted');
});

test('scrolling loads journeys beyond the first page', async ({ page }) => {
  const seed = buildMileageSeed([...Array(35).fill({}), { date: '2026-05-01' }]);
  await openApp(page, '/mileage', { seed });
  await getJourneyRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);

    await expect(getVisibleText(page, 'May 2026')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
