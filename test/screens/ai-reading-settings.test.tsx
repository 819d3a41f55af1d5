import { fireEvent, screen } from 'expo-router/testing-library';

import { getReaderSettings } from '@/features/receipt-reading/queries';
import { buildReaderSettings } from '@dev/seed/factories';
import { createFakeReader } from '@dev/stand-ins/fake-reader';

import { fillField, pressButton } from '../controls';
import { NOW } from '../fixed-clock';
import { stubPickedImages } from '../pickers';
import { openApp, renderApp } from '../render-app';
import { createTestServices } from '../services';

const READY_SEED = { readerSettings: [buildReaderSettings()], apiKey: 'stored-key' };

async function openSettings(seed = {}) {
  const services = await openApp('/ai-reading', seed);
  await screen.findByRole('switch');

  return services;
}

async function startTrial(services) {
  await stubPickedImages(services);
  await pressButton('Try with a receipt');
}

it('records the time of consent', async () => {
  const { database } = await openSettings();

  fireEvent.press(screen.getByRole('switch'));
  await pressButton('Agree and turn on');

  expect(await screen.findByText('You agreed on 8 Jan 2027 at 12:00.')).toBeOnTheScreen();
  expect(await getReaderSettings(database)).toMatchObject({ aiEnabled: true, aiConsentAt: NOW });
});

it('stays off when consent is declined', async () => {
  const { database } = await openSettings();

  fireEvent.press(screen.getByRole('switch'));
  await pressButton('Keep it off');

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  expect(await getReaderSettings(database)).toMatchObject({ aiEnabled: false });
});

it('clears the time of consent when it is turned off', async () => {
  const { database } = await openSettings(READY_SEED);

  fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText('Off. Nothing leaves your phone.')).toBeOnTheScreen();
  expect(await getReaderSettings(database)).toMatchObject({ aiConsentAt: null });
});

it('never renders the stored key', async () => {
  await openSettings(READY_SEED);

  await pressButton('Replace');

  expect(screen.getByLabelText('API key')).toHaveDisplayValue('');
  expect(screen.queryByText(/stored-key/)).toBeNull();
});

it('replaces the key', async () => {
  const { secretStore } = await openSettings(READY_SEED);

  await pressButton('Replace');
  await fillField('API key', 'new-key');
  await pressButton('Save');
  await screen.findByText('Provider saved');

  expect(await secretStore.getApiKey()).toBe('new-key');
});

it('removes the key after a confirmation', async () => {
  const { secretStore } = await openSettings(READY_SEED);

  await pressButton('Remove');
  await pressButton('Remove key');

  expect(await screen.findByText('On, but not set up yet.')).toBeOnTheScreen();
  expect(await secretStore.getApiKey()).toBeNull();
});

it('warns that another provider’s address removes the key', async () => {
  await openSettings(READY_SEED);

  await fillField('Endpoint', 'https://other.example/v1');

  expect(screen.getByText(/saving removes your old key/)).toBeOnTheScreen();
});

it('asks for the key again when the secure store rejects', async () => {
  const services = await createTestServices(READY_SEED);
  services.secretStore.getApiKey = () => Promise.reject(new Error('Keystore failure'));

  await renderApp('/ai-reading', services);

  expect(await screen.findByText(/saved key couldn’t be read/)).toBeOnTheScreen();
});

it('tries a receipt with the values just typed', async () => {
  const services = await openSettings(READY_SEED);
  await fillField('Endpoint', 'other.example/v1/chat/completions');
  await fillField('API key', 'new-key');

  await startTrial(services);

  expect(await screen.findByText('The total was read as £18.40.')).toBeOnTheScreen();
  expect(services.createReceiptReader).toHaveBeenCalledWith(
    expect.objectContaining({ endpoint: 'https://other.example/v1', apiKey: 'new-key' }),
  );
});

it('gives the reason for a failed trial', async () => {
  const services = await openSettings(READY_SEED);
  services.createReceiptReader.mockReturnValue(createFakeReader('timeout', 0));

  await startTrial(services);

  expect(await screen.findByText('Your provider took too long to answer.')).toBeOnTheScreen();
});

it('does not try an endpoint without HTTPS', async () => {
  const services = await openSettings(READY_SEED);
  await fillField('Endpoint', 'http://reader.example/v1');

  await startTrial(services);

  expect(await screen.findByText('Use an address that starts with https://')).toBeOnTheScreen();
  expect(services.createReceiptReader).not.toHaveBeenCalled();
});

it('asks for an API key before a trial', async () => {
  const services = await openSettings({ readerSettings: [buildReaderSettings()] });

  await startTrial(services);

  expect(await screen.findByText('Add your API key to try it.')).toBeOnTheScreen();
});

it('keeps what was typed when a trial cannot save it', async () => {
  const services = await openSettings(READY_SEED);
  services.database.failStatements('insert into "reader_settings"');
  await fillField('Model', 'new-model');

  await startTrial(services);

  expect(await screen.findByText('Couldn’t try it')).toBeOnTheScreen();
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('new-model');
});
