import { MAX_BACKUP_FILE_COUNT, MAX_BACKUP_UNPACKED_BYTES } from '@/config/limits';
import { formatInteger } from '@/lib/decimal';
import type { FileStore } from '@/lib/services/file-types';
import { UserError } from '@/lib/user-error';

const BYTES_PER_MB = 1024 ** 2;
const BYTES_PER_GB = 1024 ** 3;

/** The manifest is parsed in memory, unlike the images. */
const MAX_MANIFEST_BYTES = 64 * BYTES_PER_MB;

export type BackupSize = { fileCount: number; unpackedBytes: number; manifestBytes: number };

const LIMITS: { measure: keyof BackupSize; maximum: number; label: string }[] = [
  {
    measure: 'fileCount',
    maximum: MAX_BACKUP_FILE_COUNT,
    label: `${formatInteger(MAX_BACKUP_FILE_COUNT)} files`,
  },
  {
    measure: 'unpackedBytes',
    maximum: MAX_BACKUP_UNPACKED_BYTES,
    label: `${MAX_BACKUP_UNPACKED_BYTES / BYTES_PER_GB} GB unpacked`,
  },
  {
    measure: 'manifestBytes',
    maximum: MAX_MANIFEST_BYTES,
    label: `${MAX_MANIFEST_BYTES / BYTES_PER_MB} MB of records`,
  },
];

/** Export applies these limits too, so that it never writes a backup that restore refuses. */
export function checkBackupLimits(size: BackupSize): void {
  for (const { measure, maximum, label } of LIMITS) {
    if (size[measure] > maximum) {
      throw new UserError(`${measure}=${size[measure]} exceeds maximum=${maximum}`, {
        userMessage: `This backup is too large. The limit is ${label}.`,
      });
    }
  }
}

export async function checkFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes();

  if (requiredBytes > freeBytes) {
    const shortfallMb = formatInteger(Math.ceil((requiredBytes - freeBytes) / BYTES_PER_MB));
    throw new UserError(`requiredBytes=${requiredBytes} exceeds freeBytes=${freeBytes}`, {
      userMessage: `Your phone is short of space. Free up ${shortfallMb} MB, then try again.`,
    });
  }
}
