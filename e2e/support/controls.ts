import type { Page } from '@playwright/test';
import { differenceInCalendarMonths, format, parse, parseISO } from 'date-fns';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the top one stay in the DOM, so text is matched only where it is visible. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Presses a button that opens one of the preview's pickers, each of which is a file chooser. */
export async function openFileChooser(page: Page, buttonName: string | RegExp) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);

  return fileChooserPromise;
}

export async function openPicker(page: Page, label: string) {
  await pressButton(page, new RegExp(`^${label}:`));

  return page.getByRole('dialog', { name: label });
}

export async function pickOption(page: Page, label: string, optionName: string) {
  const sheet = await openPicker(page, label);

  await sheet.getByRole('radio', { name: optionName }).click();
  await sheet.waitFor({ state: 'detached' });
}

export async function pickDate(page: Page, label: string, date: string) {
  const sheet = await openPicker(page, label);
  const monthText = await sheet.getByText(/^\w{3} \d{4}$/).innerText();
  const monthOffset = differenceInCalendarMonths(parseISO(date), parse(monthText, 'MMM yyyy', 0));

  for (let step = 0; step < Math.abs(monthOffset); step += 1) {
    await pressButton(page, monthOffset > 0 ? 'Next month' : 'Previous month');
  }

  await pressButton(page, format(parseISO(date), 'd MMMM yyyy'));
  await sheet.waitFor({ state: 'detached' });
}
