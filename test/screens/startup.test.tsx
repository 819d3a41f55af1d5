import { screen } from 'expo-router/testing-library';

import { pressButton } from '../controls';
import { openApp, renderApp } from '../render-app';
import { createTestServices } from '../services';

it('opens the Events tab', async () => {
  await openApp('/');

  expect(screen.getByRole('tab', { name: 'Events', selected: true })).toBeOnTheScreen();
});

it('shows an error screen when the database cannot be read', async () => {
  const services = await createTestServices();
  services.database.failStatements('user_version');

  await renderApp('/', services);

  expect(screen.getByText('Couldn’t open your records')).toBeOnTheScreen();
});

it('starts after Retry once the database is readable', async () => {
  const services = await createTestServices();
  services.database.beforeStatement.mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await renderApp('/', services);

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
});

it('asks for an app update when the schema is newer', async () => {
  const services = await createTestServices();
  services.database.connection.pragma('user_version = 99');

  await renderApp('/', services);

  expect(screen.getByText(/saved by a newer Daysack/)).toBeOnTheScreen();
});

it('deletes an API key left by an earlier install', async () => {
  const services = await createTestServices({ apiKey: 'previous-key' });
  services.flagStore.deleteFlag('onboardedAt');

  await renderApp('/', services);

  expect(await services.secretStore.getApiKey()).toBeNull();
});

it('leads from an unknown link to the Events tab', async () => {
  await openApp('/no-such-screen');

  await pressButton('Go to Events');

  expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
});

it.each(['temporary', 'DocumentPicker'])(
  'deletes files left in the %s cache directory',
  async (directoryName) => {
    const services = await createTestServices();
    await services.fileStore.writeFile(
      services.fileStore.getCacheUri(directoryName, 'backup.zip'),
      'contents',
    );

    await renderApp('/', services);

    expect(services.fileStore.files.size).toBe(0);
  },
);

it('starts when the cache cannot be cleared', async () => {
  const services = await createTestServices();
  jest.spyOn(services.fileStore, 'deleteDirectory').mockRejectedValue(new Error('EPERM'));

  await renderApp('/', services);

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});
