import { readExportFile } from '@test/exported-files';
import { createTestServices } from '@test/services';

import { createTextFile } from './export-file';
import { clearTemporaryFiles } from '../temporary-files';

const OPTIONS = { title: 'Log', extension: 'csv', text: '£' } as const;

it('writes text as UTF-8 with a byte order mark', async () => {
  const services = await createTestServices();

  const file = await createTextFile(services, OPTIONS);

  const { bytes } = await readExportFile(services, file);
  expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xc2, 0xa3]);
});

it('keeps an earlier export with the same name', async () => {
  const services = await createTestServices();
  const earlierFile = await createTextFile(services, { ...OPTIONS, text: 'earlier' });

  await createTextFile(services, { ...OPTIONS, text: 'later' });

  expect(await readExportFile(services, earlierFile)).toMatchObject({ text: 'earlier' });
});

it('writes only files that start-up clears', async () => {
  const services = await createTestServices();
  await createTextFile(services, OPTIONS);

  await clearTemporaryFiles(services.fileStore);

  expect(services.fileStore.files.size).toBe(0);
});
