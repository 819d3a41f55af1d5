import { fireEvent, screen } from 'expo-router/testing-library';

import { buildVehicle } from '@dev/seed/factories';

import { pressButton } from '../controls';
import { openApp } from '../render-app';

it('says that no backup has been exported', async () => {
  await openApp('/settings');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('shows the date of the last export', async () => {
  await openApp('/settings', { flags: [['backupExportedAt', '2026-11-28T12:00:00.000Z']] });

  expect(screen.getByText('Last export 28 Nov 2026')).toBeOnTheScreen();
});

it('shows the rate table’s version', async () => {
  await openApp('/settings');

  expect(await screen.findByText('Table 2027-01 · 152 countries')).toBeOnTheScreen();
});

it('counts the vehicles', async () => {
  const vehicles = [buildVehicle(), buildVehicle()];

  await openApp('/settings', { vehicles });

  expect(await screen.findByText('2 vehicles')).toBeOnTheScreen();
});

it.each([
  ['Back up', '/backup'],
  ['AI provider and key', '/ai-reading'],
  ['Daily rates', '/rates'],
  ['Rate table', '/rates/table'],
  ['Vehicles', '/vehicles'],
  ['Backup and restore', '/backup'],
  ['Appearance', '/appearance'],
  ['About Daysack', '/about'],
])('leads from %s to %s', async (label, pathname) => {
  await openApp('/settings');

  await pressButton(new RegExp(`^${label}`));

  await screen.findByRole('button', { name: /^(Back|Close)$/ });
  expect(screen).toHavePathname(pathname);
});

it('stores the selected appearance', async () => {
  const services = await openApp('/appearance');

  fireEvent.press(screen.getByRole('radio', { name: /^Dark/ }));

  expect(screen.getByRole('radio', { name: /^Dark/ })).toBeChecked();
  expect(services.flagStore.getFlag('appearance')).toBe('dark');
});

it.each([
  /not linked to or endorsed by the Ministry of Defence/,
  /What is stored/,
  /What is sent/,
  /Ministry of Defence, © Crown copyright/,
  /not MOD limits. HM Revenue & Customs, © Crown copyright/,
])('states %s on the About screen', async (text) => {
  await openApp('/about');

  expect(screen.getByText(text)).toBeOnTheScreen();
});
