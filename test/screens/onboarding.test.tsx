import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { getReaderSettings } from '@/features/receipt-reading/queries';

import { createPopulatedServices, exportArchive } from '../backup/operations';
import { pressButton } from '../controls';
import { NOW } from '../fixed-clock';
import { stubPickedFile } from '../pickers';
import { openApp, renderApp } from '../render-app';
import { createTestServices } from '../services';

async function renderFreshInstall() {
  const services = await createTestServices();
  services.flagStore.deleteFlag('onboardedAt');
  await renderApp('/', services);

  return services;
}

function findEventsTab() {
  return screen.findByRole('tab', { name: 'Events', selected: true });
}

it.each([/not linked to or endorsed by the Ministry of Defence/, /Stays on your phone/])(
  'states %s on the first step',
  async (text) => {
    await renderFreshInstall();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('offers AI reading switched off', async () => {
  await renderFreshInstall();

  await pressButton('Continue');

  expect(screen.getByRole('switch', { name: 'AI receipt reading' })).not.toBeChecked();
});

it('shows the consent text with the AI reading switch', async () => {
  await renderFreshInstall();

  await pressButton('Continue');

  expect(screen.getByText(/sensitive location or activity/)).toBeOnTheScreen();
});

it('leads to the Events tab, with no history', async () => {
  await renderFreshInstall();

  await pressButton('Continue');
  await pressButton('Get started');

  expect(await findEventsTab()).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

it('records the time of completion', async () => {
  const { flagStore } = await renderFreshInstall();

  await pressButton('Continue');
  await pressButton('Get started');

  await findEventsTab();
  expect(flagStore.getFlag('onboardedAt')).toBe(NOW);
});

it('records consent when AI reading is switched on', async () => {
  const { database } = await renderFreshInstall();
  await pressButton('Continue');

  fireEvent.press(screen.getByRole('switch'));
  await pressButton('Get started');

  await findEventsTab();
  expect(await getReaderSettings(database)).toMatchObject({ aiEnabled: true, aiConsentAt: NOW });
});

it('stays unfinished when the choice cannot be saved', async () => {
  const services = await renderFreshInstall();
  services.database.failStatements('insert into "reader_settings"');

  await pressButton('Continue');
  await pressButton('Get started');

  expect(await screen.findByText('Couldn’t save your choice. Try again.')).toBeOnTheScreen();
  expect(services.flagStore.getFlag('onboardedAt')).toBeNull();
});

it('returns to the first step with the platform’s back control', async () => {
  await renderFreshInstall();
  await pressButton('Continue');

  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    await pressButton('Back');
  }

  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
});

it('leads to the Events tab, with no history, after a restore', async () => {
  const archive = await exportArchive(await createPopulatedServices());
  await stubPickedFile(await renderFreshInstall(), archive);

  await pressButton('Restore a backup');
  await pressButton('Choose backup file');
  await pressButton('Restore this backup');
  await pressButton('Done');

  expect(await findEventsTab()).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

it('redirects a link to onboarding once it is complete', async () => {
  await openApp('/onboarding');

  expect(await findEventsTab()).toBeOnTheScreen();
});
