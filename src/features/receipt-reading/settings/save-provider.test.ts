import { buildReaderSettings } from '@dev/seed/factories';
import { createTestServices } from '@test/services';

import { saveProvider } from './save-provider';

const OTHER_PROVIDER = { endpoint: 'https://other.example/v1', model: 'model', apiKey: 'new-key' };

function createServices() {
  return createTestServices({ readerSettings: [buildReaderSettings()], apiKey: 'old-key' });
}

it.each([
  ['https://reader.example/v2', 'old-key'],
  ['https://other.example/v1', null],
  ['https://reader.example:8443/v1', null],
])('after a change to endpoint=%s, leaves apiKey=%p', async (endpoint, expectedKey) => {
  const services = await createServices();

  await saveProvider(services, { endpoint, model: 'model', apiKey: null });

  expect(await services.secretStore.getApiKey()).toBe(expectedKey);
});

it('writes the key to the secure store and not to the database', async () => {
  const services = await createServices();

  await saveProvider(services, OTHER_PROVIDER);

  expect(await services.secretStore.getApiKey()).toBe('new-key');
  expect(services.database.connection.serialize().includes('new-key')).toBe(false);
});

it('does not pair the new key with the old endpoint when the database write fails', async () => {
  const services = await createServices();
  services.database.failStatements('insert into "reader_settings"');

  await expect(saveProvider(services, OTHER_PROVIDER)).rejects.toThrow();

  expect(await services.secretStore.getApiKey()).toBeNull();
});
