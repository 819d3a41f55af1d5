import type { Timestamp } from '@/lib/calendar-date';
import type { FileStore } from '@/lib/services/file-types';
import type { Services } from '@/lib/services/types';
import { getTemporaryUri } from '@/lib/temporary-files';
import { UserError } from '@/lib/user-error';

import { type ArchiveLayout, getArchiveLayout } from './archive-layout';
import {
  createDamagedBackupError,
  createEntrySizeError,
  createInvalidRowError,
} from './backup-errors';
import { checkBackupLimits, checkFreeSpace } from './backup-limits';
import {
  decodeManifest,
  IMAGE_DIRECTORY_NAME,
  type Manifest,
  MANIFEST_FILE_NAME,
} from './manifest';
import type { ReportStage } from './stages';
import type { TableRows } from './tables';

/** The restored rows and their indexes are written to the write-ahead log, then to the database. */
const DATABASE_BYTES_PER_MANIFEST_BYTE = 4;

/** A backup that has passed every check. Its images wait in the temporary directory. */
export type ValidatedBackup = {
  exportedAt: Timestamp;
  tables: TableRows;
  imageUrisByFileName: Map<string, string>;
  missingImageCount: number;
};

function getRestoreUri(fileStore: FileStore, ...pathSegments: string[]): string {
  return getTemporaryUri(fileStore, 'restore', ...pathSegments);
}

function getContentsUri(fileStore: FileStore, ...pathSegments: string[]): string {
  return getRestoreUri(fileStore, 'contents', ...pathSegments);
}

/** Never rejects, because start-up clears the temporary directory. */
export async function discardExtractedFiles(fileStore: FileStore): Promise<void> {
  await Promise.allSettled([fileStore.deleteDirectory(getRestoreUri(fileStore))]);
}

async function extractBackup(
  { fileStore, archiver }: Services,
  uri: string,
): Promise<ArchiveLayout> {
  // Once the picker's copy is here, start-up removes it if the process ends first.
  const archiveUri = getRestoreUri(fileStore, 'archive.zip');
  await fileStore.deleteDirectory(getRestoreUri(fileStore));
  await fileStore.moveFile(uri, archiveUri);

  const entries = await archiver.listEntries(archiveUri).catch((cause: unknown) => {
    throw new UserError(`Cannot list entries: archiveUri=${archiveUri}`, {
      userMessage:
        'This file isn’t a complete ZIP. Check that it is your backup and has finished copying.',
      cause,
    });
  });
  const { rootSegments, size } = getArchiveLayout(entries);
  checkBackupLimits(size);
  await checkFreeSpace(
    fileStore,
    size.unpackedBytes + size.manifestBytes * DATABASE_BYTES_PER_MANIFEST_BYTE,
  );

  await archiver.extractArchive(archiveUri, getContentsUri(fileStore)).catch((cause: unknown) => {
    throw createDamagedBackupError(`Cannot extract entries: archiveUri=${archiveUri}`, {
      userDetail: 'it can’t be unpacked, or has been given a password',
      cause,
    });
  });
  await fileStore.deleteFile(archiveUri);

  return { rootSegments, size };
}

/** The limit applied to the listed size, so a manifest of another size is not read into memory. */
async function readManifest(
  fileStore: FileStore,
  { rootSegments, size }: ArchiveLayout,
): Promise<Manifest> {
  const uri = getContentsUri(fileStore, ...rootSegments, MANIFEST_FILE_NAME);
  const sizeBytes = await fileStore.getFileSize(uri);
  if (sizeBytes !== size.manifestBytes) {
    throw createEntrySizeError(`sizeBytes=${sizeBytes} is not manifestBytes=${size.manifestBytes}`);
  }

  return decodeManifest(await fileStore.readBytes(uri));
}

/** Extraction has verified each entry's CRC, so an image of the recorded size is intact. */
async function locateImages(
  fileStore: FileStore,
  rootSegments: string[],
  { tables, images }: Manifest,
): Promise<Map<string, string>> {
  const expectedSizes = new Map(images.map((image) => [image.fileName, image.sizeBytes]));
  const imageUrisByFileName = new Map<string, string>();

  for (const [rowIndex, { fileName }] of tables.receipts.entries()) {
    const expectedSize = expectedSizes.get(fileName);
    if (expectedSize === undefined) {
      continue;
    }

    const uri = getContentsUri(fileStore, ...rootSegments, IMAGE_DIRECTORY_NAME, fileName);
    if ((await fileStore.getFileSize(uri)) !== expectedSize) {
      throw createInvalidRowError('receipts', rowIndex, 'has had its image removed or changed');
    }
    imageUrisByFileName.set(fileName, uri);
  }

  return imageUrisByFileName;
}

/** Extracts and validates the file at `pickedUri`, which it consumes. Changes no stored record. */
export async function openBackup(
  services: Services,
  pickedUri: string,
  reportStage: ReportStage,
): Promise<ValidatedBackup> {
  const { fileStore } = services;

  try {
    reportStage('extracting');
    const layout = await extractBackup(services, pickedUri);

    reportStage('validatingRecords');
    const manifest = await readManifest(fileStore, layout);

    reportStage('validatingImages');
    const imageUrisByFileName = await locateImages(fileStore, layout.rootSegments, manifest);

    const { exportedAt, tables } = manifest;
    const missingImageCount = tables.receipts.length - imageUrisByFileName.size;
    return { exportedAt, tables, imageUrisByFileName, missingImageCount };
  } catch (error) {
    await Promise.allSettled([fileStore.deleteFile(pickedUri), discardExtractedFiles(fileStore)]);
    throw error;
  }
}
