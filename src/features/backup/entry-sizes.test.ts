import { zipSync } from 'fflate';

import { openArchive, recordReads } from '@test/backup/operations';
import { createTestServices } from '@test/services';

import { getArchiveLayout } from './archive-layout';

const SIZE_ERROR = { userMessage: expect.stringContaining('a file in it has the wrong size') };

/** The signature of a ZIP central file header, and the offset of its uncompressed size. */
const HEADER_SIGNATURE = 'PK\x01\x02';
const UNPACKED_SIZE_OFFSET = 24;

it('refuses an entry that is listed as smaller than its packed data, before extraction', async () => {
  const services = await createTestServices();
  const extractArchive = jest.spyOn(services.archiver, 'extractArchive');
  const archive = Buffer.from(zipSync({ 'backup.json': new Uint8Array(5000) }, { level: 0 }));
  archive.writeUInt32LE(10, archive.indexOf(HEADER_SIGNATURE) + UNPACKED_SIZE_OFFSET);

  await expect(openArchive(services, archive)).rejects.toMatchObject(SIZE_ERROR);

  expect(extractArchive).not.toHaveBeenCalled();
});

it('does not read a manifest that extracts to more than its listed size', async () => {
  const services = recordReads(await createTestServices());
  const archive = zipSync({ 'backup.json': new Uint8Array(5000) });
  jest
    .spyOn(services.archiver, 'listEntries')
    .mockResolvedValue([{ path: 'backup.json', packedBytes: 22, unpackedBytes: 100 }]);

  await expect(openArchive(services, archive)).rejects.toMatchObject(SIZE_ERROR);

  expect(services.fileStore.readBytes).not.toHaveBeenCalled();
});

it.each([
  [0, 2],
  [400_000, 400_125],
  [400_000, 450_000],
])('accepts %i incompressible bytes that deflate to %i', (unpackedBytes, packedBytes) => {
  const layout = getArchiveLayout([{ path: 'backup.json', packedBytes, unpackedBytes }]);

  expect(layout.size.unpackedBytes).toBe(unpackedBytes);
});
