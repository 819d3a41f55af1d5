import { buildReaderSettings } from '@dev/seed/factories';
import { createFakeReader } from '@dev/stand-ins/fake-reader';
import { stubPickedImages } from '@test/pickers';
import { createTestServices } from '@test/services';
import { listAllFileNames } from '@test/stored-files';

import { runTrialReading } from './trial-reading';

function createServices(settings = {}) {
  const readerSettings = [buildReaderSettings(settings)];

  return createTestServices({ readerSettings, apiKey: 'test-key' });
}

it.each(['gbp', 'error'] as const)('leaves no file after a reading with mode=%s', async (mode) => {
  const services = await createServices();
  await stubPickedImages(services);
  services.createReceiptReader.mockReturnValue(createFakeReader(mode, 0));

  await runTrialReading(services);

  expect(listAllFileNames(services)).toEqual([]);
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
