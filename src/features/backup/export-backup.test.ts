import { getTableColumns, getTableName } from 'drizzle-orm';
import { unzipSync } from 'fflate';

import { saveProvider } from '@/features/receipt-reading/settings/save-provider';
import { buildReaderSettings } from '@dev/seed/factories';
import { readArchiveText, readManifest } from '@test/backup/archives';
import {
  createPopulatedServices,
  exportArchive,
  listTableNames,
  recordReads,
} from '@test/backup/operations';
import { listCacheFiles } from '@test/stored-files';

import { exportBackup } from './export-backup';
import { BACKUP_TABLES } from './tables';

function listDatabaseColumns(services) {
  return listTableNames(services).flatMap((tableName) =>
    services.database.connection
      .pragma(`table_info(${tableName})`)
      .map((column) => `${tableName}.${column.name}`),
  );
}

function listExportedColumns(archive) {
  return Object.entries(readManifest(archive).tables).flatMap(([tableName, [row]]) => {
    const table = BACKUP_TABLES[tableName];
    const columns = getTableColumns(table);

    return Object.keys(row).map((key) => `${getTableName(table)}.${columns[key].name}`);
  });
}

it('shares one ZIP file that is named by date', async () => {
  const services = await createPopulatedServices();

  await exportArchive(services);

  expect(services.shareSheet.shareFile.mock.calls).toEqual([
    [expect.stringMatching(/\/Daysack-backup-2027-01-08\.zip$/), 'application/zip'],
  ]);
});

it('packs the manifest and every receipt image', async () => {
  const archive = await exportArchive(await createPopulatedServices());

  expect(Object.keys(unzipSync(archive))).toEqual([
    'backup.json',
    'receipts/first.jpg',
    'receipts/second.jpg',
  ]);
});

it('holds every table and column of the database except the reader settings', async () => {
  const services = await createPopulatedServices();

  const exportedColumns = listExportedColumns(await exportArchive(services));

  expect(listDatabaseColumns(services).filter((name) => !exportedColumns.includes(name))).toEqual([
    'reader_settings.id',
    'reader_settings.ai_enabled',
    'reader_settings.ai_consent_at',
    'reader_settings.endpoint',
    'reader_settings.model',
  ]);
});

it('leaves a saved API key out of the archive', async () => {
  const services = await createPopulatedServices();
  await saveProvider(services, {
    endpoint: 'https://reader.example',
    model: 'vision',
    apiKey: 'secret-key',
  });

  const archive = await exportArchive(services);

  expect(readArchiveText(archive)).not.toContain('secret-key');
});

it('leaves the endpoint and the consent time out of the archive', async () => {
  const readerSettings = [buildReaderSettings({ aiConsentAt: '2019-07-07T07:07:07.000Z' })];

  const archive = await exportArchive(await createPopulatedServices({ readerSettings }));

  expect(readArchiveText(archive)).not.toMatch(/reader\.example|2019-07-07/);
});

it('reads no image into memory', async () => {
  const services = recordReads(await createPopulatedServices());

  await exportBackup(services, jest.fn());

  expect(services.fileStore.readBytes).not.toHaveBeenCalled();
});

it('reports the count of missing images', async () => {
  const services = await createPopulatedServices({ missingFileNames: ['first.jpg'] });

  expect(await exportBackup(services, jest.fn())).toMatchObject({ missingImageCount: 1 });
});

it('packs the other images when one is missing', async () => {
  const services = await createPopulatedServices({ missingFileNames: ['first.jpg'] });

  const archive = await exportArchive(services);

  expect(Object.keys(unzipSync(archive))).toEqual(['backup.json', 'receipts/second.jpg']);
});

it('reports its stages in order', async () => {
  const reportStage = jest.fn();

  await exportBackup(await createPopulatedServices(), reportStage);

  expect(reportStage.mock.calls.flat()).toEqual(['readingRecords', 'copyingImages', 'compressing']);
});

it('removes the staged copies when compression fails', async () => {
  const services = await createPopulatedServices();
  jest.spyOn(services.archiver, 'zipDirectory').mockRejectedValue(new Error('Injected failure'));

  await expect(exportArchive(services)).rejects.toThrow('Injected failure');

  expect(await listCacheFiles(services)).toEqual([]);
});

it('refuses to write a backup that is too large to restore', async () => {
  const services = await createPopulatedServices();
  jest.spyOn(services.fileStore, 'getFileSize').mockResolvedValue(1024 ** 3);

  await expect(exportArchive(services)).rejects.toMatchObject({
    userMessage: 'This backup is too large. The limit is 2 GB unpacked.',
  });
});

it('names the shortfall when the staged copies and the archive do not fit', async () => {
  const services = await createPopulatedServices();
  jest.spyOn(services.fileStore, 'getFileSize').mockResolvedValue(10 * 1024 ** 2);
  jest.spyOn(services.fileStore, 'getFreeBytes').mockResolvedValue(30 * 1024 ** 2);

  await expect(exportArchive(services)).rejects.toMatchObject({
    userMessage: 'Your phone is short of space. Free up 11 MB, then try again.',
  });
});
