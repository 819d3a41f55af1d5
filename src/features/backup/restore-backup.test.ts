import fc from 'fast-check';

import { insertRows } from '@/lib/database/insert-rows';
import { allowanceRates, rateTableInfo } from '@/lib/database/schema/rates';
import { getReceiptUri } from '@/lib/receipt-uri';
import { buildClaim, buildReaderSettings, buildReceipt } from '@dev/seed/factories';
import { tablesArbitrary } from '@test/backup/arbitraries';
import { editManifest } from '@test/backup/archives';
import {
  createPopulatedServices,
  exportArchive,
  openArchive,
  readStoredRows,
  readStoredState,
  recordReads,
  restoreArchive,
} from '@test/backup/operations';
import { PROPERTY_OPTIONS } from '@test/property';
import { createTestServices } from '@test/services';
import { listCacheFiles, listReceiptFiles } from '@test/stored-files';

function writeImage({ fileStore }, fileName: string, bytes: Uint8Array) {
  return fileStore.writeFile(getReceiptUri(fileStore, fileName), bytes);
}

it('restores generated data to identical rows and image bytes', async () => {
  const property = fc.asyncProperty(tablesArbitrary, async (tables) => {
    const source = await createTestServices(tables);
    await insertRows(source.database, allowanceRates, tables.allowanceRates);
    await insertRows(source.database, rateTableInfo, tables.rateTableInfo);
    for (const { fileName, imageBytes } of tables.receipts) {
      await writeImage(source, fileName, imageBytes);
    }
    const target = await createPopulatedServices();

    await restoreArchive(target, await exportArchive(source));

    expect(readStoredRows(target)).toEqual(readStoredRows(source));
    expect(readStoredState(target).receipts).toEqual(readStoredState(source).receipts);
  });

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
});

it('restores 500 receipts of 400 kB with identical bytes', async () => {
  const claims = Array.from({ length: 500 }, () => buildClaim());
  const receipts = claims.map((claim) => buildReceipt({ claimId: claim.id }));
  const source = await createTestServices({ claims, receipts });
  for (const { fileName } of receipts) {
    await writeImage(source, fileName, new Uint8Array(Buffer.alloc(400_000, fileName)));
  }
  const target = await createTestServices();

  await restoreArchive(target, await exportArchive(source));

  expect(readStoredState(target).receipts).toEqual(readStoredState(source).receipts);
});

it('reads no image and no archive into memory', async () => {
  const archive = await exportArchive(await createPopulatedServices());
  const target = recordReads(await createPopulatedServices());

  await restoreArchive(target, archive);

  expect(target.fileStore.readBytes.mock.calls).toEqual([
    ['file:///app/cache/temporary/restore/contents/backup.json'],
  ]);
});

it('restores an image whose file name is in use with other bytes', async () => {
  const source = await createPopulatedServices();
  const target = await createPopulatedServices();
  await writeImage(target, 'first.jpg', Uint8Array.of(1, 2, 3));

  await restoreArchive(target, await exportArchive(source));

  expect(readStoredState(target)).toEqual(readStoredState(source));
});

it('removes the replaced images and the extracted files', async () => {
  const archive = await exportArchive(await createPopulatedServices());
  const target = await createPopulatedServices({ receipts: [buildReceipt({ claimId: 'claim' })] });

  await restoreArchive(target, archive);

  expect(await listReceiptFiles(target)).toEqual(['first.jpg', 'second.jpg']);
  expect(await listCacheFiles(target)).toEqual([]);
});

it('reports a receipt whose image was missing at export', async () => {
  const source = await createPopulatedServices({ missingFileNames: ['first.jpg'] });

  const backup = await openArchive(await createTestServices(), await exportArchive(source));

  expect(backup.missingImageCount).toBe(1);
});

it('keeps the row of a receipt whose image was missing at export', async () => {
  const source = await createPopulatedServices({ missingFileNames: ['first.jpg'] });
  const target = await createTestServices();

  await restoreArchive(target, await exportArchive(source));

  expect(readStoredState(target)).toEqual(readStoredState(source));
});

it('turns AI reading off and clears consent, but keeps this device’s provider', async () => {
  const services = await createPopulatedServices({ readerSettings: [buildReaderSettings()] });

  await restoreArchive(services, await exportArchive(services));

  expect(readStoredRows(services).reader_settings).toMatchObject([
    { ai_enabled: 0, ai_consent_at: null, endpoint: 'https://reader.example/v1' },
  ]);
});

it('marks a reading that was pending at export as interrupted', async () => {
  const receipts = [buildReceipt({ claimId: 'claim', aiState: 'pending' })];
  const services = await createPopulatedServices({ receipts });

  await restoreArchive(services, await exportArchive(services));

  expect(readStoredRows(services).receipts).toMatchObject([
    { ai_state: 'failed', ai_failure_reason: 'interrupted' },
  ]);
});

it('updates a built-in rate table from an older release', async () => {
  const services = await createPopulatedServices();
  const archive = editManifest(await exportArchive(services), ({ tables }) => {
    tables.rateTableInfo[0].version = '2020-01';
    tables.allowanceRates.splice(1);
  });

  await restoreArchive(services, archive);

  expect(readStoredRows(services).allowance_rates).toHaveLength(152);
});

it('discards a saved form draft', async () => {
  const services = await createPopulatedServices({ flags: [['claimFormDraft', '{}']] });

  await restoreArchive(services, await exportArchive(services));

  expect(services.flagStore.getFlag('claimFormDraft')).toBeNull();
});
