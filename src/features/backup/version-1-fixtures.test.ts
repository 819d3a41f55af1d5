import { readFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { getReaderSettings } from '@/features/receipt-reading/queries';
import { migrateDatabase } from '@/lib/database/migrate';
import { readManifest } from '@test/backup/archives';
import { readStoredState, restoreArchive } from '@test/backup/operations';
import { createTestDatabase } from '@test/database';
import { createTestServices } from '@test/services';

import { readTables } from './queries';

const archive = Uint8Array.from(readFileSync('test/fixtures/backup-v1.zip'));

/** Both fixtures hold these rows, with at least one in every table. */
const expectedTables = readManifest(archive).tables;

async function migrateFixtureDatabase() {
  const database = createTestDatabase(new Sqlite(readFileSync('test/fixtures/database-v1.db')));
  await migrateDatabase(database);

  return database;
}

it('restores every row of a version 1 backup', async () => {
  const services = await createTestServices();

  await restoreArchive(services, archive);

  expect(await readTables(services.database)).toMatchObject(expectedTables);
});

it('restores every image of a version 1 backup', async () => {
  const services = await createTestServices();

  await restoreArchive(services, archive);

  expect(readStoredState(services).receipts.map((receipt) => receipt.imageHash)).toEqual([
    '2ead36f99853ff216bfa0c887666e0e0f794fd8e',
    '08fbe3fad119bc9b6a993b2b3c717fb0ed2e8528',
    null,
  ]);
});

it('migrates every record of a version 1 database', async () => {
  const database = await migrateFixtureDatabase();

  expect(await readTables(database)).toMatchObject(expectedTables);
});

it('migrates the reader settings of a version 1 database', async () => {
  const database = await migrateFixtureDatabase();

  expect(await getReaderSettings(database)).toMatchObject({
    aiEnabled: true,
    aiConsentAt: '2027-01-02T09:30:00.000Z',
    endpoint: 'https://reader.example/v1',
    model: 'vision-model',
  });
});
