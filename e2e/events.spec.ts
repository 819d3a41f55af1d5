import { expect, type Page } from '@playwright/test';

import { buildEvent } from '@dev/seed/factories';

import { openApp, test } from './support/app';
import { fillField, getVisibleText, openPicker, pickDate, pressButton } from './support/controls';
import { completeOnboarding } from './support/onboarding';

const DANGER_COLOR = 'rgb(180, 35, 24)';

async function addClaim(page: Page, amount: string) {
  await pressButton(page, 'Add claim');
  await fillField(page, 'Amount', amount);
  await pressButton(page, 'Save claim');
}

test('acceptance check 2: a new event takes the table rate and counts its days', async ({
  page,
}) => {
  await openApp(page, '/');

  await pressButton(page, 'Create event');
  await fillField(page, 'Name', 'Ex Sample');
  const countryPicker = await openPicker(page, 'Country');
  await countryPicker.getByRole('searchbox').fill('Germany');
  await pressButton(page, /^Germany/);
  await countryPicker.waitFor({ state: 'detached' });
  await pickDate(page, 'Start date', '2027-03-01');
  await pickDate(page, 'End date', '2027-03-05');
  await pressButton(page, 'Save event');

  await expect(page.getByLabel('Daily rate: £54.00')).toBeVisible();
  await expect(page.getByLabel('Days: 5')).toBeVisible();
});

test('acceptance check 3: a subsistence claim reduces what remains', async ({ page }) => {
  const event = buildEvent({
    startDate: '2027-03-01',
    endDate: '2027-03-05',
    dailyRatePence: 1000,
  });
  await openApp(page, `/events/${event.id}`, { seed: { events: [event] } });

  await addClaim(page, '12');

  await expect(page.getByLabel('Allowance remaining: £38.00')).toBeVisible();
});

test('acceptance check 4: claims past the limit save, with a red total and a warning', async ({
  page,
}) => {
  const event = buildEvent({ claimLimitPence: 10000 });
  await openApp(page, `/events/${event.id}`, { seed: { events: [event] } });

  await addClaim(page, '70');
  await addClaim(page, '50');

  await expect(getVisibleText(page, '£120.00 of £100.00').getByText('£120.00')).toHaveCSS(
    'color',
    DANGER_COLOR,
  );
  await expect(page.getByRole('alert')).toContainText('£20.00 over the claim limit');
});

test('a claim takes two taps and the digits from an event in progress', async ({ page }) => {
  await openApp(page, '/', { seed: { events: [buildEvent({ dailyRatePence: 5400 })] } });

  await pressButton(page, 'Add claim to Ex Pine Marten');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
  await page.keyboard.type('22.40');
  await pressButton(page, 'Save claim');

  await expect(getVisibleText(page, '£31.60')).toBeVisible();
});

test('a new user’s event and claims persist across a reload', async ({ page }) => {
  await completeOnboarding(page);
  await pressButton(page, 'Look up a daily rate');
  await page.getByRole('searchbox').fill('germny');
  await pressButton(page, /^Germany/);
  await pressButton(page, 'Create event here');
  await fillField(page, 'Name', 'Ex Sample');
  await fillField(page, 'Claim limit', '40');
  await pressButton(page, 'Save event');
  await addClaim(page, '45');
  await page.getByLabel('Allowance remaining: £9.00').waitFor();

  await page.reload();

  await expect(page.getByRole('alert')).toContainText('£5.00 over the claim limit');
});
