import { createHash } from 'node:crypto';

import { exportBackup } from '@/features/backup/export-backup';
import { openBackup } from '@/features/backup/open-backup';
import { restoreBackup } from '@/features/backup/restore-backup';
import { installBuiltInRates } from '@/features/rates/built-in-rates';
import { getReceiptUri } from '@/lib/receipt-uri';
import {
  buildClaim,
  buildEvent,
  buildJourney,
  buildReceipt,
  buildVehicle,
} from '@dev/seed/factories';
import type { Seed } from '@dev/seed/seed';

import { stubPickedFile } from '../pickers';
import { createTestServices } from '../services';

/** The services of an app that has at least one row in every table of a backup. */
export async function createPopulatedServices(overrides: Seed = {}) {
  const services = await createTestServices({
    events: [buildEvent({ id: 'event', excludedDates: ['2027-01-09'] })],
    claims: [buildClaim({ id: 'claim', eventId: 'event' }), buildClaim({ status: 'paid' })],
    receipts: [
      buildReceipt({ claimId: 'claim', fileName: 'first.jpg' }),
      buildReceipt({ claimId: 'claim', fileName: 'second.jpg' }),
    ],
    vehicles: [buildVehicle({ id: 'vehicle' })],
    journeys: [buildJourney({ vehicleId: 'vehicle', eventId: 'event' })],
    taxYearPayments: [{ taxYear: '2026-27', otherPaymentsPence: 15000 }],
    customRates: [
      { countryCode: 'NO', dailyRatePence: 6000, updatedAt: '2027-01-02T09:00:00.000Z' },
    ],
    ...overrides,
  });
  await installBuiltInRates(services.database);

  return services;
}

export async function exportArchive(services): Promise<Uint8Array> {
  await exportBackup(services, jest.fn());
  const [archiveUri] = services.shareSheet.shareFile.mock.lastCall;

  return services.fileStore.readBytes(archiveUri);
}

export async function openArchive(services, archive: Uint8Array) {
  return openBackup(services, await stubPickedFile(services, archive), jest.fn());
}

export async function restoreArchive(services, archive: Uint8Array) {
  await restoreBackup(services, await openArchive(services, archive), jest.fn());
}

export function listTableNames({ database }): string[] {
  return database.connection
    .prepare(`select name from sqlite_master where type = 'table' order by name`)
    .pluck()
    .all();
}

/** Reads every table with plain SQL, independently of the backup code. */
export function readStoredRows(services) {
  const entries = listTableNames(services).map((tableName) => [
    tableName,
    services.database.connection.prepare(`select * from ${tableName} order by rowid`).all(),
  ]);

  return Object.fromEntries(entries);
}

/** As readStoredRows, with each receipt's file name replaced by the hash of its image. */
export function readStoredState(services) {
  const { fileStore } = services;
  const rows = readStoredRows(services);

  const receipts = rows.receipts.map(({ file_name: fileName, ...receipt }) => {
    const bytes = fileStore.files.get(getReceiptUri(fileStore, fileName));
    return { ...receipt, imageHash: bytes ? createHash('sha1').update(bytes).digest('hex') : null };
  });

  return { ...rows, receipts };
}

/** Records the app's own reads. The archiver keeps the original store, as native code would. */
export function recordReads(services) {
  const readBytes = jest.fn(services.fileStore.readBytes);

  return { ...services, fileStore: { ...services.fileStore, readBytes, readBase64: readBytes } };
}
