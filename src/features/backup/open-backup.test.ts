import { strToU8, unzipSync, zipSync } from 'fflate';

import { editEntries, editManifest } from '@test/backup/archives';
import {
  createPopulatedServices,
  exportArchive,
  openArchive,
  readStoredState,
  restoreArchive,
} from '@test/backup/operations';
import { createTestServices } from '@test/services';
import { listCacheFiles } from '@test/stored-files';

const CONTENT = strToU8('content');

let source;
let archive: Uint8Array;

beforeAll(async () => {
  source = await createPopulatedServices();
  archive = await exportArchive(source);
});

function setEntry(path: string, bytes = CONTENT) {
  return editEntries(archive, (files) => Object.assign(files, { [path]: bytes }));
}

function editFirstClaim(changes: object) {
  return editManifest(archive, ({ tables }) => Object.assign(tables.claims[0], changes));
}

function corruptImageByte() {
  const bytes = Buffer.from(archive);
  bytes[bytes.indexOf('\xff\xd8\xfffirst', 0, 'latin1') + 3] ^= 1;

  return Uint8Array.from(bytes);
}

function buildEntry(path: string, unpackedBytes = 1) {
  return { path, unpackedBytes, isDirectory: false };
}

describe.each([
  ['is truncated', () => archive.slice(0, archive.length / 2), 'isn’t a complete ZIP'],
  ['is empty', () => new Uint8Array(), 'isn’t a complete ZIP'],
  ['has no entries', () => zipSync({}), 'isn’t a Daysack backup'],
  ['holds other files', () => zipSync({ 'notes.txt': CONTENT }), 'isn’t a Daysack backup'],
  ['holds two backups', () => setEntry('older/backup.json'), 'more than one backup'],
  ['has a manifest that is not JSON', () => setEntry('backup.json'), 'records can’t be read'],
  [
    'is newer',
    () => editManifest(archive, (manifest) => Object.assign(manifest, { version: 2 })),
    'made by a newer Daysack',
  ],
  [
    'has text for an amount',
    () => editFirstClaim({ amountPence: 'twelve' }),
    'claim 1 has an invalid “amountPence”',
  ],
  [
    'has a duplicate id',
    () => editManifest(archive, ({ tables }) => tables.claims.push(tables.claims[0])),
    'claim 3 is a duplicate',
  ],
  [
    'lacks a parent row',
    () => editFirstClaim({ eventId: 'unknown' }),
    'claim 1 refers to an event that is missing',
  ],
  ['has a corrupt image byte', corruptImageByte, 'can’t be unpacked'],
  ['has a replaced image', () => setEntry('receipts/second.jpg'), 'receipt 2 has had its image'],
  [
    'has lost an image since export',
    () => editEntries(archive, (files) => delete files['receipts/first.jpg']),
    'receipt 1 has had its image removed',
  ],
])('an archive that %s', (_, buildArchive, expectedCause) => {
  it('is refused with the cause', async () => {
    await expect(openArchive(await createTestServices(), buildArchive())).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedCause),
    });
  });

  it('changes nothing and leaves no file in the cache', async () => {
    const services = await createPopulatedServices();
    const initialState = readStoredState(services);

    await expect(restoreArchive(services, buildArchive())).rejects.toThrow();

    expect(readStoredState(services)).toEqual(initialState);
    expect(await listCacheFiles(services)).toEqual([]);
  });
});

it.each(['../x', 'receipts/../../x', '/x', '..\\x', '__MACOSX/../../x', '../'])(
  'refuses an entry named %s before extraction',
  async (path) => {
    const services = await createTestServices();
    const extractArchive = jest.spyOn(services.archiver, 'extractArchive');

    await expect(openArchive(services, setEntry(path))).rejects.toMatchObject({
      userMessage: expect.stringContaining('a file with an unsafe name'),
    });

    expect(extractArchive).not.toHaveBeenCalled();
  },
);

it.each([
  ['2 GB unpacked', [buildEntry('backup.json'), buildEntry('receipts/a.jpg', 2 * 1024 ** 3)]],
  ['2 GB unpacked', [buildEntry('backup.json'), buildEntry('__MACOSX/._a', 2 * 1024 ** 3)]],
  ['64 MB of records', [buildEntry('backup.json', 64 * 1024 ** 2 + 1)]],
  ['50,000 files', [buildEntry('backup.json'), ...Array(50_000).fill(buildEntry('a.jpg'))]],
])('refuses an archive over %s before extraction', async (limit, entries) => {
  const services = await createTestServices();
  jest.spyOn(services.archiver, 'listEntries').mockResolvedValue(entries);
  const extractArchive = jest.spyOn(services.archiver, 'extractArchive');

  await expect(openArchive(services, archive)).rejects.toMatchObject({
    userMessage: `This backup is too large. The limit is ${limit}.`,
  });

  expect(extractArchive).not.toHaveBeenCalled();
});

it('refuses an archive that does not fit the free space', async () => {
  const services = await createTestServices();
  jest.spyOn(services.fileStore, 'getFreeBytes').mockResolvedValue(100);

  await expect(openArchive(services, archive)).rejects.toMatchObject({
    userMessage: 'Your phone is short of space. Free up 1 MB, then try again.',
  });
});

it('restores a backup that was extracted and compressed again like the original', async () => {
  const services = await createTestServices();
  const recompressedArchive = zipSync({
    'My backup (1)': { ...unzipSync(archive), '.DS_Store': CONTENT, 'receipts/Thumbs.db': CONTENT },
    __MACOSX: { 'My backup (1)/._backup.json': CONTENT },
  });

  await restoreArchive(services, recompressedArchive);

  expect(readStoredState(services)).toEqual(readStoredState(source));
});
