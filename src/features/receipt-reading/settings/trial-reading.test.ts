import { buildReaderSettings } from '@dev/seed/factories';
import { createFakeReader } from '@dev/stand-ins/fake-reader';
import { buildJpegBytes, createTestServices } from '@test/services';

import { runTrialReading } from './trial-reading';

async function createServices(settings = {}) {
  const readerSettings = [buildReaderSettings(settings)];
  const services = await createTestServices({ readerSettings, apiKey: 'test-key' });

  const pickedUri = services.fileStore.getCacheUri('picked.jpg');
  await services.fileStore.writeFile(pickedUri, buildJpegBytes('original'));
  services.imagePicker.pickFromLibrary.mockResolvedValue({ outcome: 'picked', uris: [pickedUri] });

  return services;
}

it.each(['gbp', 'error'] as const)('leaves no file after a reading with mode=%s', async (mode) => {
  const services = await createServices();
  services.createReceiptReader.mockReturnValue(createFakeReader(mode, 0));

  await runTrialReading(services);

  expect([...services.fileStore.files.keys()]).toEqual([]);
});

it('resolves to null when the picker is cancelled', async () => {
  const services = await createServices();
  services.imagePicker.pickFromLibrary.mockResolvedValue({ outcome: 'cancelled' });

  expect(await runTrialReading(services)).toBeNull();
});

it('does not open the picker while AI reading is off', async () => {
  const services = await createServices({ aiEnabled: false, aiConsentAt: null });

  await runTrialReading(services);

  expect(services.imagePicker.pickFromLibrary).not.toHaveBeenCalled();
});
