import { getLocalDate, type Timestamp } from '@/lib/calendar-date';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import { createExportFile, type ExportFile } from '@/lib/export/export-file';
import { getReceiptUri } from '@/lib/receipt-uri';
import type { FileStore } from '@/lib/services/file-types';
import type { Services } from '@/lib/services/types';
import { sumBy } from '@/lib/sum-by';
import { getTemporaryUri } from '@/lib/temporary-files';

import { checkBackupLimits, checkFreeSpace } from './backup-limits';
import {
  encodeManifest,
  IMAGE_DIRECTORY_NAME,
  type ImageEntry,
  type Manifest,
  MANIFEST_FILE_NAME,
} from './manifest';
import { readTables } from './queries';
import { runInBatches } from './run-in-batches';
import type { ReportStage } from './stages';

export type ExportResult = { exportedAt: Timestamp; missingImageCount: number };

function getStagingUri(fileStore: FileStore, ...pathSegments: string[]): string {
  return getTemporaryUri(fileStore, 'backup-staging', ...pathSegments);
}

async function listImages(fileStore: FileStore, receipts: ReceiptRecord[]): Promise<ImageEntry[]> {
  const images: ImageEntry[] = [];

  for (const { fileName } of receipts) {
    const sizeBytes = await fileStore.getFileSize(getReceiptUri(fileStore, fileName));
    if (sizeBytes !== null) {
      images.push({ fileName, sizeBytes });
    }
  }

  return images;
}

async function stageFiles(fileStore: FileStore, manifest: Manifest): Promise<void> {
  const { images } = manifest;
  const encodedManifest = encodeManifest(manifest);
  const manifestBytes = encodedManifest.length;
  const unpackedBytes = manifestBytes + sumBy(images, (image) => image.sizeBytes);

  checkBackupLimits({ fileCount: images.length + 1, unpackedBytes, manifestBytes });
  // The staged copies and the archive exist together.
  await checkFreeSpace(fileStore, unpackedBytes * 2);

  await fileStore.deleteDirectory(getStagingUri(fileStore));
  await fileStore.writeFile(getStagingUri(fileStore, MANIFEST_FILE_NAME), encodedManifest);
  await runInBatches(images, ({ fileName }) =>
    fileStore.copyFile(
      getReceiptUri(fileStore, fileName),
      getStagingUri(fileStore, IMAGE_DIRECTORY_NAME, fileName),
    ),
  );
}

async function writeArchive(
  services: Services,
  manifest: Manifest,
  reportStage: ReportStage,
): Promise<ExportFile> {
  const { fileStore, archiver } = services;

  try {
    reportStage('copyingImages');
    await stageFiles(fileStore, manifest);

    reportStage('compressing');
    return await createExportFile(services, {
      title: `Daysack backup ${getLocalDate(manifest.exportedAt)}`,
      extension: 'zip',
      writeFile: (uri) => archiver.zipDirectory(getStagingUri(fileStore), uri),
    });
  } finally {
    await fileStore.deleteDirectory(getStagingUri(fileStore));
  }
}

/** Writes the archive and opens the share sheet. No image passes through JavaScript memory. */
export async function exportBackup(
  services: Services,
  reportStage: ReportStage,
): Promise<ExportResult> {
  const { database, fileStore, shareSheet, clock } = services;
  const exportedAt = clock.getNow().toISOString();

  reportStage('readingRecords');
  const tables = await readTables(database);
  const images = await listImages(fileStore, tables.receipts);
  const archive = await writeArchive(services, { exportedAt, tables, images }, reportStage);

  await shareSheet.shareFile(archive.uri, archive.mimeType);

  return { exportedAt, missingImageCount: tables.receipts.length - images.length };
}
